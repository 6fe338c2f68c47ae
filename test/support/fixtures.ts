import { test as baseTest, expect } from '@playwright/test';
import { startTemporaryServer } from '../../dev/server/temporaryServer';
import { createAppDriver } from './appDriver';
import { collectConsoleProblems } from './consoleProblems';

/** Fails a test during which the app logs an error or a warning. */
async function provideApp(page, provideFixture) {
  const consoleProblems = collectConsoleProblems(page);
  await provideFixture(createAppDriver(page));
  expect(consoleProblems).toEqual([]);
}

export const test = baseTest.extend({
  app: ({ page }, provideFixture) => provideApp(page, provideFixture),

  /** Another device: a browser context with its own storage. */
  async secondApp({ browser }, provideFixture) {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), provideFixture);
    await context.close();
  },

  /** The real server on a new PostgreSQL database. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async server({}, provideFixture) {
    const server = await startTemporaryServer();
    await provideFixture(server);
    await server.close();
  },
});

export { expect };
