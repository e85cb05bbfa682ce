import { waitForDelay } from '../../../domain/common/time';

const RETRY_DELAY_MS = 100;
const MAX_ATTEMPTS = 100;

/** Only workers have this method, so the DOM's types omit it. */
interface SyncAccessFile extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{ close(): void }>;
}

async function openEveryFile(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of directory.values()) {
    if (entry.kind === 'directory') await openEveryFile(entry as FileSystemDirectoryHandle);
    else (await (entry as SyncAccessFile).createSyncAccessHandle()).close();
  }
}

/**
 * Waits until no other worker has a file of this origin open. The worker of a closed page can
 * outlive it briefly, and SQLite's file pool deletes its directory when it fails to open a file.
 */
export async function waitForFileHandles(attemptNumber = 1): Promise<void> {
  const root = await navigator.storage.getDirectory();
  try {
    await openEveryFile(root);
  } catch (error) {
    if (attemptNumber === MAX_ATTEMPTS) throw error;
    await waitForDelay(RETRY_DELAY_MS);
    await waitForFileHandles(attemptNumber + 1);
  }
}
