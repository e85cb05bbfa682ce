import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { syncEndpoints } from '../../contract/sync';
import type { ConflictGroup } from '../../domain/sync/groupConflicts';
import { dismissConflicts, restoreConflict } from '../../services/sync/conflictLog';
import {
  CONFLICT_LOG_KINDS,
  listConflictGroups,
  loadConflictLog,
} from '../../services/sync/loadConflictLog';
import { useAccountServices } from '../useAccountServices';
import { useAppServices, useSessionState } from '../useAppServices';
import { useIsOnline } from '../useIsOnline';
import { useAction } from './useAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export type SyncPhase =
  'off' | 'offline' | 'signInNeeded' | 'failed' | 'syncing' | 'waiting' | 'upToDate';

export function useSyncStatus() {
  const state = useStore(useAccountServices().sync.store);
  const isOnline = useIsOnline();
  const { isExpired } = useSessionState();
  const waitingCount = state.queuedRecordCount + state.pendingUploadCount;

  function getPhase(): SyncPhase {
    if (!state.isEnabled) return 'off';
    if (isExpired) return 'signInNeeded';
    if (!isOnline) return 'offline';
    if (state.error) return 'failed';
    if (state.isRunning && state.pendingDownloadCount > 0) return 'syncing';
    if (waitingCount === 0 && state.lastSyncedAt !== null) return 'upToDate';
    return state.isRunning ? 'syncing' : 'waiting';
  }
  return { ...state, waitingCount, phase: getPhase() };
}

export function useTurnOnSync() {
  return useAction(useAccountServices().sync.turnOn);
}

export function useTurnOnSyncWithCode() {
  return useAction(useAccountServices().sync.turnOnWithCode, { showsErrorInline: true });
}

export function useTurnOffSync() {
  return useAction(useAccountServices().sync.turnOff);
}

/** For a user who has lost the recovery code, without which the server's copy is of no use. */
export function useDeleteServerCopy() {
  const { session } = useAppServices();
  return useAction(() => session.callEndpoint(syncEndpoints.deleteWorkspace, {}));
}

export function useSyncStorage() {
  const { session } = useAppServices();
  const { phase } = useSyncStatus();
  return useQuery({
    queryKey: ['sync', 'storage'],
    queryFn: () => session.callEndpoint(syncEndpoints.getWorkspace, {}),
    enabled: phase === 'upToDate' || phase === 'failed',
  });
}

export function useConflictCount(): number {
  const { data = 0 } = useWorkspaceQuery({
    key: ['sync', 'conflictCount'],
    kinds: ['syncConflict'],
    load: async workspace => (await listConflictGroups(workspace)).length,
  });
  return data;
}

export function useConflictLog() {
  return useWorkspaceQuery({
    key: ['sync', 'conflictLog'],
    kinds: CONFLICT_LOG_KINDS,
    load: loadConflictLog,
  });
}

export function useRestoreConflict() {
  const { replica } = useAccountServices();
  return useAction((group: ConflictGroup) => restoreConflict(replica, group));
}

export function useDismissConflicts() {
  const { replica } = useAccountServices();
  return useAction((groups: ConflictGroup[]) => dismissConflicts(replica, groups));
}
