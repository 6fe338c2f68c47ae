import { getAutoPhotoId, getMatchWindow, getSearchWindow } from '../../../src/domain/photos/photoMatching';
import { assertProperty, createDecimalArbitrary } from '../../support/properties';
import { setTimeZone } from '../../support/timeZone';

const HAMBURG = { lat: 53.54, lng: 9.98 };

const buildCriteria = (day, position) => ({ firstDay: day, lastDay: day, position });
const parseWindow = (start, end) => ({ startMs: Date.parse(start), endMs: Date.parse(end) });

afterEach(() => jest.restoreAllMocks());

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'America/Santiago', 'Australia/Sydney'])(
  'on a phone in %s',
  (timeZone) => {
    test.each([
      ['the start of daylight saving', HAMBURG, '2023-03-25T00:00+01:00', '2023-03-26T06:00+02:00'],
      ['the end of daylight saving', HAMBURG, '2023-10-28T00:00+02:00', '2023-10-29T06:00+01:00'],
      ['a day without midnight in Santiago', HAMBURG, '2023-09-03T00:00+02:00', '2023-09-04T06:00+02:00'],
      [
        'a day without midnight at the venue',
        { lat: -23.55, lng: -46.63 },
        '2018-11-04T01:00-02:00',
        '2018-11-05T06:00-02:00',
      ],
      ['a half-hour offset', { lat: 47.56, lng: -52.71 }, '2023-01-10T00:00-03:30', '2023-01-11T06:00-03:30'],
    ])("the window follows the venue's clock for %s", (_, position, start, end) => {
      setTimeZone(timeZone);

      expect(getMatchWindow(buildCriteria(start.slice(0, 10), position))).toEqual(parseWindow(start, end));
    });
  },
);

test('a time zone that Intl rejects is approximated from the longitude', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Incorrect timeZone information provided');
  });

  expect(getMatchWindow(buildCriteria('2023-06-10', { lat: 19.07, lng: 72.88 }))).toEqual(
    parseWindow('2023-06-10T00:00+05:00', '2023-06-11T06:00+05:00'),
  );
});

test('the search window contains the match window at every position', () => {
  assertProperty(createDecimalArbitrary(-90, 90), createDecimalArbitrary(-180, 180), (lat, lng) => {
    const criteria = buildCriteria('2023-06-10', { lat, lng });

    expect(getSearchWindow(criteria).startMs).toBeLessThanOrEqual(getMatchWindow(criteria).startMs);
    expect(getSearchWindow(criteria).endMs).toBeGreaterThanOrEqual(getMatchWindow(criteria).endMs);
  });
});

test("a photo's id is the same in another device's library", () => {
  const iosId = getAutoPhotoId('event', { localAssetId: 'ph://1', takenAtMs: 5250, fileName: 'a.jpg' });

  expect(getAutoPhotoId('event', { localAssetId: 'content://7', takenAtMs: 5000, fileName: 'a.jpg' })).toBe(
    iosId,
  );
});

test('two photos of the same second have different ids', () => {
  expect(getAutoPhotoId('event', { takenAtMs: 5000, fileName: 'a.jpg' })).not.toBe(
    getAutoPhotoId('event', { takenAtMs: 5000, fileName: 'b.jpg' }),
  );
});
