import { createFormatter, formatOrdinal, joinDetails } from '../../src/domain/formatter';
import { setTimeZone } from '../support/timeZone';

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('a date keeps its day in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(createFormatter('en-GB').formatDate('2025-03-01', 'long')).toBe('1 March 2025');
});

test.each([
  ['1997', '1997'],
  ['1997-03', 'March 1997'],
])('the partial date %s is shown as %s', (date, expected) => {
  expect(createFormatter('en-GB').formatDate(date, 'full')).toBe(expected);
});

test('a locale with another default calendar shows the Gregorian year', () => {
  expect(createFormatter('th-TH').formatDate('2025-03-01', 'long')).toContain('2025');
});

test('month 1 is January and weekday 0 is Sunday', () => {
  const { formatMonth, formatWeekday } = createFormatter('en-GB');

  expect([formatMonth(1, 'month'), formatWeekday(0, 'weekday')]).toEqual(['January', 'Sunday']);
});

test.each([
  [0, '0 cities'],
  [1, '1 city'],
  [1200, '1.200 cities'],
])('the count %i is "%s" on a German phone', (count, expected) => {
  expect(createFormatter('de-DE').formatCount(count, 'city', 'cities')).toBe(expected);
});

test('ordinals from 11 to 13 end in th', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 100, 112].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 100th 112th',
  );
});

test('absent details leave no separator', () => {
  expect(joinDetails(null, 'Hamburg', false, '', '2 concerts')).toBe('Hamburg · 2 concerts');
});
