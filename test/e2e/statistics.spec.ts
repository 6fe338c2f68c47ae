import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from '../support/fixtures';

async function downloadFile(app, buttonName) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton(buttonName)]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('acceptance 7: Export CSV starts the purchase, after which each year shows its country count', async ({
  app,
}) => {
  await app.launch();
  await app.addEvents([{}, { venue: 'Paradiso' }, { date: '2024-02-01' }]);
  await app.openTab('Statistics');

  await app.pressButton('Export CSV');
  await expect(app.getByRole('alertdialog', 'Purchase sheet')).toBeVisible();
  await app.pressDialogButton('Buy');

  await expect(app.getButton('2023: 2 countries')).toBeVisible();
  await expect(app.getButton('2024: 1 country')).toBeVisible();
});

test('acceptance 8: the export has a header and 2 rows, and quotes a note with a comma', async ({ app }) => {
  await app.launch({ store: 'owned' });
  await app.addEvents([{ note: 'Loud, late' }, { artist: 'Motörhead', date: '2014-11-18' }]);
  await app.openTab('Statistics');
  await expect(app.getText('Top artists')).toBeVisible();

  const { fileName, bytes } = await downloadFile(app, 'Export CSV');

  expect(fileName).toMatch(/^concerts-\d{4}-\d{2}-\d{2}\.csv$/);
  expect(bytes.toString().trimEnd().split('\r\n')).toEqual([
    '\uFEFFdate,role,artists,venue,city,country,tour,note',
    '2023-06-10,attended,Juno Vale,Harbour Hall,Hamburg,DE,,"Loud, late"',
    '2014-11-18,attended,Motörhead,Harbour Hall,Hamburg,DE,,',
  ]);
});

test('the year in review is shared as a 9:16 image', async ({ app }) => {
  await app.launch({ data: 'sample', store: 'owned' });
  await app.openTab('Statistics');
  await app.pressButton(/in review/);

  const { bytes } = await downloadFile(app, 'Share image');

  const { width, height } = await sharp(bytes).metadata();
  expect(width / height).toBeCloseTo(9 / 16);
});
