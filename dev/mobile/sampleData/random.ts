export interface Random {
  /** Uniform in [0, 1). */
  getFraction: () => number;
  /** Uniform in [min, max]. */
  getInteger: (min: number, max: number) => number;
  /** With `skew` above 1, lower indexes are more likely. */
  pickItem: <Item>(items: readonly Item[], skew?: number) => Item;
  generateId: () => string;
}

/** A seeded generator (mulberry32), so that generated data is reproducible. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getFraction,
    getInteger,
    pickItem(items, skew = 1) {
      const item = items[Math.floor(getFraction() ** skew * items.length)];
      if (item === undefined) throw new Error('pickItem requires a non-empty items array');
      return item;
    },
    generateId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}
