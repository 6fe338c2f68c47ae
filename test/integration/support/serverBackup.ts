const TABLE_NAMES = ['commits', 'artists', 'venues', 'events', 'photos', 'tombstones'];

/** Copies one account's synced rows and photo files. Returns a function that restores the copy. */
export async function backUpAccount({ dependencies: { database, fileStore } }, ownerId) {
  const account = await database
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', ownerId)
    .executeTakeFirst();
  const rowsByTableName = {};
  for (const tableName of TABLE_NAMES) {
    rowsByTableName[tableName] = await database
      .selectFrom(tableName)
      .selectAll()
      .where('owner_id', '=', ownerId)
      .execute();
  }
  const filePaths = rowsByTableName.photos.flatMap((photo) => photo.remote_url ?? []);
  const files = await Promise.all(
    filePaths.map(async (filePath) => [filePath, await fileStore.readFile(filePath)]),
  );

  return async function restoreBackup() {
    await database.updateTable('accounts').set(account).where('id', '=', ownerId).execute();
    for (const [tableName, rows] of Object.entries(rowsByTableName)) {
      await database.deleteFrom(tableName).where('owner_id', '=', ownerId).execute();
      if (rows.length > 0) await database.insertInto(tableName).values(rows).execute();
    }
    await fileStore.deletePath(`users/${ownerId}`);
    for (const [filePath, bytes] of files) await fileStore.writeFile(filePath, bytes);
  };
}
