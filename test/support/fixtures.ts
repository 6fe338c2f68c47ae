import { test as baseTest, expect } from '@playwright/test';
import { startTemporaryServer } from '../../dev/server/temporaryServer';
import { createAppDriver } from './appDriver';
import { collectConsoleProblems } from './consoleProblems';

/** Fails a test during which the app logs an error or a warning. */
async function provideApp(page, provideFixture, expectedHttpStatuses = []) {
  const consoleProblems = collectConsoleProblems(page, expectedHttpStatuses);
  await provideFixture(createAppDriver(page));
  expect(consoleProblems).toEqual([]);
}

export const test = baseTest.extend({
  /** The statuses of refusals that a test causes on purpose. */
  expectedHttpStatuses: [[], { option: true }],
  serverOverrides: [{}, { option: true }],

  app: ({ page, expectedHttpStatuses }, provideFixture) =>
    provideApp(page, provideFixture, expectedHttpStatuses),

  /** Another device: a browser context with its own storage. */
  async secondApp({ browser }, provideFixture) {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), provideFixture);
    await context.close();
  },

  /** The real server on a new PostgreSQL database. */
  async server({ serverOverrides }, provideFixture) {
    const server = await startTemporaryServer({ overrides: serverOverrides });
    await provideFixture(server);
    await server.close();
  },
});

export { expect };
