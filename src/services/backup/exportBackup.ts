import type { AppPlatform } from '../../platform/types';
import { createYielder } from '../createYielder';
import type { Replica } from '../workspace/openReplica';
import { writeBackup } from './writeBackup';

interface BackupExport {
  platform: Pick<AppPlatform, 'cipher' | 'getRandomBytes' | 'largeFiles'>;
  recoveryCode: string;
  fileName: string;
  signal: AbortSignal;
  onProgress(progress: number): void;
}

/** Writes a backup and hands it to the user. Resolves false when the user cancels either step. */
export async function exportBackup(
  replica: Replica,
  { platform, recoveryCode, fileName, signal, onProgress }: BackupExport,
): Promise<boolean> {
  const yieldIfDue = createYielder();
  async function reportProgress(progress: number): Promise<void> {
    if (await yieldIfDue()) onProgress(progress);
    if (signal.aborted) throw new Error(`Backup aborted at progress=${progress}`);
  }

  const output = await platform.largeFiles.createOutputFile(fileName);
  try {
    await writeBackup(replica, { platform, output, recoveryCode, reportProgress });
  } catch (error) {
    await output.discardFile();
    if (signal.aborted) return false;
    throw error;
  }
  onProgress(1);
  const isShared = await output.shareFile();
  if (isShared) await replica.writeState({ lastBackupAt: replica.clock.now() });
  return isShared;
}
