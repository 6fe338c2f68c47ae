import { test } from './fixtures';

test('photo grid and viewer', async ({ app, captureScreen }) => {
  await app.launch({ data: 'sample' });
  await app.openEvent('Dockside Festival');
  await captureScreen('event-festival');
  await app.pressButton('See all 300');
  await app.pressButton('Photo 2, Auto');
  await captureScreen('photo-viewer');
  await app.pressButton('Close');
  await app.pressButton('Select');
  await app.getByRole('checkbox', 'Photo 2, Auto').click();
  await captureScreen('photo-grid-selection');
});

for (const access of ['undetermined', 'denied', 'limited']) {
  test(`photo access ${access}`, async ({ app, captureScreen }) => {
    await app.launch({ data: 'sample', photos: access });
    await app.openEvent('Polar Choir');
    await captureScreen(`event-photos-${access}`);
  });
}

test('automatic photos off', async ({ app, captureScreen }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.getByRole('switch', 'Attach photos automatically').click();
  await captureScreen('settings-photos-off');
  await app.openTab('Concerts');
  await app.addEvent();
  await captureScreen('event-photos-off');
});

test('venue without a position', async ({ app, captureScreen }) => {
  await app.launch({ data: 'sample' });
  await app.openEvent('Ada Marsh');
  await captureScreen('event-without-position');
});

test('calendar swipe', async ({ app, captureScreen }) => {
  await app.launch({ data: 'sample', calendar: 'granted' });
  await app.swipeRow(/^Okra Sun, Knust/, 'right');
  await captureScreen('concerts-swipe-right');
  await app.pressButton('Add to calendar');
  await captureScreen('concerts-toast');
});
