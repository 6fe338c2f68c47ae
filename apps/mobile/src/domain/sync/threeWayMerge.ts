import type { ArtistId } from '../records';

/** Sync can change the stored value while an editor is open. */
interface EditVersions<Value> {
  opened: Value;
  edited: Value;
  stored: Value;
}

/**
 * Returns `stored` with each field that differs between `opened` and `edited`. `coupledFields` are valid only
 * together, so a change to one of them takes all of them from `edited`.
 */
export function mergeEditedFields<Fields extends object>(
  { opened, edited, stored }: EditVersions<Fields>,
  coupledFields: readonly (keyof Fields)[],
): Fields {
  const isChanged = (field: keyof Fields): boolean => edited[field] !== opened[field];
  const changedFields = (Object.keys(edited) as (keyof Fields)[]).filter(isChanged);
  if (coupledFields.some(isChanged)) changedFields.push(...coupledFields);

  const merged = { ...stored };
  for (const field of changedFields) merged[field] = edited[field];
  return merged;
}

/** Applies the additions and removals of both sides. An artist that only `stored` has keeps its index. */
export function mergeEditedArtistIds({ opened, edited, stored }: EditVersions<ArtistId[]>): ArtistId[] {
  if (edited.join() === opened.join()) return stored;

  const mergedIds = edited.filter((id) => stored.includes(id) || !opened.includes(id));
  for (const [index, id] of stored.entries()) {
    if (!opened.includes(id) && !mergedIds.includes(id)) mergedIds.splice(index, 0, id);
  }
  // An event needs an artist, also if each side removed the one that the other kept.
  return mergedIds.length > 0 ? mergedIds : edited;
}
