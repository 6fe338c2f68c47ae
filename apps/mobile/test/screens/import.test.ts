import { fireEvent, screen } from '@testing-library/react-native';
import { injectInsertFault, makeDatabasePausable } from '../support/databaseFaults';
import {
  chooseMenuAction,
  emitEvent,
  fillField,
  getButton,
  openTab,
  pressButton,
  pressDialogButton,
  queryButton,
  waitUntilIdle,
} from '../support/interactions';
import { createTestDevice, launchApp, listStoredEvents } from '../support/renderApp';

const HEADER = 'Date,Artist,Venue,City';
const VALID_ROW = '2019-04-03,Okra Sun,The Lantern,Leeds';
const INVALID_ROW = '31/02/2011,Polar Choir,The Lantern,Leeds';

async function openPreview(lines, { events = [], byteCount = 100 } = {}) {
  const file = {
    name: 'gigs.csv',
    byteCount,
    readBytes: jest.fn(async () => new TextEncoder().encode(lines.join('\n'))),
  };
  const device = await createTestDevice({
    events,
    overrides: { filePicker: { pickFile: async () => file } },
  });
  const context = await launchApp(makeDatabasePausable(device));
  await openTab('Settings');
  await pressButton('Import a spreadsheet');
  await pressButton('Choose a file');
  return { ...context, file };
}

test('the preview counts ready, duplicate and rejected rows', async () => {
  await openPreview([HEADER, VALID_ROW, '2023-06-10,Juno Vale,Harbour Hall,Hamburg', INVALID_ROW], {
    events: [{}],
  });

  for (const label of ['1 ready', '1 already logged', '1 needs a look'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('the preview writes nothing', async () => {
  const context = await openPreview([HEADER, VALID_ROW]);

  expect(await listStoredEvents(context)).toEqual([]);
});

test('imported events appear in the list', async () => {
  await openPreview([HEADER, VALID_ROW]);

  await pressButton('Import 1 concert');
  await pressButton('See my concerts');

  expect(getButton('Okra Sun, The Lantern, Leeds, 3 April 2019')).toBeOnTheScreen();
});

test('Undo removes the events, also after a double tap on Import', async () => {
  const context = await openPreview([HEADER, VALID_ROW]);
  fireEvent.press(getButton('Import 1 concert'));
  await pressButton('Import 1 concert');
  expect(screen.getByText('1 concert imported')).toBeOnTheScreen();

  await pressButton('Undo the import');

  expect(await listStoredEvents(context)).toEqual([]);
});

test('the last import can still be undone in Settings', async () => {
  const context = await openPreview([HEADER, VALID_ROW]);
  await pressButton('Import 1 concert');
  await pressButton('Close');

  await pressButton('Undo the last import, 1 concert');
  await pressDialogButton('Undo');

  expect(await listStoredEvents(context)).toEqual([]);
});

test('leaving with changed options asks first', async () => {
  await openPreview(['Date,Venue,City', '2019-04-03,The Lantern,Leeds']);
  await fillField('Band name', 'The Night Ferries');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('stopping an import returns to the preview and stores nothing', async () => {
  const context = await openPreview([HEADER, VALID_ROW]);
  const resumeDatabase = context.pauseDatabase();
  await pressButton('Import 1 concert');

  await pressButton('Stop the import');
  resumeDatabase();
  await waitUntilIdle();

  expect(getButton('Import 1 concert')).toBeOnTheScreen();
  expect(await listStoredEvents(context)).toEqual([]);
});

test('a failed import says so', async () => {
  const context = await openPreview([HEADER, VALID_ROW]);
  await injectInsertFault(context.database, 'events');

  await pressButton('Import 1 concert');

  expect(screen.getByText(/^The import failed, and nothing was added/)).toBeOnTheScreen();
});

test('an ambiguous date order is asked with an example', async () => {
  const context = await openPreview([HEADER, '03/04/2019,Okra Sun,The Lantern,Leeds']);
  expect(getButton('Answer above to import')).toBeDisabled();

  await pressButton('4 March 2019, Month first');
  await pressButton('Import 1 concert');

  expect(await listStoredEvents(context)).toMatchObject([{ date: '2019-03-04' }]);
});

test('a file without artists asks for the name and imports as played', async () => {
  const context = await openPreview(['Date,Venue,City', '2019-04-03,The Lantern,Leeds']);

  await fillField('Band name', 'The Night Ferries');
  await pressButton('Import 1 concert');

  expect(await listStoredEvents(context)).toMatchObject([
    { role: 'played', artists: [{ name: 'The Night Ferries' }] },
  ]);
});

test('a column can be mapped to another field', async () => {
  const context = await openPreview([`${HEADER},Extra`, `${VALID_ROW},Low Tide`]);

  await pressButton(/^Extra, Low Tide/);
  await chooseMenuAction('Tour');
  await pressButton('Import 1 concert');

  expect(await listStoredEvents(context)).toMatchObject([{ tourName: 'Low Tide' }]);
});

test('unmapped columns can be kept in the note', async () => {
  const context = await openPreview([`${HEADER},Price`, `${VALID_ROW},25`]);

  await emitEvent(screen.getByLabelText('Keep other columns in the note'), 'valueChange', true);
  await pressButton('Import 1 concert');

  expect(await listStoredEvents(context)).toMatchObject([{ note: 'Price: 25' }]);
});

test('a rejected row that is corrected in the editor is stored and leaves the list', async () => {
  const context = await openPreview([HEADER, VALID_ROW, INVALID_ROW]);

  await pressButton('Row 3 · Polar Choir, “31/02/2011” is not a date');
  await fillField('Date', '2011-02-28');
  await pressButton('Save');

  expect(await listStoredEvents(context)).toMatchObject([
    { date: '2011-02-28', venue: { name: 'The Lantern' } },
  ]);
  expect(queryButton(/^Row 3/)).toBeNull();
});

test('a file over 10 MB is refused without being read', async () => {
  const { file } = await openPreview([HEADER], { byteCount: 11 * 1024 ** 2 });

  expect(screen.getByText('This file is larger than 10 MB')).toBeOnTheScreen();
  expect(file.readBytes).not.toHaveBeenCalled();
});
