import { useIsFocused, useRoute } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { RecordKind } from '../../domain/workspace/recordKinds';
import type { Workspace, WorkspaceChange } from '../../services/workspace/createWorkspace';
import { useAccountServices } from '../useAccountServices';

interface WorkspaceQueryOptions<Data> {
  key: readonly unknown[];
  /** Every kind of record that `load` reads. A write to any of them reloads the query. */
  kinds: readonly RecordKind[];
  /** Resolves null when the record that the screen is about does not exist. */
  load(workspace: Workspace): Promise<Data>;
}

/** Reads from the workspace inside a screen. A covered screen reloads when it is focused again. */
export function useWorkspaceQuery<Data>({ key, kinds, load }: WorkspaceQueryOptions<Data>) {
  const { workspace } = useAccountServices();
  const queryCache = useQueryClient();
  // Scoped to the route, so that a form never starts from a covered screen's stale data.
  const queryKey = ['workspace', useRoute().key, ...key];

  const handleChange = useEffectEvent(async (change: WorkspaceChange) => {
    if (!kinds.some(change.affectsKind)) return;
    // A first load in flight would otherwise be kept, although it may predate this change.
    await queryCache.cancelQueries({ queryKey, exact: true });
    await queryCache.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
  });
  useEffect(() => workspace.subscribeToChanges(change => void handleChange(change)), [workspace]);

  return useQuery({
    queryKey,
    queryFn: () => load(workspace),
    enabled: useIsFocused(),
    staleTime: Infinity,
    gcTime: 0,
    // The workspace already preserves the identity of unchanged records.
    structuralSharing: false,
  });
}
