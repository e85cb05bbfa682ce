import { detectEvidenceType, hasPdfEndMarker } from '../../domain/accreditation/evidenceFiles';
import type { FileContent, PickedFile } from '../../platform/types/files';
import type { ImageCodec } from '../../platform/types/scanning';
import { readPickedFile } from '../files/readPickedFile';
import { UserFacingError } from '../userFacingError';

/** About 200 dpi for a photographed A4 page, so that handwriting stays legible. */
const MAX_EVIDENCE_DIMENSION = 2400;

async function assertPdfOpens(images: ImageCodec, file: PickedFile, bytes: Uint8Array) {
  if (!hasPdfEndMarker(bytes)) throw new Error('PDF has no %%EOF marker');
  const pages = await images.openPdfPages(file);
  await pages.close();
}

/** Reads a PDF or picture, judged by its content. Any other or corrupt file is refused. */
export async function readEvidenceFile(images: ImageCodec, file: PickedFile): Promise<FileContent> {
  const { name } = file;
  try {
    // The temporary copy is still needed by the PDF renderer, so it is released below.
    const { bytes } = await readPickedFile({ ...file, release: async () => undefined });
    const type = detectEvidenceType(bytes);
    if (type === null) throw new UserFacingError('accreditation.evidence.wrongType', { name });
    if (type === 'pdf') {
      await assertPdfOpens(images, file, bytes);
      return { name, mimeType: 'application/pdf', bytes };
    }
    const picture = await images.normalizePicture(bytes, MAX_EVIDENCE_DIMENSION);
    return { name, mimeType: picture.mimeType, bytes: picture.bytes };
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError('accreditation.evidence.unreadable', { name }, { cause: error });
  } finally {
    await file.release();
  }
}
