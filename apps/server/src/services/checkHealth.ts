import { pingDatabase } from '../database/openDatabase';
import type { ServiceContext } from './serviceContext';

/** Rejects if PostgreSQL is unreachable. */
export async function checkHealth({ database }: ServiceContext): Promise<{ status: 'ok' }> {
  await pingDatabase(database);
  return { status: 'ok' };
}
