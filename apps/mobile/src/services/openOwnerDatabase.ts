import { bindToInstallation } from '../database/metadataRepository';
import { openDatabase } from '../database/openDatabase';
import type { OwnerId } from '../domain/records';
import { getDatabaseFileName } from '../domain/storagePaths';
import type { OwnerDatabase, ServiceContext } from './serviceContext';

type OpenContext = Pick<ServiceContext, 'openSqlConnection' | 'secureStorage' | 'generateId'>;

const INSTALLATION_ID_KEY = 'installationId';

async function getOrCreateInstallationId({ secureStorage, generateId }: OpenContext): Promise<string> {
  const storedId = await secureStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) return storedId;

  const installationId = generateId();
  await secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

export async function openOwnerDatabase(
  context: OpenContext,
  ownerId: OwnerId | null,
): Promise<OwnerDatabase> {
  const installationId = await getOrCreateInstallationId(context);
  const database = await openDatabase(await context.openSqlConnection(getDatabaseFileName(ownerId)));
  await bindToInstallation(database, installationId);
  return { ownerId, database };
}
