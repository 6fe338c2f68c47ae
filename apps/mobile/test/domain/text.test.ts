import { deduplicateNames, getNameKey, normalizeLine, normalizeMultiline } from '../../src/domain/text';

test('a line is trimmed, composed and has single spaces', () => {
  expect(normalizeLine('  Bjo\u0308rk \n\t live ')).toBe('Björk live');
});

test('multi-line text keeps its lines, with one kind of line break', () => {
  expect(normalizeMultiline(' Salt\r\n\r\nUndertow\rEbb\n')).toBe('Salt\n\nUndertow\nEbb');
});

test.each([
  ['BJÖRK', 'bjo\u0308rk'],
  ['Straße', 'STRASSE'],
  ['STRAẞE', 'strasse'],
  ['ΟΔΟΣ', 'οδοσ'],
  [' Juno  Vale', 'juno vale'],
])('%s and %s have the same name key', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test('diacritics distinguish names', () => {
  expect(getNameKey('Björk')).not.toBe(getNameKey('Bjork'));
});

test('deduplication keeps the first spelling and drops blank names', () => {
  expect(deduplicateNames(['Ferro ', ' ', 'Okra', 'FERRO'])).toEqual(['Ferro', 'Okra']);
});
