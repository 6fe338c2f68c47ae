import { isValidEventDate } from '../src/eventDate';

test.each(['1997', '2023-01', '2024-02-29', '1900-01-01', '2100-12-31'])(
  '%s is a valid event date',
  (date) => {
    expect(isValidEventDate(date)).toBe(true);
  },
);

test.each(['', '97', '1899', '2101', '2023-00', '2023-13', '2023-02-29', '2023-6-1', '2023-06-10T20:00'])(
  '"%s" is not a valid event date',
  (date) => {
    expect(isValidEventDate(date)).toBe(false);
  },
);
