import { sql } from 'kysely';
import type { EventId } from '../../domain/records';
import type { TextConflict } from '../../domain/sync/textConflicts';
import { buildValueList, upsertRows } from '../bulkStatements';
import type { Database, SyncedTextsRow } from '../schema';

const CURRENT_TEXT = sql`iif(field = 'note', note, setlist)`;

/** Records the texts that the server has for `events`, as the base for conflict detection. */
export async function setSyncedTexts(database: Database, events: readonly SyncedTextsRow[]): Promise<void> {
  if (events.length === 0) return;
  const eventIds = buildValueList(events.map((event) => event.id));
  const rows = events
    .filter((event) => event.note !== null || event.setlist !== null)
    .map(({ id, note, setlist }) => ({ id, note, setlist }));
  await database.deleteFrom('syncedTexts').where('id', 'in', eventIds).execute();
  await upsertRows(database, 'syncedTexts', rows);
}

/** Omits a conflict whose text is the event's current one, because it leaves nothing to choose. */
export function listTextConflicts(database: Database, eventId: EventId): Promise<TextConflict[]> {
  return database
    .selectFrom('textConflicts')
    .selectAll()
    .where('eventId', '=', eventId)
    .where(sql<boolean>`otherText IS NOT (SELECT ${CURRENT_TEXT} FROM events WHERE id = eventId)`)
    .orderBy('field')
    .execute();
}

export async function listConflictEventIds(database: Database): Promise<EventId[]> {
  const rows = await database
    .selectFrom('events')
    .select('id')
    .where('id', 'in', database.selectFrom('textConflicts').select('eventId'))
    .where('deleted', '=', 0)
    .execute();
  return rows.map((row) => row.id);
}

/** The purge keeps these events until the user restores them or discards the texts. */
export function listDeletedEventConflicts(database: Database): Promise<TextConflict[]> {
  return database
    .selectFrom('textConflicts')
    .selectAll()
    .where(sql<boolean>`(SELECT deleted FROM events WHERE id = eventId)`)
    .execute();
}

/** Returns false if `conflict` is not stored. */
export async function deleteTextConflict(
  database: Database,
  { eventId, field, otherText }: TextConflict,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('textConflicts')
    .where((builder) => builder.and({ eventId, field, otherText }))
    .executeTakeFirstOrThrow();
  await sql`
    UPDATE events SET syncState = 'synced'
    WHERE id = ${eventId} AND syncState = 'conflict' AND id NOT IN (SELECT eventId FROM textConflicts)
  `.execute(database);
  return numDeletedRows > 0;
}

/**
 * Call it after marking events synced. Drops each conflict whose text a live event has synced, and moves
 * the events that still have one to `syncState = 'conflict'`. Returns true if it changed a row.
 */
export async function updateConflictStates(database: Database): Promise<boolean> {
  const deletion = await sql`
    DELETE FROM textConflicts WHERE otherText = (
      SELECT ${CURRENT_TEXT} FROM events
      WHERE id = eventId AND syncState = 'synced' AND deleted = 0
    )`.execute(database);
  const update = await sql`
    UPDATE events SET syncState = 'conflict'
    WHERE syncState = 'synced' AND id IN (SELECT eventId FROM textConflicts)`.execute(database);
  return Boolean(deletion.numAffectedRows) || Boolean(update.numAffectedRows);
}
