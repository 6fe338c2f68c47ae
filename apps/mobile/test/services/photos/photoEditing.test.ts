import { listEventPhotos } from '../../../src/services/photos/listPhotos';
import { addManualPhotos, removePhotos } from '../../../src/services/photos/photoEditing';
import { injectInsertFault } from '../../support/databaseFaults';
import { createPhotoContext } from './photoTestContext';

let context;
beforeEach(async () => {
  context = await createPhotoContext();
});

const listPhotoRows = () => context.database.selectFrom('photos').selectAll().execute();
const listFilePaths = () => [...context.photoFileStore.bytesByPath.keys()];

test('the compressed image is stored by relative path and awaits its upload', async () => {
  await context.photoFileStore.writeFile('compressed', Uint8Array.of(9));
  context.photoPicker.compressImage = async () => 'compressed';

  await addManualPhotos(context, 'event', ['pick']);

  const [row] = await listPhotoRows();
  expect(row).toMatchObject({ filePath: `photos/signed-out/${row.id}.jpg`, uploadState: 'pending' });
  expect(context.photoFileStore.bytesByPath.get(row.filePath)).toEqual(Uint8Array.of(9));
});

test('unreadable picks are counted and do not lose the others', async () => {
  const result = await addManualPhotos(context, 'event', ['pick', null, 'missing', 'pick']);

  expect(result).toEqual({ failedCount: 2 });
  expect(await listPhotoRows()).toHaveLength(2);
});

test('a failed database write leaves no file', async () => {
  await injectInsertFault(context.database, 'photos');

  expect(await addManualPhotos(context, 'event', ['pick'])).toEqual({ failedCount: 1 });
  expect(listFilePaths()).toEqual(['pick']);
});

test("removing a manual photo deletes the app's copy and keeps a row for sync", async () => {
  await addManualPhotos(context, 'event', ['pick']);

  await removePhotos(context, 'event', await listEventPhotos(context, 'event'));

  expect(listFilePaths()).toEqual(['pick']);
  expect(await listPhotoRows()).toMatchObject([{ deleted: 1, filePath: null }]);
});

test('a failed removal keeps the file', async () => {
  await addManualPhotos(context, 'event', ['pick']);
  await injectInsertFault(context.database, 'photos');

  await expect(removePhotos(context, 'event', await listEventPhotos(context, 'event'))).rejects.toThrow(
    'disk full',
  );
  expect(listFilePaths()).toHaveLength(2);
});
