import { createImageFile } from '../support/files';
import { expect, test } from '../support/fixtures';

test('acceptance 5: the photo taken 3 km away is attached as Auto, and the one 300 km away is not', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.addEvent();

  await app.pressButton('Find my photos');
  await app.pressDialogButton('Allow');

  const expectedUri = await page.evaluate(() => fakeDevice.photoLibrary.getAssetUri('3-km'));
  await expect(app.getButton('Photo 1, Auto').locator('img')).toHaveAttribute('src', expectedUri);
  await expect(app.getButton(/^Photo \d/)).toHaveCount(1);
});

test('acceptance 6: a removed Auto photo stays absent after a restart', async ({ app, page }) => {
  await app.launch({ photos: 'granted' });
  await app.addEvent();
  await app.pressButton('Photo 1, Auto');
  await app.pressButton('Remove photo');
  await app.pressDialogButton('Remove');
  await expect(app.getText('No photos yet')).toBeVisible();

  await page.reload();
  await app.pressButton(/^Juno Vale, Harbour Hall/);
  // A later photo proves that matching has run again.
  const laterUri = await page.evaluate(() => {
    const { assets, getAssetUri } = fakeDevice.photoLibrary;
    const [removedAsset] = assets.getValue();
    assets.setValue([
      removedAsset,
      { ...removedAsset, localAssetId: 'later', takenAtMs: removedAsset.takenAtMs + 60_000 },
    ]);
    return getAssetUri('later');
  });

  await expect(app.getButton('Photo 1, Auto').locator('img')).toHaveAttribute('src', laterUri);
  await expect(app.getButton(/^Photo \d/)).toHaveCount(1);
});

test('acceptance 12: denied photo access shows a banner, and the picker still adds a photo', async ({
  app,
}) => {
  await app.launch();
  await app.addEvent();
  await app.pressButton('Find my photos');
  await app.pressDialogButton('Don’t allow');

  await app.chooseFiles('Add photos', [await createImageFile()]);

  await expect(app.getText('Photo access is off')).toBeVisible();
  await expect(app.getButton('Photo 1, Manual')).toBeVisible();
});

test('a grid of 300 photos mounts fewer than 80 tiles', async ({ app }) => {
  await app.launch({ data: 'sample' });
  await app.pressButton(/^Dockside Festival/);

  await app.pressButton('See all 300');

  await expect(app.getButton('Photo 12, Auto')).toBeVisible();
  expect(await app.getButton(/^Photo \d/).count()).toBeLessThan(80);
});

test('a swipe in the viewer shows the next photo', async ({ app }) => {
  await app.launch({ data: 'sample' });
  await app.pressButton(/^The Night Ferries, Große Freiheit/);
  await app.pressButton('Photo 1, Auto');
  await expect(app.getText('1 of 3 · Auto')).toBeVisible();

  await app.dragPointer({ x: 360, y: 420 }, { x: 20, y: 420 });

  await expect(app.getText('2 of 3 · Auto')).toBeVisible();
});
