import { screen } from '@testing-library/react-native';
import { buildVenueFields } from '../../support/builders';
import {
  getButton,
  listButtonLabels,
  openTab,
  pressButton,
  queryButton,
  selectOption,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const EVENTS = [
  { date: '2021-03-05', role: 'played' },
  { date: '2023-06-10', rating: 5, note: 'Loud, late' },
  {
    date: '2023-08-01',
    artistNames: ['Ferro'],
    venue: buildVenueFields({ name: 'Loft', city: 'Oslo', countryCode: 'NO' }),
  },
  { date: '2023-09-01', cancelled: true },
  { date: '2027-01-01' },
];

async function openStatistics(events = EVENTS) {
  const sharing = { shareCsv: jest.fn(), shareViewAsPng: jest.fn() };
  await renderApp({ events, device: { store: 'owned' }, overrides: { sharing } });
  await openTab('Statistics');
  return sharing;
}

test.each([
  ['no events', [], 'Nothing to count yet'],
  ['only planned events', [{ date: '2027-01-01' }], 'The best is yet to come'],
])('there is a state for %s', async (_, events, expectedTitle) => {
  await openStatistics(events);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('the total omits planned and cancelled events', async () => {
  await openStatistics();

  expect(screen.getByLabelText('3 concerts since 2021')).toBeOnTheScreen();
});

test('each year shows its distinct countries', async () => {
  await openStatistics();

  expect(getButton('2021: 1 country')).toBeOnTheScreen();
  expect(getButton('2023: 2 countries')).toBeOnTheScreen();
});

test('a year without events is a gap that cannot be opened', async () => {
  await openStatistics();

  expect(screen.getByLabelText('2022: 0 concerts')).toBeOnTheScreen();
  expect(queryButton('2022: 0 concerts')).toBeNull();
});

test('a selected year shows its months', async () => {
  await openStatistics();

  await selectOption('2023');

  expect(getButton('June: 1 concert')).toBeOnTheScreen();
  expect(screen.getByLabelText('March: 0 concerts')).toBeOnTheScreen();
});

test('a role without events in the selected year resets the year', async () => {
  await openStatistics();
  await selectOption('2023');

  await selectOption('Played');

  expect(screen.getByLabelText('1 concert in 2021')).toBeOnTheScreen();
});

test('the role filter is absent while all events have one role', async () => {
  await openStatistics([{}]);

  expect(screen.queryByLabelText('Your role')).toBeNull();
});

test.each([
  ['2021: 1 concert', /, 5 March 2021/],
  ['Norway, 1 concert', /, 1 August 2023/],
  ['See all: Best-rated shows', /, 10 June 2023/],
])('"%s" opens only the events behind it', async (buttonName, expectedRow) => {
  await openStatistics();

  await pressButton(buttonName);

  expect(listButtonLabels(/, \d+ \w+ \d{4}/)).toEqual([expect.stringMatching(expectedRow)]);
});

test('See all keeps the year filter', async () => {
  await openStatistics();
  await selectOption('2021');

  await pressButton('See all: Top artists');

  expect(listButtonLabels(/concerts?$/)).toEqual(['Juno Vale, 1 concert']);
});

test('a milestone opens its event', async () => {
  await openStatistics();

  await pressButton(/^1st concert: /);

  expect(screen.getByText(/^Concert no\. 1 /)).toBeOnTheScreen();
});

test.each([
  ['All years', ['2023-08-01', '2023-06-10', '2021-03-05']],
  ['2023', ['2023-08-01', '2023-06-10']],
  ['Played', ['2021-03-05']],
])('the export holds the events that the filter "%s" counts', async (option, expectedDates) => {
  const { shareCsv } = await openStatistics();
  await selectOption(option);

  await pressButton('Export CSV');

  const [fileName, content] = shareCsv.mock.lastCall;
  expect(fileName).toBe('concerts-2026-06-15.csv');
  expect(content.match(/^\d{4}-\d\d-\d\d/gm)).toEqual(expectedDates);
});

test('a failed export is reported', async () => {
  const { shareCsv } = await openStatistics();
  shareCsv.mockRejectedValue(new Error('disk full'));

  await pressButton('Export CSV');

  expect(screen.getByText('Couldn’t export your concerts. Try again.')).toBeOnTheScreen();
});

test('the year in review is shared as an image', async () => {
  const { shareViewAsPng } = await openStatistics();
  await pressButton(/^Your 2023 in review/);

  await pressButton('Share image');

  expect(shareViewAsPng.mock.lastCall[0]).toBe('concerts-2023.png');
});

test("a musician's poster lists cities instead of artists", async () => {
  await openStatistics();
  await selectOption('Played');

  await pressButton(/^Your 2021 in review/);

  expect(screen.getByText('Hamburg')).toBeOnTheScreen();
  expect(screen.queryByText('Juno Vale')).toBeNull();
});

test("a user who only plays, and so has no role filter, gets the musician's poster", async () => {
  await openStatistics([{ role: 'played' }]);

  await pressButton(/^Your 2023 in review/);

  expect(screen.getByText('My 2023, on stage')).toBeOnTheScreen();
});
