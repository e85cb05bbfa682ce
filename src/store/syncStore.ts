import { createStore } from 'zustand/vanilla';

/** The part of the state that the workspace's database holds. */
export interface SyncProgress {
  isEnabled: boolean;
  isRemovedFromServer: boolean;
  lastSyncedAt: number | null;
  queuedRecordCount: number;
  pendingUploadCount: number;
  pendingDownloadCount: number;
  unreadableRecordCount: number;
}

interface SyncState extends SyncProgress {
  isRunning: boolean;
  /** Why the last round failed. Null after a round that succeeded. */
  error: unknown;
  unreadableFileCount: number;
}

export function createSyncStore(progress: SyncProgress) {
  return createStore<SyncState>(() => ({
    ...progress,
    isRunning: false,
    error: null,
    unreadableFileCount: 0,
  }));
}
