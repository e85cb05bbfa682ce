import { syncEndpoints } from '../../contract/sync';
import { createRange } from '../../domain/common/collections';
import { listMissingFiles, listStoredFileIds } from '../workspace/fileContents';
import { downloadFile, type ShouldPause, uploadFile } from './fileTransfers';
import type { SyncConnection } from './syncConnection';

/** The count of pending uploads is saved at this interval, because each save waits for the disk. */
const FILES_PER_PROGRESS_SAVE = 10;

interface TransferOptions {
  concurrency: number;
  shouldPause: ShouldPause;
}

/** Runs `transfer` on a few files at once. After a failure it waits for the others, then rejects. */
async function transferAll<File>(
  files: File[],
  { concurrency, shouldPause }: TransferOptions,
  transfer: (file: File) => Promise<void>,
): Promise<void> {
  let nextIndex = 0;
  async function runWorker(): Promise<void> {
    while (nextIndex < files.length && !shouldPause()) await transfer(files[nextIndex++]);
  }
  const outcomes = await Promise.allSettled(createRange(concurrency).map(runWorker));
  const failure = outcomes.find(outcome => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}

/** The server says what it lacks, so an upload resumes after a restart or a restored server. */
async function planTransfers({ replica, workspaceId, codec, callEndpoint }: SyncConnection) {
  const { files } = await callEndpoint(syncEndpoints.listIncompleteFiles, { workspaceId });
  const storedChunkCounts = new Map(files.map(file => [file.fileId, file.storedChunkCount]));
  const addHashedId = async <File extends { id: string }>(file: File) => ({
    ...file,
    hashedId: await codec.hashFileId(file.id),
  });

  const storedIds = files.length > 0 ? await listStoredFileIds(replica) : [];
  const stored = await Promise.all(storedIds.map(id => addHashedId({ id })));
  const missing = await Promise.all((await listMissingFiles(replica)).map(addHashedId));
  return {
    uploads: stored.flatMap(file => {
      const storedChunkCount = storedChunkCounts.get(file.hashedId);
      return storedChunkCount === undefined ? [] : { ...file, storedChunkCount };
    }),
    downloads: missing.filter(file => !storedChunkCounts.has(file.hashedId)),
  };
}

/** Uploads and downloads the content of files whose records have been synced. */
export async function syncFiles(
  connection: SyncConnection,
  options: TransferOptions,
): Promise<{ unreadableFileCount: number }> {
  const { replica, onProgress } = connection;
  const { uploads, downloads } = await planTransfers(connection);
  let pendingUploadCount = uploads.length;
  let unreadableFileCount = 0;

  await replica.writeState({ pendingUploadCount });
  try {
    await transferAll(uploads, options, async file => {
      if (await uploadFile(connection, file, options.shouldPause)) pendingUploadCount--;
      if (pendingUploadCount % FILES_PER_PROGRESS_SAVE !== 0) return;
      await replica.writeState({ pendingUploadCount });
      onProgress();
    });
  } finally {
    // Full storage stops uploads, and must not stop downloads.
    await transferAll(downloads, options, async file => {
      const outcome = await downloadFile(connection, file, options.shouldPause);
      if (outcome === 'unreadable') unreadableFileCount++;
      onProgress();
    });
  }
  return { unreadableFileCount };
}
