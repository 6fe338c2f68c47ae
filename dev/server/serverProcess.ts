import { spawn } from 'node:child_process';
import path from 'node:path';
import { DEV_SECRET } from './devServer';
import type { TemporaryStorage } from './temporaryServer';

const ENTRY_POINT_PATH = path.join(__dirname, '../../apps/server/src/main.ts');

export interface ServerProcess {
  url: string;
  /** Resolves with the exit code, which is null if the signal killed the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry point on `storage`, with the dev server's secret. */
export async function startServerProcess(storage: TemporaryStorage): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      NODE_ENV: 'production',
      DATABASE_URL: storage.databaseUrl,
      FILE_DIRECTORY: storage.fileDirectory,
      SERVER_SECRET: DEV_SECRET,
      SMTP_URL: 'smtp://unused.invalid',
      MAIL_FROM: 'no-reply@example.com',
      PORT: '0',
    },
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk: Buffer) => {
      const address = /listening at (http:\/\/[\d.:]+)/.exec(chunk.toString())?.[1];
      if (address) resolve(address);
    });
    void exitCode.then((code) => reject(new Error(`The server exited with code=${code} before listening`)));
  });

  return {
    url,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
