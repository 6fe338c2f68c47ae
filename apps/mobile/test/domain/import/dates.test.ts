import { createDateExample, inferDateOrder } from '../../../src/domain/import/dates/dateOrder';
import { isDateText, parseDateText } from '../../../src/domain/import/dates/dateParsing';
import { resolvePeriod } from '../../../src/domain/import/dates/dateResolution';
import { TEST_TODAY } from '../../support/builders';

function readDayFirst(text) {
  return resolvePeriod(parseDateText(text).dmy, undefined, TEST_TODAY);
}

function inferOrder(texts, header = 'Date') {
  return inferDateOrder(
    texts.map((text) => createDateExample(text, parseDateText(text), undefined, TEST_TODAY)),
    header,
  );
}

test.each([
  '2019-04-03',
  '2019/4/3',
  '20190403',
  '03.04.2019',
  '3. 4. 19',
  '3-Apr-19',
  'April 3rd, 2019',
  "Apr. 3 '19",
  'Wed, 3 Apr 2019',
  'Wednesday the 3rd of April 2019',
  '03/04/2019 (Wed)',
  'Mi., 3. April 2019',
  'mercredi 3 avril 2019',
  'miércoles, 3 de abril de 2019',
  '2019年4月3日',
  '２０１９－０４－０３',
  '43558',
  '43558.875',
  '2019-04-03 00:00:00',
  '2019-04-03T23:30:00.000Z',
  '2019-04-03T23:30:00-08:00',
  '3 Apr 2019 at 8 p.m.',
  '3 Apr 2019 7.30pm',
  '03.04.2019, 20 Uhr',
  '3 avril 2019 à 20h30',
  'Apr 3, 2019 8:00 PM EDT',
  '3 Apr 2019 - 19:00-22:30',
  'Wed Apr 03 2019 20:00:00 GMT+0200',
  '3 Apr 2019 7-10pm',
  'April 3, 2019 8:00 PM (GMT+2)',
])('%s is 3 April 2019', (text) => {
  expect(readDayFirst(text)).toEqual({ date: '2019-04-03', endDate: null });
});

test.each([
  ['1997', '1997'],
  ['ca. 1997', '1997'],
  ['Summer 1997', '1997'],
  ['??/??/1997', '1997'],
  ['1997-00-00', '1997'],
  ["'97", '1997'],
  ['May 1997', '1997-05'],
  ['May-97', '1997-05'],
  ['xx.05.1997', '1997-05'],
  ['1?/05/1997', '1997-05'],
  ['5/1997', '1997-05'],
  ['05-1997', '1997-05'],
  ["May '09", '2009-05'],
  ['1er août 2001', '2001-08-01'],
  ['2. Mrz 2001', '2001-03-02'],
  ['1/1/00', '2000-01-01'],
  ['1/1/27', '2027-01-01'],
  ['1/1/64', '1964-01-01'],
  ['mar. 2 avril 2019', '2019-04-02'],
])('%s is %s', (text, expectedDate) => {
  expect(readDayFirst(text)).toEqual({ date: expectedDate, endDate: null });
});

test.each([
  '14-16 Aug 2019',
  'Aug 14–16, 2019',
  '14.-16.08.2019',
  '2019-08-14 - 2019-08-16',
  '14/08/2019 to 16/08/2019',
  '14 Aug - 16 Aug 2019',
  'Aug 14 - Aug 16, 2019',
  '14-16/08/19',
  'August 14, 2019 → August 16, 2019',
])('%s is a range of three days', (text) => {
  expect(readDayFirst(text)).toEqual({ date: '2019-08-14', endDate: '2019-08-16' });
});

test.each([
  '31/02/2011',
  '29 Feb 2019',
  '2019-13-01',
  '199?',
  '1990s',
  '1997/98',
  '3/4/201',
  '1 May 1850',
  'soon',
  '22-Oct',
  '3 jui 2019',
  '16-14 Aug 2019',
  'Aug 14-16',
  '0000',
  '0000-01-01',
  '14 Aug 2019 - Sep 2019',
])('%s is not a date', (text) => {
  expect(readDayFirst(text)).toBeNull();
});

test.each(['12.50', '8/10', '90210', 'Maroon 5', 'O2', '9:30 Club', 'May', '£12.50', 'Studio 54'])(
  '%s does not look like a date',
  (text) => {
    expect(isDateText(text)).toBe(false);
  },
);

test.each([
  ['a day above 12 in the first position', ['03/04/2019', '25/04/2019'], 'dmy'],
  ['a day above 12 in the second position', ['03/04/19', '04/25/19'], 'mdy'],
  ['a value that fits no order', ['25/04/2019', '31/02/2019'], 'dmy'],
  ['values that read the same in both orders', ['05/05/2019'], 'dmy'],
  ['values that fit both orders', ['03.04.2019', '11.12.2019'], null],
  ['contradicting values', ['25/04/2019', '04/25/2019', '03/04/2019'], null],
  ['values that may start with the year', ['19-04-15', '21-11-30'], null],
  ['a mistyped day that could be a year', ['15/04/19', '32/04/19'], null],
])('a column with %s (%j) has the order %s', (_, texts, expectedOrder) => {
  expect(inferOrder(texts).dateOrder).toBe(expectedOrder);
});

test('a format in the header settles the order', () => {
  expect(inferOrder(['03/04/2019'], 'Date (MM/DD/YYYY)').dateOrder).toBe('mdy');
});

test('the example is a value whose readings differ', () => {
  expect(inferOrder(['05/05/2019', '03/04/2019']).dateExample).toEqual({
    text: '03/04/2019',
    choices: [
      { dateOrder: 'dmy', date: '2019-04-03' },
      { dateOrder: 'mdy', date: '2019-03-04' },
    ],
  });
});
