import type { RecordVersion } from '../../domain/sync/records';
import type { Unstamped } from '../../domain/workspace/record';
import type { RecordKind, RecordsByKind } from '../../domain/workspace/recordKinds';
import type { FileContent } from '../../platform/types/files';
import type { SqlStatement } from '../../platform/types/storage';
import { buildPutContentStatement } from './fileContents';
import type { RecordFilter } from './recordReader';

/** Collects writes, which take effect together on commit. Reads do not see them before that. */
export interface Transaction {
  putRecord<Kind extends RecordKind>(kind: Kind, record: Unstamped<RecordsByKind[Kind]>): void;
  /** Deleting a `file` record also deletes its content. */
  deleteRecord(kind: RecordKind, id: string): void;
  /** Deletes the course and every record and file that has its `courseId`. */
  deleteCourse(courseId: string): void;
  /** Deletes the exam and every record and file that has its `examId`. */
  deleteExam(examId: string): void;
  putFile(file: FileContent & RecordFilter & { id: string }): void;
  /** Counts newly scanned sheets against the monthly limit. Rescans are not counted. */
  countScannedSheets(sheetCount: number): void;
}

export interface PendingChanges {
  statements: SqlStatement[];
  putIdsByKind: Map<RecordKind, Set<string>>;
  changedKinds: Set<RecordKind>;
  hasDeletion: boolean;
  /** True after a cascading delete, which can change records of any kind. */
  hasCascade: boolean;
  scannedSheetCount: number;
}

/** Stamps an edit at time ?1 by replica ?2, and queues it for sync. */
const STAMP_EDIT_SQL = `
  updated_at = max(?1, updated_at + 1),
  version = json_patch(version, json_object(?2, coalesce(version ->> ('$."' || ?2 || '"'), 0) + 1)),
  is_queued = 1`;

const PUT_RECORD_SQL = `
  INSERT INTO records (updated_at, version, kind, id, course_id, exam_id, body)
  VALUES (?1, json_object(?2, 1), ?3, ?4, ?5, ?6, ?7)
  ON CONFLICT (kind, id) DO UPDATE
  SET ${STAMP_EDIT_SQL}, state = 'live', course_id = ?5, exam_id = ?6, body = ?7`;

const CAN_PURGE_SQL = `(
  NOT EXISTS (SELECT 1 FROM local_state WHERE name = 'syncLink')
  OR NOT EXISTS (SELECT 1 FROM records WHERE is_queued)
)`;

/**
 * Erases the content of deleted records. With sync on it waits until the queue is empty, because
 * the conflict log needs that content if another device has worked on it meanwhile.
 */
export const PURGE_STATEMENTS: SqlStatement[] = [
  `UPDATE records SET body = NULL WHERE state <> 'live' AND body IS NOT NULL`,
  `DELETE FROM file_contents
   WHERE id IN (SELECT id FROM file_contents EXCEPT SELECT id FROM retained_files)`,
  'DELETE FROM downloaded_chunks WHERE file_id NOT IN (SELECT id FROM retained_files)',
].map(sql => ({ sql: `${sql} AND ${CAN_PURGE_SQL}` }));

/** A course and an exam belong to their own scope, so that a cascading delete includes them. */
function getRecordScope(kind: RecordKind, record: RecordFilter & { id: string }) {
  return {
    courseId: kind === 'course' ? record.id : (record.courseId ?? null),
    examId: kind === 'exam' ? record.id : (record.examId ?? null),
  };
}

export function createTransaction(now: number, replicaId: string) {
  const changes: PendingChanges = {
    statements: [],
    putIdsByKind: new Map(),
    changedKinds: new Set(),
    hasDeletion: false,
    hasCascade: false,
    scannedSheetCount: 0,
  };

  function deleteWhere(state: RecordVersion['state'], condition: string, parameters: string[]) {
    changes.statements.push({
      // The unary plus keeps SQLite from preferring records_by_scope to the primary key.
      sql: `UPDATE records SET ${STAMP_EDIT_SQL}, state = ?3 WHERE ${condition} AND +state = 'live'`,
      parameters: [now, replicaId, state, ...parameters],
    });
    changes.hasDeletion = true;
  }

  const transaction: Transaction = {
    putRecord(kind, record) {
      const { courseId, examId } = getRecordScope(kind, record);
      const body = JSON.stringify({ ...record, updatedAt: undefined });
      const parameters = [now, replicaId, kind, record.id, courseId, examId, body];
      changes.statements.push({ sql: PUT_RECORD_SQL, parameters });
      const putIds = changes.putIdsByKind.get(kind) ?? new Set();
      changes.putIdsByKind.set(kind, putIds.add(record.id));
      changes.changedKinds.add(kind);
    },
    deleteRecord(kind, id) {
      deleteWhere('deleted', 'kind = ?4 AND id = ?5', [kind, id]);
      changes.changedKinds.add(kind);
    },
    deleteCourse(courseId) {
      deleteWhere('cascadeDeleted', 'course_id = ?4', [courseId]);
      changes.hasCascade = true;
    },
    deleteExam(examId) {
      deleteWhere('cascadeDeleted', 'exam_id = ?4', [examId]);
      changes.hasCascade = true;
    },
    putFile({ id, courseId, examId, name, mimeType, bytes }) {
      const byteLength = bytes.length;
      transaction.putRecord('file', { id, courseId, examId, name, mimeType, byteLength });
      changes.statements.push(buildPutContentStatement(id, bytes));
    },
    countScannedSheets(sheetCount) {
      changes.scannedSheetCount += sheetCount;
    },
  };

  return { transaction, changes };
}
