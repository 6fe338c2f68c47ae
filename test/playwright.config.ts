import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { getChromiumLaunchOptions } from '../dev/node/chromium';

const repositoryRoot = path.join(__dirname, '..');
const previewPort = process.env.PREVIEW_PORT ?? '8220';
const previewUrl = `http://localhost:${previewPort}`;

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const screenshotProjects = VIEWPORTS.flatMap((viewport) =>
  ['dark', 'light'].map((colorScheme) => ({
    name: `screenshots-${colorScheme}-${viewport.width}`,
    testDir: 'screenshots',
    use: { viewport, colorScheme, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  })),
);

export default defineConfig({
  outputDir: path.join(repositoryRoot, 'test-results'),
  globalSetup: './support/buildPreviewBundle.ts',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: VIEWPORTS[0],
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [{ name: 'e2e', testDir: 'e2e' }, ...screenshotProjects],
  webServer: {
    command: `npm run preview --workspace dev/mobile -- --port ${previewPort}`,
    cwd: repositoryRoot,
    url: previewUrl,
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
  },
});
