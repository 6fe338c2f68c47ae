/** Inverts a record of whitespace-separated word lists into a map from each word to its key. */
export function indexWordLists<Key extends string>(wordLists: Record<Key, string>): Map<string, Key> {
  const entries = Object.entries(wordLists) as [Key, string][];
  return new Map(entries.flatMap(([key, words]) => words.split(/\s+/).map((word) => [word, key] as const)));
}

/** Caches `computeValue` per distinct `text`. The values of a column repeat. */
export function memoizeByText<Value>(computeValue: (text: string) => Value): (text: string) => Value {
  const cache = new Map<string, Value>();
  return (text) => {
    if (!cache.has(text)) cache.set(text, computeValue(text));
    return cache.get(text) as Value;
  };
}

/** The fraction of `values` that satisfy `predicate`, or 0 without values. */
export function getMatchRatio<Value>(values: readonly Value[], predicate: (value: Value) => boolean): number {
  return values.length === 0 ? 0 : values.filter(predicate).length / values.length;
}
