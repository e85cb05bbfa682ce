import { isRefusedWith } from '../../contract/errors';
import { type SyncBlob, type SyncCursor, syncEndpoints, syncRefusals } from '../../contract/sync';
import type { RecordKey } from '../../domain/sync/records';
import { UserFacingError } from '../userFacingError';
import { buildLocalStateStatements, type LocalStateUpdate } from '../workspace/localState';
import type { Replica } from '../workspace/openReplica';
import { SYNC_FORMAT_VERSION } from './keys';
import { mergeIncoming } from './recordVersions';
import type { SyncConnection } from './syncConnection';

/** Queues every record and rewinds the cursor. The next pull dequeues what the server has. */
export function resetSyncProgress(replica: Replica, update: LocalStateUpdate = {}): Promise<void> {
  return replica.executeBatch([
    { sql: 'UPDATE records SET is_queued = 1 WHERE NOT is_queued' },
    ...buildLocalStateStatements({ syncCursor: null, unreadableBlobIds: null, ...update }),
  ]);
}

/** Queues this device's copies of damaged blobs, and returns the ids of which it has none. */
async function queueReplacements({ replica, codec }: SyncConnection, damagedIds: string[]) {
  if (damagedIds.length === 0) return [];
  const remainingIds = new Set(damagedIds);
  for (const key of await replica.queryRows<RecordKey>('SELECT kind, id FROM records')) {
    if (!remainingIds.delete(await codec.hashRecordKey(key))) continue;
    const sql = 'UPDATE records SET is_queued = 1 WHERE kind = ? AND id = ?';
    await replica.executeBatch([{ sql, parameters: [key.kind, key.id] }]);
  }
  return [...remainingIds];
}

async function mergePage(connection: SyncConnection, blobs: SyncBlob[], update: LocalStateUpdate) {
  const { replica, codec } = connection;
  const decrypted = await Promise.all(blobs.map(codec.decryptRecord));
  const records = decrypted.filter(record => record !== null);

  const pageIds = blobs.map(blob => blob.id);
  const damagedIds = pageIds.filter((_, index) => decrypted[index] === null);
  const earlierIds = (await replica.readState('unreadableBlobIds')) ?? [];
  const unreadableBlobIds = [
    ...earlierIds.filter(id => !pageIds.includes(id)),
    ...(await queueReplacements(connection, damagedIds)),
  ];

  await replica.runWrite(async (transaction, changes) => {
    await mergeIncoming(replica, { records, source: 'server', transaction, changes });
    changes.statements.push(...buildLocalStateStatements({ ...update, unreadableBlobIds }));
  });
  connection.onProgress();
}

async function fetchPage(connection: SyncConnection, cursor: SyncCursor | null) {
  const { replica, workspaceId, callEndpoint } = connection;
  try {
    return await callEndpoint(syncEndpoints.pullBlobs, { workspaceId, cursor });
  } catch (error) {
    if (!isRefusedWith(error, syncRefusals.unknownEpoch)) throw error;
    await resetSyncProgress(replica);
    return callEndpoint(syncEndpoints.pullBlobs, { workspaceId, cursor: null });
  }
}

/** Merges everything that the server has received since the stored cursor. */
export async function pullRecords(connection: SyncConnection): Promise<void> {
  let syncCursor = await connection.replica.readState('syncCursor');
  let hasNewerFormat = false;
  let hasMore = true;
  while (hasMore) {
    const page = await fetchPage(connection, syncCursor);
    const blobs = page.blobs.filter(blob => blob.formatVersion <= SYNC_FORMAT_VERSION);
    hasNewerFormat ||= blobs.length < page.blobs.length;
    hasMore = page.hasMore;
    syncCursor = page.cursor;
    // The stored cursor stays before a newer blob: no push can replace it, and an update reads it.
    if (blobs.length > 0) await mergePage(connection, blobs, hasNewerFormat ? {} : { syncCursor });
  }
  if (hasNewerFormat) throw new UserFacingError('sync.errors.newerFormat');
}
