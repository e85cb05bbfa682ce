import { MEGABYTE } from '../common/fileLimits';

export const DEFAULT_SYNC_QUOTA_BYTES = 2048 * MEGABYTE;

export const MAX_PAGE_RECORDS = 250;
/** A page ends with the record that reaches this size, so that a slow link meets the timeout. */
export const TARGET_PAGE_BYTES = MEGABYTE / 8;
/** A larger record stays in the queue, and does not hold up the others. */
export const MAX_RECORD_BYTES = 4 * MEGABYTE;

export const FILE_CHUNK_BYTES = MEGABYTE / 8;

export function countFileChunks(byteLength: number): number {
  return Math.max(1, Math.ceil(byteLength / FILE_CHUNK_BYTES));
}
