import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './appDriver';

/** Messages from the browser or development builds of libraries. */
const LIBRARY_MESSAGES = [
  // React Navigation
  /props\.pointerEvents is deprecated/,
  // Reanimated
  /Reduced motion setting is enabled/,
  // LegendList forwards these ScrollView props, which the phone needs, to a DOM element.
  /React does not recognize .* (keyboardShouldPersistTaps|keyboardDismissMode)/,
  // LegendList sizes its row pool for the first data, and logs this hint when a short list grows.
  /No unused container available/,
  // The toast library's custom animations are not supported in a browser.
  /Couldn't load entering\/exiting animation/,
  // The action sheet
  /`useNativeDriver` is not supported|BackHandler is not supported on web/,
];

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !LIBRARY_MESSAGES.some((pattern) => pattern.test(message.text())))
      problems.push(message.text());
  });
  return problems;
}

/** Provides `app`, and fails a test during which the app logs an error or a warning. */
export const test = baseTest.extend({
  async app({ page }, provideFixture) {
    const consoleProblems = collectConsoleProblems(page);
    await provideFixture(createAppDriver(page));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
