import { isRefusedWith } from '../../contract/errors';
import { syncRefusals } from '../../contract/sync';
import { buildLocalStateStatements } from '../workspace/localState';
import { PURGE_STATEMENTS } from '../workspace/transaction';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { reconcileDeletions } from './reconcileDeletions';
import type { SyncConnection } from './syncConnection';

const MAX_ATTEMPTS = 5;

/**
 * Pulls, merges and pushes. The server accepts a push only on top of its latest revision, so each
 * conflict is resolved by a device that has seen both sides of it.
 */
export async function syncRecords(connection: SyncConnection, attemptNumber = 1): Promise<void> {
  const { replica } = connection;
  await pullRecords(connection);
  await reconcileDeletions(replica);
  try {
    await pushRecords(connection);
  } catch (error) {
    const isStale = isRefusedWith(error, syncRefusals.staleRevision);
    if (!isStale || attemptNumber === MAX_ATTEMPTS) throw error;
    return syncRecords(connection, attemptNumber + 1);
  }
  await replica.executeBatch([
    ...PURGE_STATEMENTS,
    ...buildLocalStateStatements({ lastSyncedAt: replica.clock.now() }),
  ]);
}
