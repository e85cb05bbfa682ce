import { getDisplaySize } from '../../domain/bank/questionPictures';
import type { Picture } from '../../domain/richText/richText';
import type { FileAccess, FileContent } from '../../platform/types/files';
import type { ImageCodec } from '../../platform/types/scanning';
import { readPickedFile } from '../files/readPickedFile';
import { UserFacingError } from '../userFacingError';

/** Resolves null when the user cancels. The file is saved later, with its question. */
export async function pickPicture(
  { files, images }: { files: FileAccess; images: ImageCodec },
  fileId: string,
): Promise<{ picture: Picture; file: FileContent } | null> {
  const [picked] = await files.pickPhotos();
  if (!picked) return null;
  const { name, bytes: sourceBytes } = await readPickedFile(picked);
  const { bytes, mimeType, ...size } = await images.normalizePicture(sourceBytes).catch(cause => {
    throw new UserFacingError('bank.errors.pictureUnreadable', { name }, { cause });
  });
  return {
    picture: { kind: 'picture', fileId, description: '', ...getDisplaySize(size) },
    file: { name, mimeType, bytes },
  };
}
