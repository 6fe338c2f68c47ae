import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/dates';
import { buildVenueFields, TEST_TODAY } from '../support/builders';
import {
  fillField,
  getButton,
  listButtonLabels,
  performRowAction,
  pressButton,
  pressDialogButton,
  selectOption,
  setAppState,
} from '../support/interactions';
import { listStoredEvents, renderApp } from '../support/renderApp';

const SECTION_LABEL = /, \d+ concerts?$/;

test('events are grouped by year with counts', async () => {
  await renderApp({ events: [{ date: '2023-06-10' }, { date: '2023' }, { date: '2021-02' }] });

  expect(screen.getByLabelText('2023, 2 concerts')).toBeOnTheScreen();
  expect(screen.getByLabelText('2021, 1 concert')).toBeOnTheScreen();
});

test('an event with two artists counts in both artist sections', async () => {
  await renderApp({ events: [{ artistNames: ['Okra Sun', 'Ferro'] }, { artistNames: ['Okra Sun'] }] });

  await selectOption('Artist');

  expect(listButtonLabels(SECTION_LABEL).sort()).toEqual(['Ferro, 1 concert', 'Okra Sun, 2 concerts']);
});

test('a venue section header opens the venue', async () => {
  await renderApp({ events: [{ venue: buildVenueFields({ name: 'Knust' }) }] });
  await selectOption('Venue');

  await pressButton('Knust, Hamburg, 1 concert');

  expect(screen.getByLabelText('2023 first visit')).toBeOnTheScreen();
});

test('the ticket shows the nearest planned event that is not cancelled', async () => {
  await renderApp({
    events: [
      { date: '2026-06-16', artistNames: ['Ferro'], cancelled: true },
      { date: '2026-06-27', artistNames: ['Polar Choir'] },
      { date: '2026-09-01', artistNames: ['Okra Sun'] },
    ],
  });

  expect(getButton(/^Next up: Polar Choir, in 12 days/)).toBeOnTheScreen();
});

test.each([
  ['Played', { role: 'played' }],
  ['Planned', { date: '2030-01-01' }],
  ['Cancelled', { cancelled: true }],
  ['Today', { date: TEST_TODAY }],
])('a row is marked %s', async (mark, event) => {
  await renderApp({ events: [event] });

  expect(getButton(new RegExp(`^Juno Vale, .*, ${mark}$`))).toBeOnTheScreen();
});

test('a planned event becomes Today when the app returns on its day', async () => {
  const context = await renderApp({ events: [{ date: '2026-06-16' }] });

  context.clock.advanceTime(DAY_MS);
  await setAppState('active');

  expect(getButton(/^Juno Vale, .*, Today$/)).toBeOnTheScreen();
});

test('searching for "bjork" finds Björk', async () => {
  await renderApp({ events: [{ artistNames: ['Björk'] }, { artistNames: ['Ferro'] }] });
  await pressButton('Search');

  await fillField('Artist, venue, city, note…', 'bjork');

  expect(listButtonLabels(/Harbour Hall/)).toEqual(['Björk, Harbour Hall, Hamburg, 10 June 2023']);
});

test('the role filter is absent while only one role occurs', async () => {
  await renderApp({ events: [{}] });

  expect(screen.queryByRole('radio', { name: 'Played' })).toBeNull();
});

test('the role filter hides the other role', async () => {
  await renderApp({ events: [{}, { artistNames: ['Ferro'], role: 'played' }] });

  await selectOption('Played');

  expect(listButtonLabels(/Harbour Hall/)).toEqual(['Ferro, Harbour Hall, Hamburg, 10 June 2023, Played']);
});

test('a confirmed deletion removes the row', async () => {
  await renderApp({ events: [{}] });

  await performRowAction(/^Juno Vale, /, 'Delete');
  await pressDialogButton('Delete');

  expect(screen.getByText('No concerts yet')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the event', async () => {
  const context = await renderApp({ events: [{}] });

  await performRowAction(/^Juno Vale, /, 'Delete');
  await pressDialogButton('Cancel');

  expect(await listStoredEvents(context)).toHaveLength(1);
});
