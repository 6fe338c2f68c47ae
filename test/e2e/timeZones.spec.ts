import { expect, test } from '../support/fixtures';

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an event on 2025-03-01 shows 1 March after three more saves', async ({ app }) => {
      await app.launch();
      await app.addEvent({ date: '2025-03-01' });

      for (let saveCount = 0; saveCount < 3; saveCount++) {
        await app.pressButton('Edit');
        await app.pressButton('Save');
      }

      await expect(app.getText(/^Saturday,? 1 March 2025$/)).toBeVisible();
    });
  });
}

test.describe('at 17:00 in Los Angeles, when UTC is on the next day', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an event of that evening is marked Today', async ({ app, page }) => {
    await page.clock.install({ time: new Date('2025-03-01T17:00:00-08:00') });
    await app.launch();

    await app.addEvents([{ date: '2025-03-01' }]);

    await expect(app.getButton(/1 March 2025, Today$/)).toBeVisible();
  });
});
