import {
  deleteAccountRows,
  removeAccountDeletion,
  type AccountDeletion,
} from '../../database/account/accountRepository';
import type { ServiceContext } from '../serviceContext';
import { requireAppleIdentity } from './appleSignIn';
import { decryptAppleToken } from './secrets';

/** Deletes the account's files and revokes its Apple token. It can be repeated. */
export async function finishAccountDeletion(
  context: ServiceContext,
  deletion: AccountDeletion,
): Promise<void> {
  await context.fileStore.deletePath(`users/${deletion.owner_id}`);
  if (deletion.encrypted_apple_token !== null) {
    const appleToken = await decryptAppleToken(context.secret, deletion.encrypted_apple_token);
    await requireAppleIdentity(context).revokeRefreshToken(appleToken);
  }
  await removeAccountDeletion(context.database, deletion.owner_id);
}

/** If the file store or Apple fails, the account is still deleted, and the purge finishes the rest. */
export async function deleteAccount(
  context: ServiceContext,
  ownerId: string,
  reportError: (error: unknown) => void,
): Promise<void> {
  const deletion = await deleteAccountRows(context.database, ownerId);
  if (deletion) await finishAccountDeletion(context, deletion).catch(reportError);
}
