import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

/** Opens the detail screen of the fake library's concert. The picker returns `pickedUris`. */
export async function openEvent({ event = {}, access = 'granted', preferences, pickedUris = ['pick'] } = {}) {
  const photoPicker = { pickImages: jest.fn(async () => pickedUris), compressImage: async (uri) => uri };
  const context = await renderApp({
    events: [event],
    preferences,
    device: { photos: access },
    overrides: { photoPicker },
  });
  await context.photoFileStore.writeFile('pick', Uint8Array.of(1));
  await pressButton(/^Juno Vale, Harbour Hall/);
  return context;
}

export const PHOTO_LABEL = /^Photo \d/;
