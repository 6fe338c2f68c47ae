import { removeUnstorableCharacters } from '../src/text';

test('NUL and unpaired surrogates are removed', () => {
  expect(removeUnstorableCharacters('a\0b\uD83Cc\uDFB8')).toBe('abc');
});

test('surrogate pairs are kept', () => {
  expect(removeUnstorableCharacters('loud \u{1F3B8}')).toBe('loud \u{1F3B8}');
});
