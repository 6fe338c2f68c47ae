import sharp from 'sharp';

export async function createImageFile(name = 'ticket.jpg') {
  const buffer = await sharp({ create: { width: 3000, height: 1500, channels: 3, background: '#19B8A6' } })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

export function createTextFile(name, lines) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(lines.join('\n')) };
}
