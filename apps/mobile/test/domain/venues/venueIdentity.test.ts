import {
  areDuplicateVenues,
  findVenueToMerge,
  mergeVenuePosition,
} from '../../../src/domain/venues/venueIdentity';
import { buildVenue } from '../../support/builders';

const NO_POSITION = { lat: null, lng: null, locationPrecision: 'unknown' };

test.each([
  ['in other letter case', { name: 'HARBOUR HALL', city: 'hamburg' }, true],
  ['445 m away', { lat: 53.544 }, true],
  ['556 m away', { lat: 53.545 }, false],
  ['in another city', { city: 'Altona' }, false],
  ['in another country', { countryCode: 'US' }, false],
  ['without a position', NO_POSITION, false],
])('the duplicate rule classifies a namesake %s', (_, fields, expected) => {
  expect(areDuplicateVenues(buildVenue(), buildVenue(fields))).toBe(expected);
});

test('two namesakes without a position are duplicates', () => {
  expect(areDuplicateVenues(buildVenue(NO_POSITION), buildVenue(NO_POSITION))).toBe(true);
});

test.each([
  ['city', 'exact', 2],
  ['exact', 'city', 1],
  ['exact', 'exact', 1],
])(
  'merging target precision %s with source precision %s keeps the better position',
  (targetPrecision, sourcePrecision, expectedLat) => {
    const target = buildVenue({ lat: 1, locationPrecision: targetPrecision });

    expect(mergeVenuePosition(target, buildVenue({ lat: 2, locationPrecision: sourcePrecision })).lat).toBe(
      expectedLat,
    );
  },
);

test("renaming a venue to another's name offers the merge", () => {
  const existing = buildVenue();
  const original = buildVenue({ name: 'Harbor Hall', city: null, ...NO_POSITION });

  expect(findVenueToMerge([existing, original], { ...original, name: existing.name }, original)).toBe(
    existing,
  );
});

test('an edit that keeps an existing namesake offers no merge', () => {
  const original = buildVenue({ lat: 53.6 });

  expect(findVenueToMerge([buildVenue(), original], { ...original, lat: 53.61 }, original)).toBeUndefined();
});
