import { removeUnstorableCharacters } from '@concert-history/protocol/text';

/** Normalizes single-line input for storage. */
export function normalizeLine(text: string): string {
  return removeUnstorableCharacters(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Normalizes multi-line input for storage. */
export function normalizeMultiline(text: string): string {
  return removeUnstorableCharacters(text).replace(/\r\n?/g, '\n').trim();
}

/** The uniqueness key of a name. The round trip through upper case folds ß and final sigma. */
export function getNameKey(name: string): string {
  return normalizeLine(name).toLowerCase().toUpperCase().toLowerCase();
}

/** Keeps the first spelling of each name and drops blank names. */
export function deduplicateNames(names: readonly string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const nameKey = getNameKey(name);
    if (nameKey !== '' && !namesByKey.has(nameKey)) namesByKey.set(nameKey, normalizeLine(name));
  }
  return [...namesByKey.values()];
}
