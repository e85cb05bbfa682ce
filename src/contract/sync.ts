import * as z from 'zod';
import { FILE_CHUNK_BYTES, MAX_PAGE_RECORDS, MAX_RECORD_BYTES } from '../domain/sync/limits';
import { defineEndpoint } from './endpoint';
import { defineRefusal } from './refusal';

export const syncRefusals = {
  workspaceGone: defineRefusal('workspace-gone', 410, {
    en: 'The server no longer has this workspace.',
    tr: 'Bu çalışma alanı artık sunucuda yok.',
  }),
  staleRevision: defineRefusal('stale-revision', 409, {
    en: 'Another device is syncing. This one will follow shortly.',
    tr: 'Başka bir cihaz eşitleniyor. Bu cihaz birazdan devam edecek.',
  }),
  unknownEpoch: defineRefusal('unknown-epoch', 409, {
    en: 'The server was restored from an earlier copy. Sync will compare everything again.',
    tr: 'Sunucu eski bir kopyadan geri yüklenmiş. Eşitleme her şeyi yeniden karşılaştıracak.',
  }),
  quotaExceeded: defineRefusal('quota-exceeded', 413, {
    en: 'Your sync storage is full. Delete old exams or evidence files to make room.',
    tr: 'Eşitleme alanınız doldu. Yer açmak için eski sınavları veya kanıt dosyalarını silin.',
  }),
};

/** A truncated HMAC in hexadecimal. The server never sees a record's kind or id. */
const hashedIdSchema = z.string().regex(/^[0-9a-f]{32}$/);
const formatVersionSchema = z.int().min(1).max(1000);
const chunkIndexSchema = z.int().min(0).max(10_000);

/** `revision` counts the workspace's writes, and `epoch` identifies the push that made that one. */
const cursorSchema = z.object({ revision: z.int().positive(), epoch: z.uuid() });
export type SyncCursor = z.infer<typeof cursorSchema>;

const blobSchema = z.object({
  id: hashedIdSchema,
  updatedAt: z.int(),
  formatVersion: formatVersionSchema,
  ciphertext: z.string(),
});
export type SyncBlob = z.infer<typeof blobSchema>;

const pushedBlobSchema = blobSchema.extend({
  ciphertext: z.base64(),
  /** The server keeps a file's chunks for as long as some blob refers to the file. */
  file: z.object({ id: hashedIdSchema, chunkCount: chunkIndexSchema.min(1) }).optional(),
});
export type PushedBlob = z.infer<typeof pushedBlobSchema>;

const wrappedKeySchema = z.object({
  workspaceId: z.uuid(),
  formatVersion: formatVersionSchema,
  wrappedKey: z.base64().max(200),
});
export type WrappedSyncKey = z.infer<typeof wrappedKeySchema>;

const workspaceInput = z.object({ workspaceId: z.uuid() });
const cursorInput = workspaceInput.extend({ cursor: cursorSchema.nullable() });
const chunkInput = workspaceInput.extend({ fileId: hashedIdSchema, chunkIndex: chunkIndexSchema });

const { workspaceGone, staleRevision, unknownEpoch, quotaExceeded } = syncRefusals;

export const syncEndpoints = {
  getWorkspace: defineEndpoint({
    method: 'GET',
    path: '/sync/workspace',
    access: 'instructor',
    input: z.object({}),
    output: z.object({
      workspace: wrappedKeySchema.nullable(),
      usedBytes: z.number(),
      quotaBytes: z.number(),
    }),
    refusals: [],
  }),
  /** Returns the account's workspace, which is an earlier one if it already has one. */
  createWorkspace: defineEndpoint({
    method: 'POST',
    path: '/sync/workspace',
    access: 'instructor',
    input: wrappedKeySchema,
    output: wrappedKeySchema,
    refusals: [workspaceGone],
  }),
  deleteWorkspace: defineEndpoint({
    method: 'DELETE',
    path: '/sync/workspace',
    access: 'instructor',
    input: z.object({}),
    output: z.object({}),
    refusals: [],
  }),
  pullBlobs: defineEndpoint({
    method: 'POST',
    path: '/sync/pull',
    access: 'instructor',
    input: cursorInput,
    output: z.object({
      blobs: z.array(blobSchema),
      cursor: cursorSchema.nullable(),
      hasMore: z.boolean(),
    }),
    refusals: [workspaceGone, unknownEpoch],
  }),
  /** Stores all of `blobs` if `cursor` is the latest revision, and none of them otherwise. */
  pushBlobs: defineEndpoint({
    method: 'POST',
    path: '/sync/push',
    access: 'instructor',
    input: cursorInput.extend({
      blobs: z
        .array(pushedBlobSchema)
        .min(1)
        .max(MAX_PAGE_RECORDS)
        .refine(blobs => new Set(blobs.map(blob => blob.id)).size === blobs.length),
    }),
    output: z.object({ cursor: cursorSchema }),
    refusals: [workspaceGone, staleRevision, quotaExceeded],
    // JSON escaping can double a body, and base 64 adds a third.
    maxBodyBytes: 4 * MAX_RECORD_BYTES,
  }),
  listIncompleteFiles: defineEndpoint({
    method: 'GET',
    path: '/sync/incomplete-files',
    access: 'instructor',
    input: workspaceInput,
    output: z.object({
      files: z.array(z.object({ fileId: hashedIdSchema, storedChunkCount: z.int() })),
    }),
    refusals: [workspaceGone],
  }),
  /** A file's chunks are sent in order. A chunk of a file that no blob refers to is ignored. */
  pushChunk: defineEndpoint({
    method: 'POST',
    path: '/sync/push-chunk',
    access: 'instructor',
    input: chunkInput.extend({ ciphertext: z.base64() }),
    output: z.object({}),
    refusals: [workspaceGone, quotaExceeded],
    maxBodyBytes: 2 * FILE_CHUNK_BYTES,
  }),
  pullChunk: defineEndpoint({
    method: 'POST',
    path: '/sync/pull-chunk',
    access: 'instructor',
    input: chunkInput,
    output: z.object({ ciphertext: z.string().nullable() }),
    refusals: [workspaceGone],
  }),
};
