import { MAX_RATING } from '@concert-history/protocol/limits';
import type { EventDraft } from '../../records';
import { deduplicateNames } from '../../text';

/** Joins `texts`, omitting the items of each that an earlier text already has. */
function joinDistinct(texts: readonly (string | null)[], separator: string): string | null {
  const seenItems = new Set<string>();
  const items = texts.flatMap((text) => {
    const newItems = text?.split(separator).filter((item) => !seenItems.has(item)) ?? [];
    for (const item of newItems) seenItems.add(item);
    return newItems;
  });
  return items.join(separator) || null;
}

/** A note line with the values of `draft` that lost to another draft's. */
function describeOverriddenValues(draft: EventDraft, merged: EventDraft): string | null {
  const values = [
    draft.title !== merged.title && draft.title,
    draft.tourName !== merged.tourName && draft.tourName,
    draft.rating !== merged.rating && draft.rating !== null && `${draft.rating}/${MAX_RATING}`,
  ].filter(Boolean);
  return values.length > 0 ? `${draft.artistNames[0]}: ${values.join(', ')}` : null;
}

/** Appends the artists and texts of `others` to `first`, and fills its empty fields. */
export function mergeDrafts(first: EventDraft, others: readonly EventDraft[]): EventDraft {
  const drafts = [first, ...others];
  const listValues = <Field extends keyof EventDraft>(field: Field): EventDraft[Field][] =>
    drafts.map((draft) => draft[field]);

  const merged: EventDraft = {
    ...first,
    artistNames: deduplicateNames(listValues('artistNames').flat()),
    endDate: listValues('endDate').find(Boolean) ?? null,
    title: listValues('title').find(Boolean) ?? null,
    tourName: listValues('tourName').find(Boolean) ?? null,
    rating: listValues('rating').find(Boolean) ?? null,
    companions: joinDistinct(listValues('companions'), ', '),
    setlist: joinDistinct(listValues('setlist'), '\n'),
  };
  const overriddenLines = others.map((draft) => describeOverriddenValues(draft, merged));
  return { ...merged, note: joinDistinct([...listValues('note'), ...overriddenLines], '\n') };
}
