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
