import { expect, test } from '../support/fixtures';

async function addEventAtLatitude(app, venueName, latitude) {
  await app.pressButton('New concert');
  await app.fillField('Artist', 'Juno Vale');
  await app.pressButton('Choose a venue');
  await app.pressButton('Enter it by hand');
  await app.fillField('Venue name', venueName);
  await app.fillField('Latitude', latitude);
  await app.fillField('Longitude', '10');
  await app.pressButton('Done');
  await app.pressButton('Save');
  await app.pressButton('Back');
}

test('acceptance 10: AR labels the venue 40 km away and not the one 150 km away', async ({ app }) => {
  await app.launch({ lat: 50, lng: 10, heading: 0 });
  await addEventAtLatitude(app, 'Near Hall', '50,36');
  await addEventAtLatitude(app, 'Far Hall', '51,35');

  await app.openTab('Map');
  await app.pressButton('AR view');
  for (const title of ['See your venues around you', 'Where are you standing?']) {
    await expect(app.getText(title)).toBeVisible();
    await app.pressButton('Continue');
    await app.pressDialogButton('Allow');
  }

  await expect(app.getButton('Near Hall, 40 km · 1 concert')).toBeInViewport();
  await expect(app.getText('1 venue within 100 km')).toBeVisible();
  await expect(app.getText('Far Hall')).toHaveCount(0);
});

test('an AR label follows the heading through north', async ({ app, page }) => {
  await app.launch({ camera: 'granted', location: 'granted', lat: 53.5, lng: 9.98, heading: 355 });
  await app.addEvents([{}]);
  await app.openTab('Map');
  await app.pressButton('AR view');
  async function getOffsetFromCenter() {
    const { x, width } = await app.getButton(/^Harbour Hall, /).boundingBox();
    return Math.round(x + width / 2 - 195);
  }
  await expect.poll(getOffsetFromCenter).toBe(57);

  await page.evaluate(() => fakeDevice.compass.heading.setValue(5));

  await expect.poll(getOffsetFromCenter).toBe(-57);
});

test('dragging the map in the position picker changes the coordinates', async ({ app }) => {
  await app.launch();
  await app.addEvent();
  await app.pressButton(/^Harbour Hall, /);
  await app.pressButton('Edit');
  await app.pressButton('Set on the map');
  await app.page.getByTestId('map').filter({ visible: true }).hover();

  await app.dragPointer({ x: 100, y: 400 }, { x: 333, y: 400 });
  await app.pressButton('Use this position');

  await expect(app.getField('Longitude')).toHaveValue(/^9\.97/);
});
