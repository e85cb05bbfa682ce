import { MAX_FILE_BYTES, MEGABYTE } from '../../domain/common/fileLimits';
import type { FileAccess, FileContent, PickedFile } from '../../platform/types/files';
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

/** Opens the file browser and reads the chosen file. Resolves null when the user cancels. */
export async function pickAndReadFile(files: FileAccess): Promise<FileContent | null> {
  const [file] = await files.pickFiles();
  return file ? readPickedFile(file) : null;
}
