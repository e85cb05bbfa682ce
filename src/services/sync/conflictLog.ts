import type { ConflictGroup } from '../../domain/sync/groupConflicts';
import { compareStages, hasSameBody, isPrinted } from '../../domain/sync/mergeRecord';
import {
  formatRecordKey,
  listParentKeys,
  type RecordVersion,
  type SyncConflict,
} from '../../domain/sync/records';
import { UserFacingError } from '../userFacingError';
import type { Replica } from '../workspace/openReplica';
import type { Transaction } from '../workspace/transaction';
import { findVersions, putVersionBody } from './recordVersions';

type VersionsByKey = Map<string, RecordVersion>;

function restoreEdit(transaction: Transaction, entry: SyncConflict, versions: VersionsByKey): void {
  const { discarded } = entry;
  const current = versions.get(formatRecordKey(discarded));
  if (current && isPrinted(current)) throw new UserFacingError('sync.conflicts.errors.printed');
  if (current && compareStages(discarded, current) < 0) {
    throw new UserFacingError('sync.conflicts.errors.earlierStage');
  }
  if (discarded.state === 'live') putVersionBody(transaction, discarded);
  else transaction.deleteRecord(discarded.kind, discarded.id);
  transaction.deleteRecord('syncConflict', entry.id);
}

/** Undeletes each record. Any further edit of a record stays in the log as a concurrent edit. */
function restoreParent(transaction: Transaction, entries: SyncConflict[], versions: VersionsByKey) {
  const isEdit = (entry: SyncConflict) => entry.cause === 'editInDeletedParent';
  const newestEditsFirst = [...entries].sort(
    (first, second) =>
      Number(isEdit(second)) - Number(isEdit(first)) ||
      second.discarded.updatedAt - first.discarded.updatedAt,
  );
  for (const entry of newestEditsFirst) {
    const { discarded } = entry;
    const current = versions.get(formatRecordKey(discarded));
    if (current?.state !== 'live') {
      putVersionBody(transaction, discarded);
      versions.set(formatRecordKey(discarded), { ...discarded, state: 'live' });
    } else if (isEdit(entry) && !hasSameBody(current, discarded)) {
      transaction.putRecord('syncConflict', { ...entry, cause: 'concurrentEdit' });
      continue;
    }
    transaction.deleteRecord('syncConflict', entry.id);
  }
}

/** Makes the discarded side of `group` current, whatever the plan's limits. */
export function restoreConflict(replica: Replica, group: ConflictGroup): Promise<void> {
  return replica.runWrite(async transaction => {
    const records = group.entries.map(entry => entry.discarded);
    const parentKeys = records.flatMap(listParentKeys);
    const versions = await findVersions(replica, [...records, ...parentKeys]);

    if (group.deletedParent) restoreParent(transaction, group.entries, versions);
    else restoreEdit(transaction, group.entries[0], versions);

    if (parentKeys.some(key => versions.get(formatRecordKey(key))?.state !== 'live')) {
      throw new UserFacingError('sync.conflicts.errors.parentDeleted');
    }
  });
}

/** Keeps what is current, and deletes the discarded side of each of `groups` for good. */
export function dismissConflicts(replica: Replica, groups: ConflictGroup[]): Promise<void> {
  return replica.runWrite(transaction => {
    const entries = groups.flatMap(group => group.entries);
    for (const { id } of entries) transaction.deleteRecord('syncConflict', id);
  });
}
