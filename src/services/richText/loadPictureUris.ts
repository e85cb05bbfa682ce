import { toBase64 } from '@exodus/bytes/base64.js';
import type { FileContent } from '../../platform/types/files';
import type { RecordReader } from '../workspace/recordReader';

export function toDataUri({ mimeType, bytes }: Omit<FileContent, 'name'>): string {
  return `data:${mimeType};base64,${toBase64(bytes)}`;
}

/** Returns a data URI by file id. A file that is deleted or not synced yet has no entry. */
export async function loadPictureUris(
  reader: Pick<RecordReader, 'readFile'>,
  fileIds: readonly string[],
): Promise<Record<string, string>> {
  const uris: Record<string, string> = {};
  for (const fileId of new Set(fileIds)) {
    const file = await reader.readFile(fileId);
    if (file) uris[fileId] = toDataUri(file);
  }
  return uris;
}
