import { test } from './fixtures';

test('map, list and fly-over', async ({ app, context, captureScreen }) => {
  await app.launch({ data: 'sample' });
  await app.openTab('Map');
  await app.pressButton('Pin: Barrowland Ballroom');
  await captureScreen('map');
  await app.pressButton(/^Barrowland Ballroom, /);
  await app.pressButton('Fly over');
  await captureScreen('fly-over');
  await app.pressButton('Close');
  await app.pressButton('Edit');
  await app.pressButton('Set on the map');
  await captureScreen('position-picker');
  await app.pressButton('Cancel');
  await app.pressButton('Cancel');
  await app.goBack();
  await context.setOffline(true);
  await captureScreen('map-list-offline');
});

test('empty map', async ({ app, captureScreen }) => {
  await app.launch();
  await app.openTab('Map');
  await captureScreen('map-empty');
});

const AR_STATES = {
  'ar-camera-request': { camera: 'undetermined' },
  'ar-location-denied': { location: 'denied' },
  'ar-location-off': { gps: 'off' },
  'ar-searching': { gps: 'searching' },
  'ar-out-of-range': { lat: 10 },
  'ar-uncalibrated': { compass: 'uncalibrated', heading: 275 },
  'ar-position-failed': { gps: 'failing' },
};

async function openArView(app, parameters) {
  await app.launch({ data: 'sample', camera: 'granted', location: 'granted', ...parameters });
  await app.openTab('Map');
  await app.pressButton('AR view');
}

test('AR labels', async ({ app, captureScreen }) => {
  await openArView(app);
  await captureScreen('ar');
  await app.pressButton(/within 100 km$/);
  await captureScreen('ar-list');
});

for (const [name, parameters] of Object.entries(AR_STATES)) {
  test(name, async ({ app, captureScreen }) => {
    await openArView(app, parameters);
    await captureScreen(name);
  });
}

test('AR without a compass', async ({ app, captureScreen }) => {
  await openArView(app, { compass: 'unavailable' });
  await app.getText(/no working compass/).waitFor();
  await captureScreen('ar-without-compass');
});

test('build without maps', async ({ app, captureScreen }) => {
  await app.launch({ data: 'sample', maps: 'missing' });
  await app.openTab('Map');
  await captureScreen('map-missing');
  await app.pressButton(/^Große Freiheit 36, /);
  await captureScreen('venue-without-map');
});
