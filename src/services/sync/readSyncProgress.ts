import type { SyncProgress } from '../../store/syncStore';
import type { Replica } from '../workspace/openReplica';

type Counts = Pick<SyncProgress, 'queuedRecordCount' | 'pendingDownloadCount'>;

export async function readSyncProgress(replica: Replica): Promise<SyncProgress> {
  const [counts] = await replica.queryRows<Counts>(
    `SELECT (SELECT count(*) FROM records WHERE is_queued) AS queuedRecordCount,
            (SELECT count(*) FROM records WHERE kind = 'file' AND state = 'live'
               AND id NOT IN (SELECT id FROM file_contents)) AS pendingDownloadCount`,
  );
  return {
    ...counts,
    isEnabled: (await replica.readState('syncLink')) !== null,
    isRemovedFromServer: (await replica.readState('isRemovedFromServer')) ?? false,
    lastSyncedAt: await replica.readState('lastSyncedAt'),
    pendingUploadCount: (await replica.readState('pendingUploadCount')) ?? 0,
    unreadableRecordCount: (await replica.readState('unreadableBlobIds'))?.length ?? 0,
  };
}
