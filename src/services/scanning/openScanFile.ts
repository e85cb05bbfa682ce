import { MEGABYTE } from '../../domain/common/fileLimits';
import type { Result } from '../../domain/common/result';
import { MAX_SCAN_FILE_MEGABYTES, STILL_DIMENSION } from '../../domain/grading/scanLimits';
import type { GreyImage } from '../../domain/image/greyImage';
import type { PickedFile } from '../../platform/types/files';
import type { ImageCodec, PdfPages } from '../../platform/types/scanning';

export interface FileRefusal {
  cause: 'file-too-large' | 'unreadable-file';
}

export function isPdfFile({ name, mimeType }: PickedFile): boolean {
  return mimeType === 'application/pdf' || /\.pdf$/i.test(name);
}

/** Opens a PDF, or a picture as a document of one page. */
export async function openScanFile(
  images: ImageCodec,
  file: PickedFile,
): Promise<Result<PdfPages, FileRefusal>> {
  if (file.byteLength > MAX_SCAN_FILE_MEGABYTES * MEGABYTE)
    return { ok: false, cause: 'file-too-large' };
  // Apple's decoders would return the first page of a TIFF and silently drop the others.
  if (/\.tiff?$/i.test(file.name)) return { ok: false, cause: 'unreadable-file' };
  if (isPdfFile(file)) {
    const pages = await images.openPdfPages(file).catch(() => null);
    return pages ? { ok: true, value: pages } : { ok: false, cause: 'unreadable-file' };
  }
  const picture: PdfPages = {
    pageCount: 1,
    renderPage: (_, dimension) => images.decodeGreyImage(file, dimension),
    close: async () => undefined,
  };
  return { ok: true, value: picture };
}

/** True for the pages that hold the backs of the sheets in a double-sided scan. */
export function canBeBackSide(pageIndex: number): boolean {
  return pageIndex % 2 === 1;
}

/** Resolves null for a page that does not exist or cannot be decoded. */
export async function decodePage(pages: PdfPages, pageIndex: number): Promise<GreyImage | null> {
  if (pageIndex >= pages.pageCount) return null;
  return pages.renderPage(pageIndex, STILL_DIMENSION).catch(() => null);
}

/**
 * Visits each page while the next one is decoded, and then closes `pages`. `image` is null for a
 * page that could not be decoded.
 */
export async function forEachPage(
  pages: PdfPages,
  signal: AbortSignal,
  visitPage: (image: GreyImage | null, pageIndex: number) => Promise<void>,
): Promise<void> {
  let decoding = decodePage(pages, 0);
  try {
    for (let pageIndex = 0; pageIndex < pages.pageCount && !signal.aborted; pageIndex++) {
      const image = await decoding;
      decoding = decodePage(pages, pageIndex + 1);
      await visitPage(image, pageIndex);
    }
  } finally {
    await decoding;
    await pages.close();
  }
}
