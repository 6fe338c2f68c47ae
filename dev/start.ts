import concurrently from 'concurrently';

const previewPort = process.env.PREVIEW_PORT ?? '8210';
const previewUrl = `http://localhost:${previewPort}/`;

console.log(`Fresh install:  ${previewUrl}`);
console.log(`Sample history: ${previewUrl}?data=sample\n`);

const { result } = concurrently([
  { name: 'preview', command: `npm run --silent preview --workspace dev/mobile -- --port ${previewPort}` },
]);

result.catch(() => {
  process.exitCode = 1;
});
