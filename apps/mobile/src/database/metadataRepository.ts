import type { Database } from './schema';

/** Tables whose ids address the photo library or the calendar of one installation. */
export const DEVICE_TABLE_NAMES = ['photoMatches', 'assetLocations', 'calendarEntries'] as const;

export async function getMetadataValue(database: Database, key: string): Promise<string | null> {
  const row = await database.selectFrom('metadata').select('value').where('key', '=', key).executeTakeFirst();
  return row?.value ?? null;
}

export async function setMetadataValue(database: Database, key: string, value: string): Promise<void> {
  await database.insertInto('metadata').orReplace().values({ key, value }).execute();
}

/** Clears the device-only tables if another installation wrote them, as after a restore from a backup. */
export function bindToInstallation(database: Database, installationId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if ((await getMetadataValue(transaction, 'installationId')) === installationId) return;
    for (const tableName of DEVICE_TABLE_NAMES) await transaction.deleteFrom(tableName).execute();
    await setMetadataValue(transaction, 'installationId', installationId);
  });
}
