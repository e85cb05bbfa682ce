import { Mutex } from 'async-mutex';
import type { LockedWorkspace, StoredBlob, SyncStore } from '../../../server/features/sync/store';
import type { SyncCursor, WrappedSyncKey } from '../../../src/contract/sync';
import { MAX_PAGE_RECORDS, TARGET_PAGE_BYTES } from '../../../src/domain/sync/limits';
import type { MemoryAccounts } from './auth';

function createMemoryWorkspace(key: WrappedSyncKey): LockedWorkspace {
  /** In revision order. */
  const blobsById = new Map<string, StoredBlob>();
  const chunksByFileId = new Map<string, Map<number, Buffer>>();
  let cursors: SyncCursor[] = [];

  const getChunks = (fileId: string) => chunksByFileId.get(fileId) ?? new Map<number, Buffer>();
  const getChunkCountsByFileId = () =>
    new Map(
      [...blobsById.values()].flatMap(({ file }) => (file ? [[file.id, file.chunkCount]] : [])),
    );

  const workspace: LockedWorkspace = {
    ...key,
    revision: 0,
    usedBytes: 0,
    findEpoch: async revision => cursors.find(cursor => cursor.revision >= revision)?.epoch ?? null,
    async advanceCursor(latest, oldestRevision) {
      cursors = [...cursors.filter(cursor => cursor.revision >= oldestRevision), latest];
      workspace.revision = latest.revision;
    },
    async setUsedBytes(usedBytes) {
      workspace.usedBytes = usedBytes;
    },
    async listBlobs(afterRevision) {
      const page: StoredBlob[] = [];
      let pageBytes = 0;
      for (const blob of blobsById.values()) {
        if (page.length === MAX_PAGE_RECORDS || pageBytes >= TARGET_PAGE_BYTES) break;
        if (blob.revision <= afterRevision) continue;
        page.push(blob);
        pageBytes += blob.ciphertext.length;
      }
      return page;
    },
    describeBlobs: async blobIds =>
      blobIds
        .flatMap(id => blobsById.get(id) ?? [])
        .map(blob => ({ byteLength: blob.ciphertext.length, fileId: blob.file?.id ?? null })),
    async putBlobs(blobs) {
      for (const blob of blobs) {
        blobsById.delete(blob.id);
        blobsById.set(blob.id, blob);
      }
    },
    async deleteUnreferencedChunks(fileIds) {
      if (fileIds.length === 0) return [];
      const referenced = getChunkCountsByFileId();
      const byteLengths: number[] = [];
      for (const fileId of fileIds.filter(id => !referenced.has(id))) {
        getChunks(fileId).forEach(chunk => byteLengths.push(chunk.length));
        chunksByFileId.delete(fileId);
      }
      return byteLengths;
    },
    listIncompleteFiles: async () =>
      [...getChunkCountsByFileId()]
        .filter(([fileId, chunkCount]) => getChunks(fileId).size < chunkCount)
        .map(([fileId]) => ({ fileId, storedChunkCount: getChunks(fileId).size })),
    isChunkExpected: async ({ fileId, chunkIndex }) =>
      chunkIndex < (getChunkCountsByFileId().get(fileId) ?? 0) &&
      !getChunks(fileId).has(chunkIndex),
    async putChunk({ fileId, chunkIndex }, ciphertext) {
      chunksByFileId.set(fileId, getChunks(fileId).set(chunkIndex, ciphertext));
    },
    findChunk: async ({ fileId, chunkIndex }) => getChunks(fileId).get(chunkIndex) ?? null,
  };
  return workspace;
}

export function createMemorySyncStore(accountsById: MemoryAccounts): SyncStore {
  const workspacesByAccountId = new Map<string, LockedWorkspace>();
  const mutex = new Mutex();
  return {
    findWorkspace: async accountId => workspacesByAccountId.get(accountId) ?? null,
    async createWorkspace(accountId, key) {
      if (!accountsById.has(accountId) || workspacesByAccountId.has(accountId)) return;
      workspacesByAccountId.set(accountId, createMemoryWorkspace(key));
    },
    deleteWorkspace: async accountId => void workspacesByAccountId.delete(accountId),
    lockWorkspace: (accountId, work) =>
      mutex.runExclusive(() => work(workspacesByAccountId.get(accountId) ?? null)),
  };
}
