import type { Unstamped } from '../../domain/workspace/record';
import type { RecordKind, RecordsByKind } from '../../domain/workspace/recordKinds';
import type { FileContent } from '../../platform/types/files';
import type { SqlStatement } from '../../platform/types/storage';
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
  /** True after a cascading delete, which can change records of any kind. */
  hasCascade: boolean;
  scannedSheetCount: number;
}

const PUT_RECORD_SQL = `
  INSERT INTO records (kind, id, course_id, exam_id, updated_at, body) VALUES (?, ?, ?, ?, ?, ?)
  ON CONFLICT (kind, id) DO UPDATE SET
    course_id = excluded.course_id,
    exam_id = excluded.exam_id,
    updated_at = max(excluded.updated_at, updated_at + 1),
    is_deleted = 0,
    body = excluded.body`;

const ENQUEUE_RECORD_SQL = 'INSERT OR IGNORE INTO sync_queue (kind, id) VALUES (?, ?)';

/** A course and an exam belong to their own scope, so that a cascading delete includes them. */
function getRecordScope(kind: RecordKind, record: RecordFilter & { id: string }) {
  return {
    courseId: kind === 'course' ? record.id : (record.courseId ?? null),
    examId: kind === 'exam' ? record.id : (record.examId ?? null),
  };
}

function buildDeleteStatements(condition: string, parameters: string[], now: number) {
  const liveCondition = `${condition} AND NOT is_deleted`;
  return [
    {
      sql: `INSERT OR IGNORE INTO sync_queue (kind, id)
            SELECT kind, id FROM records WHERE ${liveCondition}`,
      parameters,
    },
    {
      sql: `DELETE FROM file_contents
            WHERE id IN (SELECT id FROM records WHERE kind = 'file' AND ${liveCondition})`,
      parameters,
    },
    {
      sql: `UPDATE records SET is_deleted = 1, body = NULL, updated_at = max(?, updated_at + 1)
            WHERE ${liveCondition}`,
      parameters: [now, ...parameters],
    },
  ];
}

export function createTransaction(now: number) {
  const changes: PendingChanges = {
    statements: [],
    putIdsByKind: new Map(),
    changedKinds: new Set(),
    hasCascade: false,
    scannedSheetCount: 0,
  };

  const transaction: Transaction = {
    putRecord(kind, record) {
      const { courseId, examId } = getRecordScope(kind, record);
      const body = JSON.stringify({ ...record, updatedAt: undefined });
      changes.statements.push(
        { sql: PUT_RECORD_SQL, parameters: [kind, record.id, courseId, examId, now, body] },
        { sql: ENQUEUE_RECORD_SQL, parameters: [kind, record.id] },
      );
      const putIds = changes.putIdsByKind.get(kind) ?? new Set();
      changes.putIdsByKind.set(kind, putIds.add(record.id));
      changes.changedKinds.add(kind);
    },
    deleteRecord(kind, id) {
      changes.statements.push(...buildDeleteStatements('kind = ? AND id = ?', [kind, id], now));
      changes.changedKinds.add(kind);
    },
    deleteCourse(courseId) {
      changes.statements.push(...buildDeleteStatements('course_id = ?', [courseId], now));
      changes.hasCascade = true;
    },
    deleteExam(examId) {
      changes.statements.push(...buildDeleteStatements('exam_id = ?', [examId], now));
      changes.hasCascade = true;
    },
    putFile({ id, courseId, examId, name, mimeType, bytes }) {
      const byteLength = bytes.length;
      transaction.putRecord('file', { id, courseId, examId, name, mimeType, byteLength });
      changes.statements.push({
        sql: 'INSERT OR REPLACE INTO file_contents (id, bytes) VALUES (?, ?)',
        parameters: [id, bytes],
      });
    },
    countScannedSheets(sheetCount) {
      changes.scannedSheetCount += sheetCount;
    },
  };

  return { transaction, changes };
}
