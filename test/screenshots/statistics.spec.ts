import { test } from './fixtures';

test('statistics', async ({ app, captureScreen }) => {
  await app.launch({ data: 'sample' });
  await app.openTab('Statistics');
  await captureScreen('statistics-locked');
  await app.pressButton(/^Unlock/);
  await app.pressDialogButton('Buy');
  await captureScreen('statistics');
  for (const pageNumber of [2, 3, 4, 5]) {
    await app.scrollDown(590);
    await captureScreen(`statistics-${pageNumber}`);
  }
  await app.pressButton('See all: Top artists');
  await captureScreen('ranking');
  await app.pressButton(/^Juno Vale, /);
  await captureScreen('event-selection');
  await app.goBack();
  await app.goBack();
  await app
    .getByRole('radio', /^\d{4}$/)
    .first()
    .click();
  await app.scrollDown(-5000);
  await captureScreen('statistics-year');
  await app.pressButton(/in review/);
  await captureScreen('year-in-review');
});

test('purchase awaiting approval', async ({ app, captureScreen }) => {
  await app.launch({ store: 'deferred' });
  await app.openTab('Statistics');
  await app.pressButton(/^Unlock/);
  await app.pressDialogButton('Buy');
  await captureScreen('statistics-awaiting-approval');
});

test('nothing to count', async ({ app, captureScreen }) => {
  await app.launch({ store: 'owned' });
  await app.openTab('Statistics');
  await captureScreen('statistics-empty');
  await app.openTab('Concerts');
  await app.addEvents([{ date: '2099-01-01' }]);
  await app.openTab('Statistics');
  await captureScreen('statistics-only-planned');
});

const STATES = {
  'statistics-price-loading': { store: 'unresponsive' },
  'statistics-store-unreachable': { store: 'unreachable' },
  'long-statistics': { store: 'owned', data: 'long' },
  'statistics-37-years': { store: 'owned', data: 'random', events: 800 },
};

for (const [name, parameters] of Object.entries(STATES)) {
  test(name, async ({ app, captureScreen }) => {
    await app.launch(parameters);
    await app.openTab('Statistics');
    await captureScreen(name);
  });
}
