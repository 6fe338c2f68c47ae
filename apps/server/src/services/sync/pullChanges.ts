import { createEmptyChanges, type PullRequest, type PullResponse } from '@concert-history/protocol/sync';
import { findHeadCursor } from '../../database/sync/commitRepository';
import { readPage } from '../../database/sync/pullRepository';
import { createAccountDeletedError } from '../requestError';
import type { ServiceContext } from '../serviceContext';

export async function pullChanges(
  { database }: ServiceContext,
  ownerId: string,
  request: PullRequest,
): Promise<PullResponse> {
  const { cursor } = request;

  // Most pulls find nothing new, which the account row alone shows.
  const headCursor = await findHeadCursor(database, ownerId);
  if (headCursor?.revision === cursor.revision && headCursor.commitId === cursor.commitId) {
    return { status: 'ok', changes: createEmptyChanges(), cursor, headRevision: cursor.revision };
  }

  const page = await readPage(database, ownerId, request);
  if (!page) throw createAccountDeletedError();

  const { headRevision, headCommitId, commitRevision, lastRevision, ...changes } = page;
  const maxValidRevision = cursor.commitId === null ? 0 : commitRevision;
  if (maxValidRevision === null || cursor.revision > maxValidRevision) return { status: 'reset' };

  const nextCursor = { revision: lastRevision ?? headRevision, commitId: headCommitId };
  return { status: 'ok', changes, cursor: nextCursor, headRevision };
}
