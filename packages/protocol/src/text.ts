/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** PostgreSQL rejects a whole batch if one value contains a NUL or an unpaired surrogate. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}
