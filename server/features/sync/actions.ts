import { randomUUID } from 'node:crypto';
import { type PushedBlob, type SyncCursor, syncRefusals } from '../../../src/contract/sync';
import { sumBy } from '../../../src/domain/common/collections';
import { RefusalError } from '../../http/route';
import type { ChunkKey, LockedWorkspace } from './store';

/** A device that is further behind than this compares the whole workspace again. */
const RETAINED_REVISION_COUNT = 50_000;
/** Charged for each row, so that empty blobs cannot fill the database. */
const ROW_OVERHEAD_BYTES = 200;
/** Files stop short of the quota, so that records still sync when storage is full. */
const FILE_QUOTA_RATIO = 0.95;

function sumChargedBytes(byteLengths: number[]): number {
  return sumBy(byteLengths, byteLength => byteLength + ROW_OVERHEAD_BYTES);
}

function assertWithinQuota(workspace: LockedWorkspace, addedBytes: number, quotaBytes: number) {
  if (addedBytes > 0 && workspace.usedBytes + addedBytes > quotaBytes) {
    throw new RefusalError(syncRefusals.quotaExceeded);
  }
}

async function isKnownCursor(workspace: LockedWorkspace, cursor: SyncCursor | null) {
  return cursor === null || (await workspace.findEpoch(cursor.revision)) === cursor.epoch;
}

export async function pullBlobs(workspace: LockedWorkspace, cursor: SyncCursor | null) {
  if (!(await isKnownCursor(workspace, cursor))) throw new RefusalError(syncRefusals.unknownEpoch);
  const blobs = await workspace.listBlobs(cursor?.revision ?? 0);
  const revision = blobs.at(-1)?.revision;
  if (revision === undefined) return { blobs: [], cursor, hasMore: false };

  const epoch = await workspace.findEpoch(revision);
  if (epoch === null) throw new Error(`No epoch is stored for revision ${revision}`);
  return {
    blobs: blobs.map(blob => ({ ...blob, ciphertext: blob.ciphertext.toString('base64') })),
    cursor: { revision, epoch },
    hasMore: revision < workspace.revision,
  };
}

export async function pushBlobs(
  workspace: LockedWorkspace,
  push: { cursor: SyncCursor | null; blobs: PushedBlob[] },
  quotaBytes: number,
) {
  const isLatest = (push.cursor?.revision ?? 0) === workspace.revision;
  if (!isLatest || !(await isKnownCursor(workspace, push.cursor))) {
    throw new RefusalError(syncRefusals.staleRevision);
  }
  const blobs = push.blobs.map((blob, index) => ({
    ...blob,
    revision: workspace.revision + index + 1,
    ciphertext: Buffer.from(blob.ciphertext, 'base64'),
  }));
  const replaced = await workspace.describeBlobs(blobs.map(blob => blob.id));
  const addedBytes =
    sumChargedBytes(blobs.map(blob => blob.ciphertext.length)) -
    sumChargedBytes(replaced.map(blob => blob.byteLength));
  assertWithinQuota(workspace, addedBytes, quotaBytes);

  await workspace.putBlobs(blobs);
  const freedBytes = sumChargedBytes(
    await workspace.deleteUnreferencedChunks(replaced.flatMap(blob => blob.fileId ?? [])),
  );
  await workspace.setUsedBytes(workspace.usedBytes + addedBytes - freedBytes);
  const cursor = { revision: workspace.revision + blobs.length, epoch: randomUUID() };
  await workspace.advanceCursor(cursor, cursor.revision - RETAINED_REVISION_COUNT);
  return { cursor };
}

export async function pushChunk(
  workspace: LockedWorkspace,
  chunk: ChunkKey & { ciphertext: string },
  quotaBytes: number,
): Promise<void> {
  if (!(await workspace.isChunkExpected(chunk))) return;
  const ciphertext = Buffer.from(chunk.ciphertext, 'base64');
  const addedBytes = sumChargedBytes([ciphertext.length]);
  assertWithinQuota(workspace, addedBytes, quotaBytes * FILE_QUOTA_RATIO);
  await workspace.putChunk(chunk, ciphertext);
  await workspace.setUsedBytes(workspace.usedBytes + addedBytes);
}
