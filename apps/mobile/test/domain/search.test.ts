import { createQueryMatcher, getSearchKey, getSearchTokens } from '../../src/domain/search';

test.each([
  ['bjork', 'Björk', true],
  ['mo', 'MØ', true],
  ['lodz', 'Łódź', true],
  ['grosse', 'Große Freiheit', true],
  ['istanbul', 'İstanbul', true],
  ['acdc', 'AC/DC', true],
  ['rem', 'R.E.M.', true],
  ["guns n' roses", 'Guns N’ Roses', true],
  ['vale juno', 'Juno Vale', true],
  ['кино', 'КИНО', true],
  ['武道館', '日本武道館', true],
  ['!!!', '!!!', true],
  ['!!!', 'Ferro', false],
  ['juno ferro', 'Juno Vale', false],
  ['.*', 'Ferro', false],
])('the query "%s" matches "%s": %s', (query, text, expected) => {
  expect(createQueryMatcher(query)(getSearchKey(text))).toBe(expected);
});

test('text without letters or digits has no tokens', () => {
  expect(getSearchTokens(' - ')).toEqual([]);
});
