import { indexBy } from '../../domain/common/collections';
import type { MergeFunction, MergeOutcome } from '../../domain/sync/mergeRecord';
import { mergeBackedUpRecord, mergeSyncedRecord } from '../../domain/sync/mergeRecord';
import {
  formatRecordKey,
  listParentKeys,
  type RecordKey,
  type RecordVersion,
} from '../../domain/sync/records';
import type { SqlValue } from '../../platform/types/storage';
import type { Replica } from '../workspace/openReplica';
import type { PendingChanges, Transaction } from '../workspace/transaction';

const MERGE_FUNCTIONS = {
  server: mergeSyncedRecord,
  backup: mergeBackedUpRecord,
} satisfies Record<string, MergeFunction>;

const REPLACE_RECORD_SQL = `
  INSERT OR REPLACE INTO records
    (kind, id, course_id, exam_id, updated_at, version, state, body, is_queued)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`;

/** `clauses` is the SQL that follows `FROM records`. */
export function selectVersions(replica: Replica, clauses: string, parameters?: SqlValue[]) {
  return replica.queryRows<RecordVersion>(
    `SELECT kind, id, course_id AS courseId, exam_id AS examId, updated_at AS updatedAt,
            version, state, body
     FROM records ${clauses}`,
    parameters,
  );
}

/** Returns this device's versions of `keys`, tombstones included, by `formatRecordKey`. */
export async function findVersions(replica: Replica, keys: readonly RecordKey[]) {
  const versions = await selectVersions(
    replica,
    `WHERE rowid IN (
       SELECT record.rowid FROM json_each(?) AS entry CROSS JOIN records AS record
       ON record.kind = entry.value ->> 0 AND record.id = entry.value ->> 1
     )`,
    [JSON.stringify(keys.map(({ kind, id }) => [kind, id]))],
  );
  return indexBy(versions, formatRecordKey);
}

/** Writes the content of `record` as a new edit by this device. */
export function putVersionBody(transaction: Transaction, { kind, body }: RecordVersion): void {
  if (body === null) throw new Error(`A version of kind ${kind} has no body to write`);
  transaction.putRecord(kind, JSON.parse(body));
}

interface MergeRequest {
  records: readonly RecordVersion[];
  source: keyof typeof MERGE_FUNCTIONS;
  transaction: Transaction;
  changes: PendingChanges;
}

/** Adds to `changes` the writes that merge `records`, and queues whatever the server lacks. */
export async function mergeIncoming(
  replica: Replica,
  { records, source, transaction, changes }: MergeRequest,
): Promise<void> {
  const localsByKey = await findVersions(replica, records);
  const isDeleted = (key: RecordKey) =>
    localsByKey.get(formatRecordKey(key))?.state === 'cascadeDeleted';
  const conflicts: NonNullable<MergeOutcome['conflict']>[] = [];

  for (const incoming of records) {
    const local = localsByKey.get(formatRecordKey(incoming));
    const { record, conflict }: MergeOutcome = local
      ? MERGE_FUNCTIONS[source](local, incoming, replica.id, listParentKeys(local).some(isDeleted))
      : { record: incoming };
    if (conflict) conflicts.push(conflict);

    const { kind, id, courseId, examId, updatedAt, version, state, body } = record;
    if (version !== local?.version) changes.changedKinds.add(kind);
    else if (source === 'backup' && body === local.body) continue;
    const isQueued = source === 'backup' || version !== incoming.version;
    changes.statements.push({
      sql: REPLACE_RECORD_SQL,
      parameters: [kind, id, courseId, examId, updatedAt, version, state, body, Number(isQueued)],
    });
  }
  // Last, because `records` can hold another device's entry for the same conflict.
  for (const conflict of conflicts) transaction.putRecord('syncConflict', conflict);
}
