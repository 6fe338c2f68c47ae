import {
  addDays,
  buildEventDate,
  countDaysBetween,
  getDatePrecision,
  getFirstDay,
  getLocalDate,
  getLocalNoon,
  getNextUpdatedAt,
} from '../../src/domain/dates';
import { setTimeZone } from '../support/timeZone';

test.each([
  ['1997', 'year', '1997-01-01'],
  ['1997-03', 'month', '1997-03-01'],
  ['1997-03-09', 'day', '1997-03-09'],
])('%s is a %s that starts on %s', (date, precision, firstDay) => {
  expect([getDatePrecision(date), getFirstDay(date)]).toEqual([precision, firstDay]);
});

test('date parts are padded', () => {
  expect([buildEventDate(1997), buildEventDate(1997, 3), buildEventDate(1997, 3, 9)]).toEqual([
    '1997',
    '1997-03',
    '1997-03-09',
  ]);
});

test.each([
  ['America/Los_Angeles', '2025-02-28'],
  ['Pacific/Auckland', '2025-03-01'],
])('in %s, 01:00 UTC on 1 March is on %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(getLocalDate(new Date('2025-03-01T01:00Z'))).toBe(expected);
});

test('local noon keeps a day whose midnight daylight saving skipped', () => {
  setTimeZone('America/Sao_Paulo');

  expect(getLocalDate(getLocalNoon('2018-11-04'))).toBe('2018-11-04');
});

test.each([
  ['2024-02-28', 1, '2024-02-29'],
  ['2025-01-01', -1, '2024-12-31'],
  ['2025-03-29', 2, '2025-03-31'],
])('%s plus %i days is %s', (startDate, dayCount, endDate) => {
  setTimeZone('Europe/Berlin');

  expect(addDays(startDate, dayCount)).toBe(endDate);
  expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
});

test('an edit within the same millisecond is still newer', () => {
  const now = '2025-01-01T00:00:00.000Z';

  expect(getNextUpdatedAt(now, now)).toBe('2025-01-01T00:00:00.001Z');
});
