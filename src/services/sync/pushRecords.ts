import { isRefusedWith } from '../../contract/errors';
import { syncEndpoints, syncRefusals } from '../../contract/sync';
import { MAX_PAGE_RECORDS, MAX_RECORD_BYTES, TARGET_PAGE_BYTES } from '../../domain/sync/limits';
import type { RecordVersion } from '../../domain/sync/records';
import { buildLocalStateStatements } from '../workspace/localState';
import type { Replica } from '../workspace/openReplica';
import { selectVersions } from './recordVersions';
import type { SyncConnection } from './syncConnection';

const QUEUE_CONDITIONS = { all: 'is_queued', deletions: `is_queued AND state <> 'live'` };

type QueueFilter = keyof typeof QUEUE_CONDITIONS;

/** A record that was edited again during the push has another version, and stays queued. */
const DEQUEUE_SQL = 'UPDATE records SET is_queued = 0 WHERE kind = ? AND id = ? AND version = ?';

function readQueuedPage(replica: Replica, filter: QueueFilter): Promise<RecordVersion[]> {
  return selectVersions(
    replica,
    `WHERE rowid IN (
       WITH head AS (
         SELECT rowid AS row_id, push_rank, iif(state = 'live', octet_length(body), 0) AS byte_length
         FROM records WHERE ${QUEUE_CONDITIONS[filter]} AND byte_length <= ${MAX_RECORD_BYTES}
         ORDER BY push_rank, rowid LIMIT ${MAX_PAGE_RECORDS}
       ), offsets AS (
         SELECT row_id, sum(byte_length) OVER (ORDER BY push_rank, row_id) - byte_length AS start
         FROM head
       )
       SELECT row_id FROM offsets WHERE start < ${TARGET_PAGE_BYTES}
     )`,
  );
}

async function pushPage(connection: SyncConnection, records: RecordVersion[]): Promise<void> {
  const { replica, workspaceId, codec, callEndpoint } = connection;
  const blobs = await Promise.all(records.map(codec.encryptRecord));
  const { cursor } = await callEndpoint(syncEndpoints.pushBlobs, {
    workspaceId,
    cursor: await replica.readState('syncCursor'),
    blobs,
  });
  // A file counts as waiting until its content has followed its record.
  const pendingUploadCount =
    ((await replica.readState('pendingUploadCount')) ?? 0) + blobs.filter(blob => blob.file).length;
  await replica.executeBatch([
    ...records.map(({ kind, id, version }) => ({
      sql: DEQUEUE_SQL,
      parameters: [kind, id, version],
    })),
    ...buildLocalStateStatements({ syncCursor: cursor, pendingUploadCount }),
  ]);
  connection.onProgress();
}

async function pushQueue(connection: SyncConnection, filter: QueueFilter): Promise<void> {
  let records = await readQueuedPage(connection.replica, filter);
  while (records.length > 0) {
    await pushPage(connection, records);
    records = await readQueuedPage(connection.replica, filter);
  }
}

/** Uploads the queue in pages. Rejects with `staleRevision` when another device pushed first. */
export async function pushRecords(connection: SyncConnection): Promise<void> {
  try {
    await pushQueue(connection, 'all');
  } catch (error) {
    if (!isRefusedWith(error, syncRefusals.quotaExceeded)) throw error;
    // Deletions are last in the queue, and only they can make room.
    await pushQueue(connection, 'deletions');
    await pushQueue(connection, 'all');
  }
}
