import type { LiveActivity } from '../live/records';
import type { RecordKind } from '../workspace/recordKinds';
import { buildConflict, isParentKind, type RecordVersion } from './records';
import { includesVersion, mergeVersions } from './versionVector';

/** Kinds that the user does not author, so that a discarded version is of no interest. */
const UNLOGGED_KINDS: readonly RecordKind[] = ['file', 'scanUsage', 'syncConflict'];
/** Two devices that do the same thing write different values for these. */
const INCIDENTAL_FIELDS = ['addedAt', 'createdAt', 'exportedAt'];
const ACTIVITY_STAGES: LiveActivity['state'][] = ['draft', 'running', 'ended'];

export interface MergeOutcome {
  record: RecordVersion;
  conflict?: ReturnType<typeof buildConflict>;
}

export type MergeFunction = (
  local: RecordVersion,
  incoming: RecordVersion,
  replicaId: string,
  /** True when the record's course or exam is deleted on this device. */
  isParentDeleted?: boolean,
) => MergeOutcome;

const isLive = (record: RecordVersion) => record.state === 'live';

/** Returns true when sheets on paper may depend on this version. */
export function isPrinted(record: RecordVersion): boolean {
  if (!isLive(record) || record.body === null) return false;
  if (record.kind === 'examGeneration') return JSON.parse(record.body).exportedAt !== null;
  return record.kind === 'sheetLayout';
}

function normalizeBody(body: string | null): string {
  return JSON.stringify(JSON.parse(body ?? 'null'), (field, value) => {
    if (INCIDENTAL_FIELDS.includes(field)) return undefined;
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
  });
}

export function hasSameBody(first: RecordVersion, second: RecordVersion): boolean {
  return normalizeBody(first.body) === normalizeBody(second.body);
}

/** Of two concurrent versions the higher precedence wins, whichever is newer. */
function getPrecedence(record: RecordVersion): number {
  // An edit outranks its own tombstone for now; `reconcileDeletions` then logs it with its parent.
  if (record.state === 'cascadeDeleted') return isParentKind(record.kind) ? 1 : -1;
  return isPrinted(record) || (record.kind === 'file' && isLive(record)) ? 1 : 0;
}

/** How far a live activity or an attendance session has run. It is 0 for any other record. */
function getStage({ kind, body }: RecordVersion): number {
  if (body === null) return 0;
  if (kind === 'liveActivity') return ACTIVITY_STAGES.indexOf(JSON.parse(body).state);
  return kind === 'attendanceSession' ? Number(JSON.parse(body).endedAt !== null) : 0;
}

/** An earlier stage lacks the students' marks, or the questions that they answered. */
export function compareStages(first: RecordVersion, second: RecordVersion): number {
  return isLive(first) && isLive(second) ? getStage(first) - getStage(second) : 0;
}

function compareCandidates(first: RecordVersion, second: RecordVersion): number {
  return (
    getPrecedence(first) - getPrecedence(second) ||
    compareStages(first, second) ||
    first.updatedAt - second.updatedAt ||
    ((first.body ?? '') < (second.body ?? '') ? -1 : 1)
  );
}

function isWorthLogging(loser: RecordVersion, winner: RecordVersion): boolean {
  if (UNLOGGED_KINDS.includes(loser.kind)) return false;
  if (isLive(loser)) return !isLive(winner) || !hasSameBody(loser, winner);
  return isLive(winner) && getPrecedence(winner) === getPrecedence(loser);
}

/** Returns `winner` as a new version that builds on both. */
function supersede(winner: RecordVersion, loser: RecordVersion, replicaId: string): RecordVersion {
  return {
    ...winner,
    body: winner.body ?? loser.body,
    updatedAt: Math.max(winner.updatedAt, loser.updatedAt) + 1,
    version: mergeVersions(winner.version, loser.version, replicaId),
  };
}

/** Merges a version from another device. Only versions that are concurrent can conflict. */
export const mergeSyncedRecord: MergeFunction = (local, incoming, replicaId) => {
  if (includesVersion(incoming.version, local.version)) {
    return { record: { ...incoming, body: incoming.body ?? local.body } };
  }
  if (includesVersion(local.version, incoming.version)) {
    return { record: { ...local, body: local.body ?? incoming.body } };
  }
  const [loser, winner] = [local, incoming].sort(compareCandidates);
  const record = supersede(winner, loser, replicaId);
  if (!isWorthLogging(loser, winner)) return { record };
  const cause = winner.state === 'cascadeDeleted' ? 'editInDeletedParent' : 'concurrentEdit';
  return { record, conflict: buildConflict(loser, cause) };
};

/**
 * Merges a version from a backup. A course or exam that was deleted since comes back whole. A record
 * that was deleted by itself goes to the log: it may be a result that was moved to another student.
 */
export const mergeBackedUpRecord: MergeFunction = (local, incoming, replicaId, isParentDeleted) => {
  if (isLive(local) || !isLive(incoming) || includesVersion(incoming.version, local.version)) {
    return mergeSyncedRecord(local, incoming, replicaId);
  }
  if (local.state === 'cascadeDeleted' || isParentDeleted || isPrinted(incoming)) {
    return { record: supersede(incoming, local, replicaId) };
  }
  const record = { ...local, body: incoming.body };
  if (UNLOGGED_KINDS.includes(local.kind) || local.kind === 'examGeneration') return { record };
  return { record, conflict: buildConflict(incoming, 'concurrentEdit') };
};
