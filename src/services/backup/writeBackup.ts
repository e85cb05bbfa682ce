import { omitDeletedBody } from '../../domain/sync/records';
import type { AppPlatform } from '../../platform/types';
import type { OutputFile } from '../../platform/types/largeFiles';
import { encodeJson } from '../sync/jsonBytes';
import { selectVersions } from '../sync/recordVersions';
import { listStoredFileIds, readFileContent } from '../workspace/fileContents';
import type { Replica } from '../workspace/openReplica';
import { type BackupManifest, createFrameWriter } from './backupFormat';

const RECORDS_PER_PAGE = 250;
/** Without its tombstone, a result that was moved to another student would be restored twice. */
const BACKED_UP_SQL = `state IN ('live', 'deleted')`;

interface BackupRequest {
  platform: Pick<AppPlatform, 'cipher' | 'getRandomBytes'>;
  output: Pick<OutputFile, 'appendBytes'>;
  recoveryCode: string;
  /** Awaited after each frame with a ratio from 0 to 1. Rejecting cancels the backup. */
  reportProgress(progress: number): Promise<void>;
}

/** Streams the workspace to `output`, holding one page or one file in memory at a time. */
export function writeBackup(
  replica: Replica,
  { platform, output, recoveryCode, reportProgress }: BackupRequest,
): Promise<void> {
  // The write lock keeps sync from changing records between two pages.
  return replica.runWrite(async () => {
    const rows = await replica.queryRows<{ row_id: number }>(
      `SELECT rowid AS row_id FROM records WHERE ${BACKED_UP_SQL} ORDER BY rowid`,
    );
    const recordPageCount = Math.ceil(rows.length / RECORDS_PER_PAGE);
    const fileIds = await listStoredFileIds(replica);
    const manifest: BackupManifest = { createdAt: replica.clock.now(), recordPageCount, fileIds };
    const frameCount = recordPageCount + fileIds.length;

    const writeFrame = await createFrameWriter(platform, output, recoveryCode);
    await writeFrame(encodeJson(manifest));
    for (let pageIndex = 0; pageIndex < recordPageCount; pageIndex++) {
      const records = await selectVersions(
        replica,
        `WHERE ${BACKED_UP_SQL} AND rowid >= ? ORDER BY rowid LIMIT ${RECORDS_PER_PAGE}`,
        [rows[pageIndex * RECORDS_PER_PAGE].row_id],
      );
      await writeFrame(encodeJson(records.map(omitDeletedBody)));
      await reportProgress((pageIndex + 1) / frameCount);
    }
    for (const [fileIndex, fileId] of fileIds.entries()) {
      const bytes = await readFileContent(replica, fileId);
      if (!bytes) throw new Error(`file_contents has no row for fileId ${fileId}`);
      await writeFrame(bytes);
      await reportProgress((recordPageCount + fileIndex + 1) / frameCount);
    }
  });
}
