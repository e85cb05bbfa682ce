import { groupConflicts } from '../../domain/sync/groupConflicts';
import { formatRecordKey } from '../../domain/sync/records';
import type { WorkspaceRecord } from '../../domain/workspace/record';
import type { RecordKind, RecordsByKind } from '../../domain/workspace/recordKinds';
import type { RecordReader } from '../workspace/recordReader';

/** The kinds that give names to the ids in a conflict's two versions. */
const REFERENCED_KINDS: RecordKind[] = [
  'course',
  'exam',
  'examGeneration',
  'learningOutcome',
  'programOutcome',
  'student',
  'liveActivity',
];

export const CONFLICT_LOG_KINDS: RecordKind[] = ['syncConflict', ...REFERENCED_KINDS];

export type RecordLookup = <Kind extends RecordKind>(
  kind: Kind,
  id: string | null | undefined,
) => RecordsByKind[Kind] | undefined;

export type LoggedConflict = Awaited<ReturnType<typeof loadConflictLog>>[number];

export async function listConflictGroups(workspace: RecordReader) {
  return groupConflicts(await workspace.listRecords('syncConflict'));
}

export async function loadConflictLog(workspace: RecordReader) {
  const groups = await listConflictGroups(workspace);
  if (groups.length === 0) return [];

  // A deleted course's records are only in the log. A live record replaces its logged version.
  const recordsByKey = new Map<string, WorkspaceRecord>();
  for (const { discarded } of groups.flatMap(group => group.entries)) {
    if (discarded.body) recordsByKey.set(formatRecordKey(discarded), JSON.parse(discarded.body));
  }
  for (const kind of REFERENCED_KINDS) {
    for (const record of await workspace.listRecords(kind)) {
      recordsByKey.set(formatRecordKey({ kind, id: record.id }), record);
    }
  }
  const findRecord = ((kind, id) =>
    recordsByKey.get(formatRecordKey({ kind, id: id ?? '' }))) as RecordLookup;

  return Promise.all(
    groups.map(async group => {
      const { kind, id } = group.deletedParent ?? group.entries[0].discarded;
      return { group, findRecord, current: await workspace.getRecord(kind, id) };
    }),
  );
}
