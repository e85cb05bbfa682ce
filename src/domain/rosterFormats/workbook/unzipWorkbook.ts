import { concatBytes } from '@noble/hashes/utils.js';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { MAX_FILE_BYTES } from '../../common/fileLimits';
import { decodeText } from '../../files/decodeText';
import { WorkbookError } from './worksheet';

const PART_PATH = /^xl\/(?:(?:worksheets\/)?[^/]+\.xml|_rels\/workbook\.xml\.rels)$/;
/** Deflate expands at most about 1,000 times, so one chunk cannot overshoot the limit by much. */
const CHUNK_BYTES = 8 * 1024;
const MAX_ENTRY_COUNT = 2000;

/** Walks the archive's directory, which a truncated file lacks, without inflating anything. */
function assertArchiveComplete(bytes: Uint8Array): void {
  let entryCount = 0;
  unzipSync(bytes, {
    filter() {
      if (++entryCount > MAX_ENTRY_COUNT) throw new WorkbookError('workbook-too-large');
      return false;
    },
  });
}

/**
 * Returns the text of the workbook's XML parts, by lowercase path. Bytes are counted as they are
 * inflated, because the sizes that an archive declares can be false.
 */
export function unzipWorkbook(bytes: Uint8Array): Map<string, string> {
  assertArchiveComplete(bytes);
  const partsByPath = new Map<string, string>();
  let inflatedByteCount = 0;
  const archive = new Unzip(entry => {
    if (!PART_PATH.test(entry.name)) return;
    if ((entry.originalSize ?? 0) > MAX_FILE_BYTES) throw new WorkbookError('workbook-too-large');
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedByteCount += chunk.length;
      if (inflatedByteCount > MAX_FILE_BYTES) throw new WorkbookError('workbook-too-large');
      chunks.push(chunk);
      if (!isFinal) return;
      const text = decodeText(concatBytes(...chunks));
      if (!text.ok) throw new WorkbookError('unreadable-workbook');
      partsByPath.set(entry.name.toLowerCase(), text.value);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    archive.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
  return partsByPath;
}
