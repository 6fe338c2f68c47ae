import { groupByKey, splitIntoChunks } from '../../domain/collections';

/** The JavaScript thread is released after about this long, so touches and renders are handled. */
const TIME_SLICE_MS = 24;
const ITEMS_PER_DEADLINE_CHECK = 50;

export class ImportAbortedError extends Error {
  override name = 'AbortError';
}

/** Runs long loops in time slices. Each method rejects with `ImportAbortedError` once the signal aborts. */
export interface Scheduler {
  /** Yields to the event loop if the time slice has elapsed. */
  yieldIfDue(): Promise<void>;
  mapItems<Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item, index: number) => Result,
  ): Promise<Result[]>;
  groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Promise<Map<Key, Item[]>>;
}

export function createScheduler(signal?: AbortSignal): Scheduler {
  let deadlineMs = performance.now() + TIME_SLICE_MS;

  async function yieldIfDue(): Promise<void> {
    if (performance.now() >= deadlineMs) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadlineMs = performance.now() + TIME_SLICE_MS;
    }
    // React Native's AbortSignal has no throwIfAborted.
    if (signal?.aborted) throw new ImportAbortedError('The import was aborted through its signal');
  }

  async function mapItems<Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item, index: number) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const chunk of splitIntoChunks(items, ITEMS_PER_DEADLINE_CHECK)) {
      await yieldIfDue();
      for (const item of chunk) results.push(mapItem(item, results.length));
    }
    return results;
  }

  return {
    yieldIfDue,
    mapItems,
    async groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key) {
      const keysByItem = new Map<Item, Key>();
      await mapItems(items, (item) => keysByItem.set(item, getKey(item)));
      return groupByKey(items, (item) => keysByItem.get(item) as Key);
    },
  };
}
