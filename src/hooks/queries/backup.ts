import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { toIsoDate } from '../../domain/common/time';
import type { InputFile } from '../../platform/types/largeFiles';
import { exportBackup } from '../../services/backup/exportBackup';
import { findBackupCode, restoreBackup } from '../../services/backup/restoreBackup';
import { createYielder } from '../../services/createYielder';
import { listRecoveryCodes, setCurrentRecoveryCode } from '../../services/sync/recoveryCodes';
import { useAccountServices } from '../useAccountServices';
import { useAppServices } from '../useAppServices';
import { useLocale } from '../useLocale';
import { type ActionOptions, useAction } from './useAction';

const BACKUP_STATE_KEY = ['backup', 'state'];

export function useBackupState() {
  const { replica, sync } = useAccountServices();
  // Turning sync on can change the current recovery code.
  const isSyncEnabled = useStore(sync.store, state => state.isEnabled);
  return useQuery({
    queryKey: [...BACKUP_STATE_KEY, isSyncEnabled],
    enabled: useIsFocused(),
    gcTime: 0,
    queryFn: async () => ({
      lastBackupAt: await replica.readState('lastBackupAt'),
      recoveryCodes: await listRecoveryCodes(replica),
    }),
  });
}

function useBackupAction<Output, Input = void>(
  runAction: (input: Input) => Promise<Output>,
  options?: ActionOptions,
) {
  const queryCache = useQueryClient();
  return useAction(async (input: Input) => {
    const output = await runAction(input);
    await queryCache.invalidateQueries({ queryKey: BACKUP_STATE_KEY });
    return output;
  }, options);
}

export function useSaveRecoveryCode() {
  const { replica } = useAccountServices();
  return useBackupAction((code: string) => setCurrentRecoveryCode(replica, code));
}

/** Shows the export overlay while it runs. Resolves true when the file reached the user. */
export function useExportBackup() {
  const { t } = useLocale();
  const { platform, exportStore } = useAppServices();
  const { replica } = useAccountServices();
  return useBackupAction(async (recoveryCode: string) => {
    const controller = new AbortController();
    const title = t('sync.backup.fileTitle', { date: toIsoDate(replica.clock.now()) });
    const job = { fileName: `${title}.marksheaf`, cancel: () => controller.abort() };
    return exportBackup(replica, {
      platform,
      recoveryCode,
      fileName: job.fileName,
      signal: controller.signal,
      onProgress: progress => exportStore.setState({ job: { ...job, progress } }),
    }).finally(() => exportStore.setState({ job: null }));
  });
}

/** `knownCode` is the code of this device that opens the file, if it has one. */
export function usePickBackup() {
  const { platform } = useAppServices();
  const { replica } = useAccountServices();
  return useAction(
    async () => {
      const input = await platform.largeFiles.pickInputFile();
      if (!input) return null;
      try {
        return { input, knownCode: await findBackupCode(replica, platform.cipher, input) };
      } catch (error) {
        await input.release();
        throw error;
      }
    },
    { showsErrorInline: true },
  );
}

export function useRestoreBackup(input: InputFile, onProgress: (progress: number) => void) {
  const { cipher } = useAppServices().platform;
  const { replica } = useAccountServices();
  return useBackupAction(
    (recoveryCode: string) => {
      const yieldIfDue = createYielder();
      const reportProgress = async (progress: number) => {
        if (await yieldIfDue()) onProgress(progress);
      };
      return restoreBackup(replica, { cipher, input, recoveryCode, reportProgress });
    },
    { showsErrorInline: true },
  );
}
