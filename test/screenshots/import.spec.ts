import { createTextFile } from '../support/files';
import { test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.pressButton(/^Import a spreadsheet/);
});

test('refusal, preview and result', async ({ app, captureScreen }) => {
  await captureScreen('import');
  await app.chooseFiles('Choose a file', [createTextFile('gigs.xlsx', ['PK\u0003\u0004'])]);
  await captureScreen('import-refused');
  await app.chooseFiles('Choose another file', [
    createTextFile('gigs.csv', [
      'When,Band,Support,Where,Town,Price',
      '03/04/2019,Okra Sun,Juno Vale,Roundhouse,London,25',
      '21/06/2019,Ferro,,Paradiso,Amsterdam,18',
      '31/02/2011,Polar Choir,,Knust,Hamburg,12',
      '14/09/2020,,,Vega,Copenhagen,30',
    ]),
  ]);
  await app.getButton('Import 2 concerts').waitFor();
  await captureScreen('import-preview');
  await app.scrollDown(2000);
  await captureScreen('import-preview-end');
  await app.pressButton(/^Row 4/);
  await captureScreen('import-row-editor');
  await app.pressButton('Cancel');
  await app.pressButton('Import 2 concerts');
  await app.getText('2 concerts imported').waitFor();
  await captureScreen('import-result');
  await app.pressButton('Undo the import');
  await captureScreen('import-undone');
});

test('questions', async ({ app, captureScreen }) => {
  await app.chooseFiles('Choose a file', [
    createTextFile('tour.csv', ['date,venue,city', '03/04/2019,The Lantern,Leeds']),
  ]);
  await app.getField('Band name').waitFor();
  await captureScreen('import-questions');
});

test('progress, and the cluster of venues that share a city center', async ({ app, captureScreen }) => {
  const rows = Array.from(
    { length: 12_000 },
    (_, index) => `${1980 + (index % 40)},Band ${index},Club ${index % 40},Leeds`,
  );
  await app.chooseFiles('Choose a file', [
    createTextFile('archive.csv', ['Date,Artist,Venue,City', ...rows]),
  ]);
  await app.pressButton('Import 12,000 concerts');
  await captureScreen('import-progress');
  await app.getButton('See my concerts').click({ timeout: 120_000 });
  await app.openTab('Map');
  await app.pressButton('Group of 40 venues');
  await captureScreen('map-cluster-list');
});
