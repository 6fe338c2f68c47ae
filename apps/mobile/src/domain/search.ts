/** Letters that Unicode decomposition does not reduce to a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
/** Diacritics, and punctuation inside a word: "R.E.M." becomes "rem". */
const IGNORED_CHARACTERS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]|['’‘`ʼʻ.]/g;
const TOKEN_SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;

/** Returns lower-case tokens without diacritics or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(TOKEN_SEPARATORS, ' ')
    .trim();
}

export function getSearchTokens(text: string): string[] {
  const searchText = normalizeSearchText(text);
  return searchText === '' ? [] : searchText.split(' ');
}

/**
 * The text that `createQueryMatcher` tests, without separators so that "acdc" finds AC/DC.
 * A name that consists of punctuation, such as "!!!", is its own key.
 */
export function getSearchKey(text: string): string {
  return normalizeSearchText(text).replaceAll(' ', '') || text.trim();
}

/** The matcher accepts a search key that contains every token of `query`, in any order. */
export function createQueryMatcher(query: string): (searchKey: string) => boolean {
  const wordTokens = getSearchTokens(query);
  const tokens = wordTokens.length > 0 ? wordTokens : [query.trim()];
  return (searchKey) => tokens.every((token) => searchKey.includes(token));
}
