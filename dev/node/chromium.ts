import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) throw new Error('No Chromium on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-quic', '--font-render-hinting=none'] };
}
