import type { EventId } from '../domain/records';
import { upsertRows } from './bulkStatements';
import type { Database } from './schema';

export async function findCalendarEventId(database: Database, eventId: EventId): Promise<string | undefined> {
  const row = await database
    .selectFrom('calendarEntries')
    .select('calendarEventId')
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  return row?.calendarEventId;
}

export function storeCalendarEventId(
  database: Database,
  eventId: EventId,
  calendarEventId: string,
): Promise<void> {
  return upsertRows(database, 'calendarEntries', [{ eventId, calendarEventId }]);
}
