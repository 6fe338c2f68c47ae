import { getMetadataValue, setMetadataValue } from '../metadataRepository';
import type { Database } from '../schema';

const IS_ACCOUNT_DELETED_KEY = 'isAccountDeleted';

export async function getIsAccountDeleted(database: Database): Promise<boolean> {
  return (await getMetadataValue(database, IS_ACCOUNT_DELETED_KEY)) === 'true';
}

export function setIsAccountDeleted(database: Database, isAccountDeleted: boolean): Promise<void> {
  return setMetadataValue(database, IS_ACCOUNT_DELETED_KEY, String(isAccountDeleted));
}
