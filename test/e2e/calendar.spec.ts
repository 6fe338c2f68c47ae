import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.addEvents([{}]);
  await app.swipeRow(/^Juno Vale/, 'right');
});

test('acceptance 9: adding to the calendar twice leaves exactly one entry', async ({ app, page }) => {
  await app.pressButton('Add to calendar');
  await app.pressDialogButton('Allow');
  await expect(app.getText('Added to your calendar')).toBeVisible();
  await expect(app.getButton('Add to calendar')).toBeHidden();

  await app.swipeRow(/^Juno Vale/, 'right');
  await app.pressButton('Add to calendar');

  await expect(app.getText('Calendar entry updated')).toBeVisible();
  const entries = await page.evaluate(() => [...fakeDevice.calendar.entriesById.values()]);
  expect(entries).toMatchObject([{ title: 'Juno Vale at Harbour Hall', firstDay: '2023-06-10' }]);
});

test("Route opens the maps app with the venue's coordinates", async ({ app }) => {
  await app.pressButton('Route');

  await expect(app.getText('https://maps.apple.com/?daddr=53.54,9.98')).toBeVisible();
});
