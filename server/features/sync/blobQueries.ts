import * as z from 'zod';
import { MAX_PAGE_RECORDS, TARGET_PAGE_BYTES } from '../../../src/domain/sync/limits';
import type { Queryable } from '../../database/database';
import type { LockedWorkspace } from './store';

const blobRow = z.object({
  id: z.string(),
  revision: z.coerce.number(),
  updatedAt: z.coerce.number(),
  formatVersion: z.number(),
  ciphertext: z.instanceof(Buffer),
});
const descriptionRow = z.object({ byteLength: z.number(), fileId: z.string().nullable() });

export function createBlobQueries(
  db: Queryable,
  accountId: string,
): Pick<LockedWorkspace, 'listBlobs' | 'describeBlobs' | 'putBlobs'> {
  return {
    listBlobs: afterRevision =>
      db.queryRows(
        blobRow,
        `SELECT id, revision, updated_at AS "updatedAt", format_version AS "formatVersion", ciphertext
         FROM (
           SELECT *, sum(length(ciphertext)) OVER (ORDER BY revision) AS end_offset
           FROM sync_blobs WHERE account_id = $1 AND revision > $2
           ORDER BY revision LIMIT $3
         ) AS page
         WHERE end_offset - length(ciphertext) < $4
         ORDER BY revision`,
        [accountId, afterRevision, MAX_PAGE_RECORDS, TARGET_PAGE_BYTES],
      ),

    describeBlobs: blobIds =>
      db.queryRows(
        descriptionRow,
        `SELECT length(ciphertext) AS "byteLength", file_id AS "fileId"
         FROM sync_blobs WHERE account_id = $1 AND id = ANY($2)`,
        [accountId, blobIds],
      ),

    async putBlobs(blobs) {
      await db.execute(
        `INSERT INTO sync_blobs
           (account_id, id, revision, updated_at, format_version, ciphertext, file_id, file_chunk_count)
         SELECT $1, * FROM unnest(
           $2::text[], $3::bigint[], $4::bigint[], $5::int[], $6::bytea[], $7::text[], $8::int[]
         )
         ON CONFLICT (account_id, id) DO UPDATE SET
           revision = excluded.revision,
           updated_at = excluded.updated_at,
           format_version = excluded.format_version,
           ciphertext = excluded.ciphertext,
           file_id = excluded.file_id,
           file_chunk_count = excluded.file_chunk_count`,
        [
          accountId,
          blobs.map(blob => blob.id),
          blobs.map(blob => blob.revision),
          blobs.map(blob => blob.updatedAt),
          blobs.map(blob => blob.formatVersion),
          blobs.map(blob => blob.ciphertext),
          blobs.map(blob => blob.file?.id),
          blobs.map(blob => blob.file?.chunkCount),
        ],
      );
    },
  };
}
