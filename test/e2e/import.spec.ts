import { createTextFile } from '../support/files';
import { expect, test } from '../support/fixtures';

const IMPORT_FILE = createTextFile('gigs.csv', [
  'When;Band;Where;Town',
  '15.04.1991;Möwenchor;Paradiso;Amsterdam',
  '03.04.2019;Okra Sun;Alte Werft;Köln',
]);

test('an imported file appears in the list, on the map and in the statistics', async ({ app }) => {
  await app.launch({ store: 'owned' });
  await app.pressButton(/^Import a spreadsheet/);
  await app.chooseFiles('Choose a file', [IMPORT_FILE]);

  await app.pressButton('Import 2 concerts');
  await app.pressButton('See my concerts');

  await expect(app.getButton('Möwenchor, Paradiso, Amsterdam, 15 April 1991')).toBeVisible();
  await app.openTab('Map');
  await expect(app.getButton('Pin: Paradiso')).toBeInViewport();
  await expect(app.getButton('Pin: Alte Werft')).toBeInViewport();
  await app.openTab('Statistics');
  await expect(app.getByRole('group', '2 concerts since 1991')).toBeVisible();
});
