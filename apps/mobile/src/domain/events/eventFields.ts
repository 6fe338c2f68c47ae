import type { EventFields } from '../records';
import { normalizeLine, normalizeMultiline } from '../text';

export const DEFAULT_EVENT_FIELDS: Omit<EventFields, 'date'> = {
  endDate: null,
  role: 'attended',
  title: null,
  tourName: null,
  note: null,
  rating: null,
  companions: null,
  setlist: null,
  cancelled: false,
};

/** Returns only the `EventFields` properties of `event`, normalized for storage. Blank text becomes null. */
export function normalizeEventFields(event: EventFields): EventFields {
  return {
    date: event.date,
    endDate: event.endDate === event.date ? null : event.endDate,
    role: event.role,
    title: normalizeLine(event.title ?? '') || null,
    tourName: normalizeLine(event.tourName ?? '') || null,
    note: normalizeMultiline(event.note ?? '') || null,
    rating: event.rating,
    companions: normalizeLine(event.companions ?? '') || null,
    setlist: normalizeMultiline(event.setlist ?? '') || null,
    cancelled: event.cancelled,
  };
}
