import type { PushedBlob, SyncCursor, WrappedSyncKey } from '../../../src/contract/sync';

export interface StoredWorkspace extends WrappedSyncKey {
  revision: number;
  usedBytes: number;
}

export interface StoredBlob extends Omit<PushedBlob, 'ciphertext'> {
  revision: number;
  ciphertext: Buffer;
}

export interface ChunkKey {
  fileId: string;
  chunkIndex: number;
}

/** One account's sync data, which nothing else reads or writes while this is in use. */
export interface LockedWorkspace extends StoredWorkspace {
  /** Returns the epoch of the earliest retained push that ends at or after `revision`. */
  findEpoch(revision: number): Promise<string | null>;
  /** Makes `cursor` the latest, and forgets the epochs that end before `oldestRevision`. */
  advanceCursor(cursor: SyncCursor, oldestRevision: number): Promise<void>;
  setUsedBytes(usedBytes: number): Promise<void>;
  /** Returns one page, bounded by MAX_PAGE_RECORDS and TARGET_PAGE_BYTES, in revision order. */
  listBlobs(afterRevision: number): Promise<StoredBlob[]>;
  describeBlobs(blobIds: string[]): Promise<{ byteLength: number; fileId: string | null }[]>;
  putBlobs(blobs: StoredBlob[]): Promise<void>;
  /** Deletes the chunks of those `fileIds` that no blob refers to, and returns their lengths. */
  deleteUnreferencedChunks(fileIds: string[]): Promise<number[]>;
  listIncompleteFiles(): Promise<{ fileId: string; storedChunkCount: number }[]>;
  /** Returns true when a blob refers to the chunk and it is not stored yet. */
  isChunkExpected(key: ChunkKey): Promise<boolean>;
  putChunk(key: ChunkKey, ciphertext: Buffer): Promise<void>;
  findChunk(key: ChunkKey): Promise<Buffer | null>;
}

export interface SyncStore {
  findWorkspace(accountId: string): Promise<StoredWorkspace | null>;
  /** Does nothing when the account has a workspace already, or does not exist. */
  createWorkspace(accountId: string, key: WrappedSyncKey): Promise<void>;
  deleteWorkspace(accountId: string): Promise<void>;
  lockWorkspace<Value>(
    accountId: string,
    work: (workspace: LockedWorkspace | null) => Promise<Value>,
  ): Promise<Value>;
}
