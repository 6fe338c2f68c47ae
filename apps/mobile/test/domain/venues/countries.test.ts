import {
  COUNTRIES,
  findCountry,
  formatLocation,
  suggestCountries,
} from '../../../src/domain/venues/countries';

test("each country's displayed name identifies that country", () => {
  expect(COUNTRIES.filter(({ code, name }) => findCountry(name)?.code !== code)).toEqual([]);
});

test.each([
  ['de', 'DE'],
  ['U.S.A.', 'US'],
  ['UK', 'GB'],
  ['Czech Republic', 'CZ'],
  ['Atlantis', undefined],
  ['', undefined],
])('"%s" is the country %s', (text, expectedCode) => {
  expect(findCountry(text)?.code).toBe(expectedCode);
});

test.each([
  ['germ', ['DE']],
  ['Germany', []],
  [' ', []],
])('"%s" suggests %j', (text, expectedCodes) => {
  expect(suggestCountries(text).map(({ code }) => code)).toEqual(expectedCodes);
});

test.each([
  ['Austin', 'US', 'Austin, United States'],
  [null, 'DE', 'Germany'],
  ['Austin', 'ZZ', 'Austin, ZZ'],
  [null, null, ''],
])('the location of %p and %p is "%s"', (city, countryCode, expected) => {
  expect(formatLocation(city, countryCode)).toBe(expected);
});
