import { MEGABYTE } from '../../domain/common/fileLimits';
import type { RecordVersion } from '../../domain/sync/records';
import type { Cipher } from '../../platform/types/cipher';
import type { InputFile } from '../../platform/types/largeFiles';
import type { SqlDatabase, SqlStatement } from '../../platform/types/storage';
import { decodeJson } from '../sync/jsonBytes';
import { mergeIncoming } from '../sync/recordVersions';
import { addRecoveryCode, listRecoveryCodes } from '../sync/recoveryCodes';
import { reconcileDeletions } from '../sync/reconcileDeletions';
import { UserFacingError } from '../userFacingError';
import { buildPutContentStatement } from '../workspace/fileContents';
import type { Replica } from '../workspace/openReplica';
import { PURGE_STATEMENTS } from '../workspace/transaction';
import { type BackupManifest, createFrameReader, readBackupHeader } from './backupFormat';

/** Each commit waits for the disk, so files are stored several at a time. */
const TARGET_BATCH_BYTES = 4 * MEGABYTE;

interface RestoreRequest {
  cipher: Cipher;
  input: InputFile;
  recoveryCode: string;
  /** Awaited after each frame with a ratio from 0 to 1. */
  reportProgress(progress: number): Promise<void>;
}

/** Returns the code of this device that opens `input`, or null when the user must enter one. */
export async function findBackupCode(replica: Replica, cipher: Cipher, input: InputFile) {
  await readBackupHeader(input);
  for (const code of await listRecoveryCodes(replica)) {
    const reader = await createFrameReader(cipher, input, code);
    if (await reader.readFrame()) return code;
  }
  return null;
}

async function storeFileContents(
  database: SqlDatabase,
  fileIds: string[],
  readContent: () => Promise<Uint8Array>,
): Promise<void> {
  const statements: SqlStatement[] = [];
  let batchBytes = 0;
  for (const fileId of fileIds) {
    const bytes = await readContent();
    statements.push(buildPutContentStatement(fileId, bytes));
    batchBytes += bytes.length;
    if (batchBytes < TARGET_BATCH_BYTES) continue;
    await database.executeBatch(statements.splice(0));
    batchBytes = 0;
  }
  await database.executeBatch(statements);
}

/** Authenticates every frame. File contents are stored at once, and stay unused without records. */
async function readBackup(database: SqlDatabase, request: RestoreRequest) {
  const reader = await createFrameReader(request.cipher, request.input, request.recoveryCode);
  const manifestBytes = await reader.readFrame();
  if (!manifestBytes) throw new UserFacingError('sync.errors.wrongBackupCode');
  const { createdAt, recordPageCount, fileIds } = decodeJson<BackupManifest>(manifestBytes);

  async function readIntactFrame(): Promise<Uint8Array> {
    const frame = await reader.readFrame();
    if (!frame) throw new UserFacingError('sync.errors.damagedBackup');
    await request.reportProgress(reader.getProgress());
    return frame;
  }

  const records: RecordVersion[] = [];
  for (let pageIndex = 0; pageIndex < recordPageCount; pageIndex++) {
    records.push(...decodeJson<RecordVersion[]>(await readIntactFrame()));
  }
  await storeFileContents(database, fileIds, readIntactFrame);
  return { createdAt, records };
}

/** Merges a backup into the workspace, whatever the plan's limits. A damaged one merges nothing. */
export async function restoreBackup(replica: Replica, request: RestoreRequest): Promise<void> {
  try {
    const backedUpAt = await replica.runWrite(async (transaction, changes) => {
      const { createdAt, records } = await readBackup(replica.database, request);
      await mergeIncoming(replica, { records, source: 'backup', transaction, changes });
      return createdAt;
    });
    await reconcileDeletions(replica);
    await addRecoveryCode(replica, request.recoveryCode);
    const lastBackupAt = (await replica.readState('lastBackupAt')) ?? backedUpAt;
    await replica.writeState({ lastBackupAt });
  } finally {
    await replica.executeBatch(PURGE_STATEMENTS);
  }
}
