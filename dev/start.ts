import concurrently from 'concurrently';
import { DEFAULT_PORT } from '../apps/server/src/config';

const previewPort = process.env.PREVIEW_PORT ?? '8210';
const previewUrl = `http://localhost:${previewPort}/`;
const apiUrl = `http://127.0.0.1:${process.env.API_PORT ?? DEFAULT_PORT}`;

console.log(`Fresh install:  ${previewUrl}`);
console.log(`Sample history: ${previewUrl}?data=sample\n`);

// The preview keeps running if the server exits, as it does without PostgreSQL.
const { result } = concurrently([
  {
    name: 'preview',
    command: `npm run --silent preview --workspace dev/mobile -- --port ${previewPort}`,
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  },
  { name: 'server', command: 'tsx dev/server/main.ts' },
]);

result.catch(() => {
  process.exitCode = 1;
});
