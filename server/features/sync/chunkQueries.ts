import * as z from 'zod';
import type { Queryable } from '../../database/database';
import type { LockedWorkspace } from './store';

const lengthRow = z.object({ length: z.number() }).transform(row => row.length);
const incompleteFileRow = z.object({ fileId: z.string(), storedChunkCount: z.number() });
const expectationRow = z.object({ is_expected: z.boolean() }).transform(row => row.is_expected);
const chunkRow = z.object({ ciphertext: z.instanceof(Buffer) }).transform(row => row.ciphertext);

const CHUNK_CONDITION = 'account_id = $1 AND file_id = $2 AND chunk_index = $3';

type ChunkQueries = Pick<
  LockedWorkspace,
  'deleteUnreferencedChunks' | 'listIncompleteFiles' | 'isChunkExpected' | 'putChunk' | 'findChunk'
>;

export function createChunkQueries(db: Queryable, accountId: string): ChunkQueries {
  return {
    deleteUnreferencedChunks: fileIds =>
      db.queryRows(
        lengthRow,
        `DELETE FROM sync_chunks AS chunk
         WHERE account_id = $1 AND file_id = ANY($2)
           AND NOT EXISTS (SELECT FROM sync_blobs WHERE account_id = $1 AND file_id = chunk.file_id)
         RETURNING length(ciphertext)`,
        [accountId, fileIds],
      ),

    listIncompleteFiles: () =>
      db.queryRows(
        incompleteFileRow,
        `SELECT DISTINCT file_id AS "fileId", stored.chunk_count AS "storedChunkCount"
         FROM sync_blobs AS blob, LATERAL (
           SELECT count(*)::int AS chunk_count FROM sync_chunks
           WHERE account_id = $1 AND file_id = blob.file_id
         ) AS stored
         WHERE account_id = $1 AND file_id IS NOT NULL AND stored.chunk_count < file_chunk_count`,
        [accountId],
      ),

    isChunkExpected: ({ fileId, chunkIndex }) =>
      db.queryOne(
        expectationRow,
        `SELECT EXISTS (
           SELECT FROM sync_blobs WHERE account_id = $1 AND file_id = $2 AND file_chunk_count > $3
         ) AND NOT EXISTS (SELECT FROM sync_chunks WHERE ${CHUNK_CONDITION}) AS is_expected`,
        [accountId, fileId, chunkIndex],
      ),

    async putChunk({ fileId, chunkIndex }, ciphertext) {
      await db.execute(
        'INSERT INTO sync_chunks (account_id, file_id, chunk_index, ciphertext) VALUES ($1, $2, $3, $4)',
        [accountId, fileId, chunkIndex, ciphertext],
      );
    },

    findChunk: ({ fileId, chunkIndex }) =>
      db.queryOptional(chunkRow, `SELECT ciphertext FROM sync_chunks WHERE ${CHUNK_CONDITION}`, [
        accountId,
        fileId,
        chunkIndex,
      ]),
  };
}
