import { screen } from '@testing-library/react-native';
import { UNKNOWN_VENUE } from '../../src/domain/venues/venueIdentity';
import { chooseMenuAction, getButton, pressButton, pressDialogButton } from '../support/interactions';
import { createTestDevice, launchApp, listStoredEvents, renderApp } from '../support/renderApp';

async function openEvent(events) {
  const context = await renderApp({ events });
  await pressButton(/, 10 June 2023/);
  return context;
}

test('the event is numbered overall and for its headliner, without cancelled events', async () => {
  await openEvent([
    {},
    { date: '2020' },
    { date: '2021', artistNames: ['Ferro'] },
    { date: '2022', cancelled: true },
  ]);

  expect(screen.getByText('Concert no. 3 · 2nd time with this artist')).toBeOnTheScreen();
});

test('the setlist counts songs without blank lines', async () => {
  await openEvent([{ setlist: 'Salt\n\nUndertow' }]);

  expect(screen.getByText('2 songs')).toBeOnTheScreen();
});

test('a long line-up expands on request', async () => {
  await openEvent([{ artistNames: Array.from({ length: 8 }, (_, index) => `Act ${index + 1}`) }]);

  await pressButton('Show all 8 artists');

  expect(getButton('Act 8')).toBeOnTheScreen();
});

test('"Add another date" copies artists, role and tour, but not the note', async () => {
  const context = await openEvent([{ role: 'played', tourName: 'Low Tide', note: 'Sold out' }]);

  await pressButton(/^Add another date/);
  await pressButton('Choose a venue');
  await pressButton(/^Harbour Hall, /);
  await pressButton('Save');

  const [copy, original] = await listStoredEvents(context);
  expect(copy).toMatchObject({
    date: '2023-06-11',
    artistIds: original.artistIds,
    role: 'played',
    tourName: 'Low Tide',
    note: null,
  });
});

test('a venue with a city but no position is placed by choosing among the namesakes', async () => {
  const context = await openEvent([{ venue: { ...UNKNOWN_VENUE, name: 'Civic Theater', city: 'Portland' } }]);

  await pressButton('Set the position');
  await pressButton('Portland, Maine, United States');
  await pressButton('Save');

  expect(await listStoredEvents(context)).toMatchObject([{ venue: { lat: expect.closeTo(43.66, 1) } }]);
});

test('an event whose venue sync has not delivered says so', async () => {
  const context = await createTestDevice({ events: [{}] });
  await context.database.deleteFrom('venues').execute();
  await launchApp(context);

  await pressButton(/^Juno Vale, Unknown venue/);

  expect(screen.getByText('The venue is on its way')).toBeOnTheScreen();
});

test('deleting the event returns to the list', async () => {
  await openEvent([{}]);

  await pressButton('More actions');
  await chooseMenuAction('Delete concert');
  await pressDialogButton('Delete');

  expect(screen.getByText('No concerts yet')).toBeOnTheScreen();
});
