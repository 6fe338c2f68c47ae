import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_TODAY } from '../support/builders';
import { injectInsertFault } from '../support/databaseFaults';
import {
  chooseMenuAction,
  emitEvent,
  fillField,
  getButton,
  pressButton,
  pressDialogButton,
  selectOption,
  waitUntilIdle,
} from '../support/interactions';
import { listStoredEvents, renderApp } from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';

async function openFilledEditor() {
  const context = await renderApp();
  await pressButton('New concert');
  await fillField('Artist', 'Okra Sun');
  await pressButton('Choose a venue');
  await fillField('Venue or city', 'Harbour Hall');
  await pressButton('Harbour Hall, Hamburg, Germany');
  return context;
}

async function openStoredEventEditor(event = {}) {
  const context = await renderApp({ events: [event] });
  await pressButton(/^Juno Vale, Harbour Hall/);
  await pressButton('Edit');
  return context;
}

async function choosePrecision(label) {
  await pressButton(/choose day, month or year$/);
  await chooseMenuAction(label);
}

test("tonight's event with a known artist and venue takes 5 taps", async () => {
  const context = await renderApp({ events: [{}] });

  for (const name of ['New concert', 'Juno Vale, 1 concert', 'Choose a venue', /^Harbour Hall, /, 'Save'])
    await pressButton(name);

  const [newEvent, oldEvent] = await listStoredEvents(context);
  expect(newEvent).toMatchObject({
    date: TEST_TODAY,
    artistIds: oldEvent.artistIds,
    venueId: oldEvent.venueId,
  });
});

test('saving opens the event, with the artist that was typed but not added as a chip', async () => {
  await openFilledEditor();

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Okra Sun' })).toBeOnTheScreen();
});

test('a double tap on Save stores one event', async () => {
  const context = await openFilledEditor();

  fireEvent.press(getButton('Save'));
  fireEvent.press(getButton('Save'));
  await waitUntilIdle();

  expect(await listStoredEvents(context)).toHaveLength(1);
});

test('each invalid field shows its own message', async () => {
  await renderApp();
  await pressButton('New concert');
  await fillField('Tour', 'x'.repeat(121));

  await pressButton('Save');

  expect(screen.getByText('Add at least one artist.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a venue for this concert.')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 120 characters.')).toBeOnTheScreen();
});

test('an error in a row that may be off screen is also shown as a toast', async () => {
  await openStoredEventEditor({ endDate: '2023-06-12' });
  await fillField('Date', '2023-07-01');

  await pressButton('Save');

  expect(screen.getByText('Check the last day before saving.')).toBeOnTheScreen();
});

test('a failed write says so and keeps the form', async () => {
  const context = await openFilledEditor();
  await injectInsertFault(context.database, 'events');

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save this concert/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Okra Sun');
});

test('Save works again after a failed write', async () => {
  const context = await openFilledEditor();
  const removeFault = await injectInsertFault(context.database, 'events');
  await pressButton('Save');
  await removeFault();

  await pressButton('Save');

  expect(await listStoredEvents(context)).toHaveLength(1);
});

test('a support artist can be made the headliner', async () => {
  const context = await openStoredEventEditor({ artistNames: ['Juno Vale', 'Ferro', 'Okra Sun'] });

  await pressButton('Make Okra Sun the headliner');
  await pressButton('Save');

  const [{ artists }] = await listStoredEvents(context);
  expect(artists.map((artist) => artist.name)).toEqual(['Okra Sun', 'Juno Vale', 'Ferro']);
});

test('a tour name completes from stored tours', async () => {
  await renderApp({ events: [{ tourName: 'Low Tide Tour' }] });
  await pressButton('New concert');
  await fillField('Tour', 'tide');

  await pressButton('Low Tide Tour');

  expect(screen.getByLabelText('Tour')).toHaveDisplayValue('Low Tide Tour');
});

test('a date can be just a month', async () => {
  const context = await openFilledEditor();
  await choosePrecision('Only the month');
  await fillField('Year', '1997');
  await selectOption('Mar');

  await pressButton('Save');

  expect(await listStoredEvents(context)).toMatchObject([{ date: '1997-03' }]);
});

test('a year that has not begun is rejected', async () => {
  await openFilledEditor();
  await choosePrecision('Only the year');
  await fillField('Year', '2031');

  await pressButton('Save');

  expect(screen.getByText('That year hasn’t begun. A planned concert needs its day.')).toBeOnTheScreen();
});

test('the optional fields are stored', async () => {
  const context = await openStoredEventEditor();
  await fillField('Note', 'Loud');
  await fillField('Who you went with', 'Hanna');
  await fillField('Setlist', 'Salt\nUndertow');
  await fillField('Festival or title', 'Dockside');
  await selectOption('4 stars');
  await pressButton('Add a last day');
  await emitEvent(screen.getByLabelText('Cancelled'), 'valueChange', true);

  await pressButton('Save');

  expect(await listStoredEvents(context)).toMatchObject([
    {
      note: 'Loud',
      companions: 'Hanna',
      setlist: 'Salt\nUndertow',
      title: 'Dockside',
      rating: 4,
      endDate: '2023-06-11',
      cancelled: true,
    },
  ]);
});

test('"Keep editing" keeps what was typed', async () => {
  await openFilledEditor();

  await pressButton('Cancel');
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Okra Sun');
});

test('"Discard" leaves without saving', async () => {
  await openFilledEditor();

  await pressButton('Cancel');
  await pressDialogButton('Discard');

  expect(screen.getByText('No concerts yet')).toBeOnTheScreen();
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  '2025-03-01 shows 1 March after three saves in %s',
  async (timeZone) => {
    setTimeZone(timeZone);
    await renderApp({ events: [{ date: '2025-03-01' }] });
    await pressButton(/, 1 March 2025$/);

    for (let saveCount = 0; saveCount < 3; saveCount++) {
      await pressButton('Edit');
      await pressButton('Save');
    }

    expect(screen.getByText(/^Saturday,? 1 March 2025$/)).toBeOnTheScreen();
  },
);
