import { findCalendarEventId, storeCalendarEventId } from '../database/calendarEntryRepository';
import { buildCalendarEntry } from '../domain/calendarEntry';
import type { EventSummary } from '../domain/records';
import type { ServiceContext } from './serviceContext';

export type AddToCalendarResult = 'created' | 'updated' | 'partialDate' | 'denied' | 'noWritableCalendar';

/** Calls must not overlap, or both would create an entry. */
export async function addToCalendar(
  { database, calendar }: Pick<ServiceContext, 'database' | 'calendar'>,
  event: EventSummary,
): Promise<AddToCalendarResult> {
  const entry = buildCalendarEntry(event);
  if (!entry) return 'partialDate';
  if ((await calendar.permission.requestAccess()) !== 'granted') return 'denied';

  const storedId = await findCalendarEventId(database, event.id);
  if (storedId !== undefined && (await calendar.updateEntry(storedId, entry))) return 'updated';

  const calendarEventId = await calendar.createEntry(entry);
  if (calendarEventId === null) return 'noWritableCalendar';
  await storeCalendarEventId(database, event.id, calendarEventId);
  return 'created';
}
