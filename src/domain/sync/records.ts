import type { WorkspaceRecord } from '../workspace/record';
import type { RecordKind } from '../workspace/recordKinds';
import type { VersionVector } from './versionVector';

export interface RecordKey {
  kind: RecordKind;
  id: string;
}

/** One version of a record, as the database, a sync blob and a backup hold it. */
export interface RecordVersion extends RecordKey {
  courseId: string | null;
  examId: string | null;
  updatedAt: number;
  version: VersionVector;
  /** `cascadeDeleted` marks a deleted course or exam, and each record that was deleted with it. */
  state: 'live' | 'deleted' | 'cascadeDeleted';
  /** JSON. A tombstone keeps its last body on the device until the deletion has been synced. */
  body: string | null;
}

type ConflictCause =
  /** Another version of the same record won. */
  | 'concurrentEdit'
  /** The record was edited while its course or exam was deleted on another device. */
  | 'editInDeletedParent'
  /** The record was not edited, and is kept so that its course or exam can be restored whole. */
  | 'deletedWithParent';

/** An entry of the conflict log. It syncs like any record, so every device shows the same log. */
export interface SyncConflict extends WorkspaceRecord {
  cause: ConflictCause;
  discarded: RecordVersion;
}

export interface SyncRecords {
  syncConflict: SyncConflict;
}

export function formatRecordKey({ kind, id }: RecordKey): string {
  return `${kind}:${id}`;
}

/** The id is derived, so that two devices that resolve one conflict write one entry. */
export function buildConflict(discarded: RecordVersion, cause: ConflictCause) {
  return { id: `${formatRecordKey(discarded)}:${discarded.version}`, cause, discarded };
}

export function isParentKind(kind: RecordKind): boolean {
  return kind === 'course' || kind === 'exam';
}

export function listParentKeys({ courseId, examId }: RecordVersion): RecordKey[] {
  const keys: RecordKey[] = [];
  if (courseId !== null) keys.push({ kind: 'course', id: courseId });
  if (examId !== null) keys.push({ kind: 'exam', id: examId });
  return keys;
}

/** The content of a deleted record never leaves the device. */
export function omitDeletedBody(record: RecordVersion): RecordVersion {
  return record.state === 'live' ? record : { ...record, body: null };
}
