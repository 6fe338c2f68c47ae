import { expect, test } from '../support/fixtures';

test('acceptance 1: a fresh install shows the empty state with an add button', async ({ app }) => {
  await app.launch();

  await expect(app.getText('No concerts yet')).toBeVisible();
  await expect(app.getButton('Add a concert')).toBeVisible();
});

test('acceptance 2: a new event appears under its year, and the map shows one pin', async ({ app }) => {
  await app.launch();

  await app.addEvents([{ artist: 'Okra Sun', venue: 'Harbour Hall', date: '2023-06-10' }]);

  await expect(app.getByRole('heading', '2023, 1 concert')).toBeVisible();
  await expect(app.getButton('Okra Sun, Harbour Hall, Hamburg, 10 June 2023')).toBeVisible();
  await app.openTab('Map');
  await expect(app.getButton('Pin: Harbour Hall')).toBeInViewport();
  await expect(app.getButton(/^(Pin:|Group of)/)).toHaveCount(1);
});

test('acceptance 3: saving without an artist is blocked with an error on that field', async ({ app }) => {
  await app.launch();
  await app.pressButton('Add a concert');
  await app.chooseVenue('Harbour Hall');

  await app.pressButton('Save');

  await expect(app.getByRole('alert')).toHaveText('Add at least one artist.');
  await expect(app.getField('Artist')).toBeFocused();
});

test('acceptance 4: three events at two venues form sections of 2 and 1', async ({ app }) => {
  await app.launch();
  await app.addEvents([
    { venue: 'Harbour Hall' },
    { venue: 'Kulturwerft' },
    { venue: 'Harbour Hall', date: '2024-02-01' },
  ]);

  await app.selectOption('Venue');

  await expect(app.getButton(/, \d+ concerts?$/)).toHaveCount(2);
  await expect(app.getButton('Harbour Hall, Hamburg, 2 concerts')).toBeVisible();
  await expect(app.getButton('Kulturwerft, Lübeck, 1 concert')).toBeVisible();
});

test('an event at a gazetteer venue is still listed after a restart', async ({ app, page }) => {
  await app.launch();
  await app.addEvent({ venue: 'Paradiso' });

  await page.reload();

  await expect(app.getButton('Juno Vale, Paradiso, Amsterdam, 10 June 2023')).toBeVisible();
});

test('a swipe to the left deletes an event after confirmation', async ({ app }) => {
  await app.launch();
  await app.addEvents([{}]);

  await app.swipeRow(/^Juno Vale/, 'left');
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');

  await expect(app.getText('No concerts yet')).toBeVisible();
});

test('a list of 10,000 events mounts fewer than 60 rows while scrolling', async ({ app, page }) => {
  await app.launch({ data: 'random', events: 10_000 });
  await expect(app.getByRole('heading', /^2026,/)).toBeVisible();

  await app.scrollDown(200_000);

  await expect(app.getByRole('heading', /^201\d,/).first()).toBeVisible();
  expect(await page.locator('button').count()).toBeLessThan(60);
});

test('changing the grouping returns to the top of the list', async ({ app }) => {
  await app.launch({ data: 'sample' });
  await app.getButton(/^Next up/).waitFor();
  await app.scrollDown(3000);
  await expect(app.getButton(/^Next up/)).not.toBeInViewport();

  await app.selectOption('Artist');

  await expect(app.getButton(/^Sorted by count/)).toBeInViewport();
});
