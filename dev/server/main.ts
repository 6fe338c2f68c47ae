import path from 'node:path';
import { DEFAULT_PORT } from '../../apps/server/src/config';
import { closeOnSignal } from '../../apps/server/src/shutdown';
import { createDatabaseIfMissing, DatabaseUnavailableError, getDatabaseUrl } from './databases';
import { startDevServer } from './devServer';

async function startServer(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const server = await startDevServer({
    databaseUrl,
    fileDirectory: path.join(__dirname, '../../.data/files'),
    port: Number(process.env.API_PORT || DEFAULT_PORT),
    onMessage: ({ to, subject }) => console.log(`Email to ${to}: ${subject}`),
  });
  closeOnSignal(server.close);
  console.log(`The API is listening at ${server.url}. Emailed codes appear here.`);
}

function describeStartError(error: NodeJS.ErrnoException): unknown {
  if (error.code === 'EADDRINUSE') return `${error.message}. Set API_PORT to a free port.`;
  if (error instanceof DatabaseUnavailableError) return `${error.message}\nThe app still runs signed out.`;
  return error;
}

startServer().catch((error: NodeJS.ErrnoException) => {
  console.error(describeStartError(error));
  process.exit(1);
});
