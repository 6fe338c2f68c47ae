import {
  addDays,
  buildEventDate,
  getDateParts,
  getDatePrecision,
  getFirstDay,
  type DatePrecision,
} from '../dates';
import { DEFAULT_EVENT_FIELDS } from '../events/eventFields';
import type { EventDate, EventDraft, EventRole, EventSummary, IsoDate, VenueDraft } from '../records';
import { deduplicateNames } from '../text';

export interface EventFormValues {
  role: EventRole;
  artistNames: string[];
  /** Text in the artist field that is not a chip yet. Saving counts it as one more artist. */
  artistInput: string;
  datePrecision: DatePrecision;
  /** Used when `datePrecision` is `day`. */
  day: IsoDate;
  month: number;
  year: string;
  endDate: IsoDate | null;
  venue: VenueDraft | null;
  tourName: string;
  note: string;
  title: string;
  rating: number | null;
  companions: string;
  setlist: string;
  cancelled: boolean;
}

export function createEventDraft(event: EventSummary): EventDraft {
  return { ...event, openedEvent: event, artistNames: event.artists.map((artist) => artist.name) };
}

/** The next date of a tour: the same artists, role and tour on the following day. */
export function createNextDateDraft(event: EventSummary): Partial<EventDraft> {
  const { artistNames, role, tourName, date, endDate } = createEventDraft(event);
  return {
    artistNames,
    role,
    tourName,
    date: getDatePrecision(date) === 'day' ? addDays(endDate ?? date, 1) : date,
  };
}

export function createEventFormValues(draft: Partial<EventDraft>, today: IsoDate): EventFormValues {
  const date = draft.date ?? today;
  const { year, month } = getDateParts(date);
  return {
    role: draft.role ?? DEFAULT_EVENT_FIELDS.role,
    artistNames: draft.artistNames ?? [],
    artistInput: '',
    datePrecision: getDatePrecision(date),
    day: getFirstDay(date),
    month,
    year: String(year),
    endDate: draft.endDate ?? null,
    venue: draft.venue ?? null,
    tourName: draft.tourName ?? '',
    note: draft.note ?? '',
    title: draft.title ?? '',
    rating: draft.rating ?? null,
    companions: draft.companions ?? '',
    setlist: draft.setlist ?? '',
    cancelled: draft.cancelled ?? false,
  };
}

export function getFormDate({ datePrecision, day, month, year }: EventFormValues): EventDate {
  if (datePrecision === 'day') return day;
  return buildEventDate(Number(year), datePrecision === 'month' ? month : undefined);
}

export function getFormArtistNames(values: EventFormValues): string[] {
  return deduplicateNames([...values.artistNames, values.artistInput]);
}

/** `values` must have passed `eventFormSchema`. */
export function parseEventForm(values: EventFormValues): EventDraft {
  const { role, venue, tourName, note, title, rating, companions, setlist, cancelled } = values;
  if (venue === null) throw new Error('parseEventForm requires values.venue');
  return {
    date: getFormDate(values),
    endDate: values.datePrecision === 'day' ? values.endDate : null,
    artistNames: getFormArtistNames(values),
    role,
    venue,
    tourName,
    note,
    title,
    rating,
    companions,
    setlist,
    cancelled,
  };
}
