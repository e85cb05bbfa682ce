import { useEffect, useRef, useState } from 'react';
import type { GreyImage } from '../../domain/image/greyImage';
import { FREE_LIMITS, isProActive } from '../../domain/plan/plan';
import { createPageReader } from '../../services/scanning/createPageReader';
import { type ImportProgress, importScans } from '../../services/scanning/importScans';
import type { PickedFile } from '../../platform/types/files';
import { useAccountServices } from '../useAccountServices';
import { useAppServices, useSessionState } from '../useAppServices';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function usePageReader(examId: string) {
  const { workspace } = useAccountServices();
  const { images } = useAppServices().platform;
  return async (image: GreyImage) => (await createPageReader(workspace, images, examId))(image);
}

/** Returns how many new sheets the free tier still allows this month, or null without a limit. */
export function useRemainingSheetCount(): number | null {
  const { workspace } = useAccountServices();
  const { account } = useSessionState();
  const { data: usedCount } = useWorkspaceQuery({
    key: ['scanning', 'usage'],
    kinds: ['scanUsage'],
    load: () => workspace.getUsedCount('monthlySheets'),
  });
  if (usedCount === undefined || !account || isProActive(account.plan, workspace.clock.now()))
    return null;
  return Math.max(0, FREE_LIMITS.monthlySheets - usedCount);
}

/** Runs a batch import, which stops when the screen closes. `progress` stays as its summary. */
export function useScanImport(examId: string) {
  const { images, keepScreenAwake, guardUnload } = useAppServices().platform;
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const cancelImport = () => controllerRef.current?.abort();
  useEffect(() => cancelImport, []);

  const action = useWorkspaceAction(async (workspace, files: PickedFile[]) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const releasers = [keepScreenAwake(), guardUnload?.()];
    setProgress(null);
    try {
      await importScans(workspace, { images, examId, files, signal, onProgress: setProgress });
    } finally {
      releasers.forEach(release => release?.());
    }
  });
  return { progress, isRunning: action.isPending, startImport: action.mutate, cancelImport };
}
