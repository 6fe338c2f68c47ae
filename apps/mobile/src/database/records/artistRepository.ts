import type { ArtistId, IsoDateTime } from '../../domain/records';
import { getNameKey, normalizeLine } from '../../domain/text';
import { buildValueList } from '../bulkStatements';
import type { ArtistRow, Database } from '../schema';
import { getInitialSyncColumns } from '../syncColumns';

export function getArtistColumns(name: string): Pick<ArtistRow, 'name' | 'nameKey'> {
  return { name: normalizeLine(name), nameKey: getNameKey(name) };
}

export function createArtistRow(artistId: ArtistId, name: string, now: IsoDateTime): ArtistRow {
  return { id: artistId, ...getArtistColumns(name), ...getInitialSyncColumns(now) };
}

export function getArtistRow(database: Database, artistId: ArtistId): Promise<ArtistRow> {
  return database
    .selectFrom('artists')
    .selectAll()
    .where('id', '=', artistId)
    .executeTakeFirstOrThrow(() => new Error(`No artist row for artistId=${artistId}`));
}

/** Includes deleted rows. */
export function listArtistRows(database: Database, artistIds: readonly ArtistId[]): Promise<ArtistRow[]> {
  return database.selectFrom('artists').selectAll().where('id', 'in', buildValueList(artistIds)).execute();
}

export function listLiveArtistsByName(database: Database, names: readonly string[]): Promise<ArtistRow[]> {
  return database
    .selectFrom('artists')
    .selectAll()
    .where('nameKey', 'in', buildValueList(names.map(getNameKey)))
    .where('deleted', '=', 0)
    .execute();
}
