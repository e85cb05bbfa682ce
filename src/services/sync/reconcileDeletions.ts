import { buildConflict, formatRecordKey, type RecordKey } from '../../domain/sync/records';
import type { Replica } from '../workspace/openReplica';
import type { Transaction } from '../workspace/transaction';
import { putVersionBody, selectVersions } from './recordVersions';

const SCOPES = [
  { kind: 'course', column: 'course_id', field: 'courseId', deleteMethod: 'deleteCourse' },
  { kind: 'exam', column: 'exam_id', field: 'examId', deleteMethod: 'deleteExam' },
] as const;

type Scope = (typeof SCOPES)[number];

const CASCADE_ENTRIES_SQL = `
  FROM records WHERE kind = 'syncConflict' AND state = 'live'
    AND body ->> '$.cause' <> 'concurrentEdit'`;

/** Lists the deleted courses or exams in which some device has worked concurrently. */
function listContestedParents(replica: Replica, { kind, column, field }: Scope) {
  return replica.queryRows<{ id: string }>(
    `SELECT id FROM records WHERE kind = ? AND state = 'cascadeDeleted' AND (
       id IN (SELECT ${column} FROM records WHERE state = 'live')
       OR body IS NOT NULL AND id IN (SELECT body ->> '$.discarded.${field}' ${CASCADE_ENTRIES_SQL})
     )`,
    [kind],
  );
}

/** Moves the edits under a deleted parent to the log, with the records that they depend on. */
async function logContestedParent(
  replica: Replica,
  transaction: Transaction,
  { column, field, deleteMethod }: Scope,
  parentId: string,
): Promise<void> {
  const logged = await replica.queryRows<RecordKey>(
    `SELECT body ->> '$.discarded.kind' AS kind, body ->> '$.discarded.id' AS id
     ${CASCADE_ENTRIES_SQL} AND body ->> '$.discarded.${field}' = ?`,
    [parentId],
  );
  const loggedKeys = new Set(logged.map(formatRecordKey));
  const records = await selectVersions(replica, `WHERE ${column} = ? AND body IS NOT NULL`, [
    parentId,
  ]);
  for (const record of records) {
    if (record.state === 'live') {
      transaction.putRecord('syncConflict', buildConflict(record, 'editInDeletedParent'));
    } else if (record.state === 'cascadeDeleted' && !loggedKeys.has(formatRecordKey(record))) {
      transaction.putRecord('syncConflict', buildConflict(record, 'deletedWithParent'));
    }
  }
  if (records.some(record => record.state === 'live')) transaction[deleteMethod](parentId);
}

/** Undeletes each replaced scan or generation that either version of a conflict refers to. */
async function undeleteDependencies(replica: Replica, transaction: Transaction): Promise<void> {
  const dependencies = await selectVersions(
    replica,
    `AS dependency INDEXED BY unpurged_tombstones
     WHERE kind IN ('file', 'examGeneration')
       AND state <> 'live' AND state <> 'cascadeDeleted' AND body IS NOT NULL
       AND EXISTS (
         SELECT 1 FROM records AS entry CROSS JOIN records AS winner
           ON winner.kind = entry.body ->> '$.discarded.kind'
           AND winner.id = entry.body ->> '$.discarded.id'
         WHERE entry.kind = 'syncConflict' AND entry.state = 'live' AND entry.is_queued
           AND instr(entry.body || coalesce(winner.body, ''), dependency.id)
       )`,
  );
  for (const dependency of dependencies) putVersionBody(transaction, dependency);
}

/** Reconciles deletions with concurrent edits of other records. Call it after a complete merge. */
export async function reconcileDeletions(replica: Replica): Promise<void> {
  await replica.runWrite(transaction => undeleteDependencies(replica, transaction));
  for (const scope of SCOPES) {
    await replica.runWrite(async transaction => {
      for (const { id } of await listContestedParents(replica, scope)) {
        await logContestedParent(replica, transaction, scope, id);
      }
    });
  }
}
