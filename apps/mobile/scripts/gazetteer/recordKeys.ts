import { memoizeByIdentity } from '../../src/domain/collections';
import { getPlaceKey } from '../../src/domain/import/venues/placeKey';

/** The distinct keys of a record's name, which comes first, and its aliases. */
export const listPlaceKeys = memoizeByIdentity((record: { name: string; aliases: string[] }): string[] => [
  ...new Set([record.name, ...record.aliases].map(getPlaceKey)),
]);
