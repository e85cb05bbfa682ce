import { MAX_FILE_BYTES, MEGABYTE } from '../../domain/common/fileLimits';
import type { FileContent, PickedFile } from '../../platform/types/files';
import { UserFacingError } from '../userFacingError';

/** Reads `file` unless it is larger than `maxBytes`, and deletes its temporary copy. */
export async function readPickedFile(
  file: PickedFile,
  maxBytes = MAX_FILE_BYTES,
): Promise<FileContent> {
  try {
    if (file.byteLength > maxBytes) {
      throw new UserFacingError('common.errors.fileTooLarge', {
        name: file.name,
        limit: maxBytes / MEGABYTE,
      });
    }
    return { name: file.name, mimeType: file.mimeType, bytes: await file.readBytes() };
  } finally {
    await file.release();
  }
}
