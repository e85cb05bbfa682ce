import type { InputFile } from '../../../src/platform/types/largeFiles';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { writeBackup } from '../../../src/services/backup/writeBackup';
import type { Replica } from '../../../src/services/workspace/openReplica';
import { cryptoPlatform, RECOVERY_CODE } from './createSyncDevice';

const reportProgress = async () => undefined;

export function toInputFile(bytes: Uint8Array): InputFile {
  return {
    name: 'backup.marksheaf',
    byteLength: bytes.length,
    readRange: async (start, end) => new Uint8Array(bytes.subarray(start, end)),
    release: async () => undefined,
  };
}

export async function createBackupBytes({ replica }: { replica: Replica }): Promise<Buffer> {
  const parts: Uint8Array[] = [];
  await writeBackup(replica, {
    platform: cryptoPlatform,
    output: { appendBytes: async bytes => void parts.push(bytes) },
    recoveryCode: RECOVERY_CODE,
    reportProgress,
  });
  return Buffer.concat(parts);
}

export function restoreBackupBytes(
  { replica }: { replica: Replica },
  bytes: Uint8Array,
  recoveryCode = RECOVERY_CODE,
): Promise<void> {
  const { cipher } = cryptoPlatform;
  return restoreBackup(replica, {
    cipher,
    input: toInputFile(bytes),
    recoveryCode,
    reportProgress,
  });
}
