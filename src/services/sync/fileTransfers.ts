import { concatBytes } from '@noble/hashes/utils.js';
import { syncEndpoints } from '../../contract/sync';
import { countFileChunks, FILE_CHUNK_BYTES } from '../../domain/sync/limits';
import { buildPutContentStatement, readFileContent } from '../workspace/fileContents';
import type { SyncConnection } from './syncConnection';

interface FileTransfer {
  id: string;
  hashedId: string;
}

/** Asked between chunks. When it returns true the transfer ends, and a later round resumes it. */
export type ShouldPause = () => boolean;

/** Resolves true when the server needs no more of the file. */
export async function uploadFile(
  { replica, workspaceId, codec, callEndpoint }: SyncConnection,
  { id, hashedId: fileId, storedChunkCount }: FileTransfer & { storedChunkCount: number },
  shouldPause: ShouldPause,
): Promise<boolean> {
  const bytes = await readFileContent(replica, id);
  if (!bytes) return true;
  const chunkCount = countFileChunks(bytes.length);
  for (let chunkIndex = storedChunkCount; chunkIndex < chunkCount; chunkIndex++) {
    if (shouldPause()) return false;
    const chunk = bytes.slice(chunkIndex * FILE_CHUNK_BYTES, (chunkIndex + 1) * FILE_CHUNK_BYTES);
    const ciphertext = await codec.encryptChunk(fileId, chunkIndex, chunk);
    await callEndpoint(syncEndpoints.pushChunk, { workspaceId, fileId, chunkIndex, ciphertext });
  }
  return true;
}

export async function downloadFile(
  { replica, workspaceId, codec, callEndpoint }: SyncConnection,
  { id, hashedId: fileId, byteLength }: FileTransfer & { byteLength: number },
  shouldPause: ShouldPause,
): Promise<'complete' | 'paused' | 'unreadable'> {
  const savedRows = await replica.queryRows<{ bytes: Uint8Array }>(
    'SELECT bytes FROM downloaded_chunks WHERE file_id = ? ORDER BY chunk_index',
    [id],
  );
  const chunks = savedRows.map(row => row.bytes);
  const chunkCount = countFileChunks(byteLength);

  for (let chunkIndex = chunks.length; chunkIndex < chunkCount; chunkIndex++) {
    if (shouldPause()) return 'paused';
    const request = { workspaceId, fileId, chunkIndex };
    const { ciphertext } = await callEndpoint(syncEndpoints.pullChunk, request);
    if (ciphertext === null) return 'paused';
    const chunk = await codec.decryptChunk(fileId, chunkIndex, ciphertext);
    if (!chunk) return 'unreadable';
    chunks.push(chunk);
    if (chunks.length < chunkCount) {
      const sql = 'INSERT INTO downloaded_chunks (file_id, chunk_index, bytes) VALUES (?, ?, ?)';
      await replica.executeBatch([{ sql, parameters: [id, chunkIndex, chunk] }]);
    }
  }

  await replica.runWrite((_transaction, changes) => {
    changes.statements.push(buildPutContentStatement(id, concatBytes(...chunks)), {
      sql: 'DELETE FROM downloaded_chunks WHERE file_id = ?',
      parameters: [id],
    });
    changes.changedKinds.add('file');
  });
  return 'complete';
}
