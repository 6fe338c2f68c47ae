import { sql } from 'kysely';
import type { EventId, IsoDateTime, PhotoId } from '../../domain/records';
import { buildValueList, upsertRows } from '../bulkStatements';
import type { Database, PhotoMatchRow, PhotoRow } from '../schema';
import { applyRowChanges, getInitialSyncColumns } from '../syncColumns';

export interface PhotoReferences {
  matches: Pick<PhotoMatchRow, 'eventId' | 'photoId' | 'localAssetId'>[];
  manualPhotos: Pick<PhotoRow, 'eventId' | 'id' | 'filePath'>[];
}

const MATCH_COLUMNS = ['eventId', 'photoId', 'localAssetId'] as const;
const MANUAL_COLUMNS = ['eventId', 'id', 'filePath'] as const;
const isNotDismissed = sql<boolean>`NOT EXISTS (SELECT 1 FROM photos WHERE id = photoId AND dismissed = 1)`;
const isLiveManualPhoto = sql<boolean>`source = 'manual' AND deleted = 0`;

/** Both lists are in chronological order. Copies of one library photo share an id and appear once. */
export async function listPhotoReferences(database: Database, eventId: EventId): Promise<PhotoReferences> {
  return {
    matches: await database
      .selectFrom('photoMatches')
      .select(MATCH_COLUMNS)
      .where('eventId', '=', eventId)
      .where(isNotDismissed)
      .groupBy('photoId')
      .orderBy('takenAt')
      .execute(),
    manualPhotos: await database
      .selectFrom('photos')
      .select(MANUAL_COLUMNS)
      .where('eventId', '=', eventId)
      .where(isLiveManualPhoto)
      .orderBy('createdAt')
      .execute(),
  };
}

/** Per event, the match nearest the venue and the first manual photo. SQLite returns the row that holds the MIN. */
export async function listCoverReferences(database: Database): Promise<PhotoReferences> {
  return {
    matches: await database
      .selectFrom('photoMatches')
      .select([...MATCH_COLUMNS, sql`MIN(distanceKm)`.as('minDistanceKm')])
      .where(isNotDismissed)
      .groupBy('eventId')
      .execute(),
    manualPhotos: await database
      .selectFrom('photos')
      .select([...MANUAL_COLUMNS, sql`MIN(createdAt)`.as('minCreatedAt')])
      .where(isLiveManualPhoto)
      .where('filePath', 'is not', null)
      .groupBy('eventId')
      .execute(),
  };
}

function createPhotoRow(photoId: PhotoId, eventId: EventId, now: IsoDateTime): Omit<PhotoRow, 'source'> {
  return {
    id: photoId,
    eventId,
    dismissed: 0,
    filePath: null,
    remoteUrl: null,
    uploadState: 'none',
    createdAt: now,
    ...getInitialSyncColumns(now),
  };
}

export function insertManualPhoto(
  database: Database,
  { id, eventId, filePath }: Pick<PhotoRow, 'id' | 'eventId' | 'filePath'>,
  now: IsoDateTime,
): Promise<void> {
  return upsertRows(database, 'photos', [
    { ...createPhotoRow(id, eventId, now), source: 'manual', filePath, uploadState: 'pending' },
  ]);
}

export function dismissAutoPhotos(
  database: Database,
  eventId: EventId,
  photoIds: readonly PhotoId[],
  now: IsoDateTime,
): Promise<void> {
  const rows = photoIds.map((photoId): PhotoRow => ({
    ...createPhotoRow(photoId, eventId, now),
    source: 'auto',
    dismissed: 1,
  }));
  return upsertRows(database, 'photos', rows);
}

/** Returns the paths of the files that no row references any more. */
export async function deleteManualPhotos(
  database: Database,
  photoIds: readonly PhotoId[],
  now: IsoDateTime,
): Promise<string[]> {
  const rows = await database
    .selectFrom('photos')
    .selectAll()
    .where('id', 'in', buildValueList(photoIds))
    .execute();
  await upsertRows(
    database,
    'photos',
    rows.map((row) => applyRowChanges(row, { deleted: 1, filePath: null }, now)),
  );
  return rows.flatMap((row) => row.filePath ?? []);
}
