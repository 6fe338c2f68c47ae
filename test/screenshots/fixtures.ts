import { AxeBuilder } from '@axe-core/playwright';
import path from 'node:path';
import { test as appTest, expect } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 500;

async function findSeriousViolations(page) {
  // The action sheet library renders an unnamed Modal, which only react-native-web turns into an ARIA dialog.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules('aria-dialog-name')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
}

/** Provides `captureScreen`, which writes a screenshot and scans the screen with axe. */
export const test = appTest.extend({
  async captureScreen({ page }, provideFixture, { project }) {
    await provideFixture(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name.replace('screenshots-', ''), `${name}.png`),
      });
      expect.soft(await findSeriousViolations(page), `axe scan of ${name}`).toEqual([]);
    });
  },
});
