import PdfPageImage from '@dariyd/react-native-pdf-page-image';
import { Platform } from 'react-native';
import { MEGABYTE } from '../../domain/common/fileLimits';
import type { GreyImage } from '../../domain/image/greyImage';
import { isBlankPage } from '../../domain/image/isBlankPage';
import type { PickedFile } from '../types/files';
import type { PdfPages } from '../types/scanning';
import { consumeTemporaryImage } from './bitmaps';
import { deleteIfPresent, toFilePath, writeTemporaryFile } from './fileSystem';

/** The library's largest scale, so that `maxDimension` alone sets the size of a rendered page. */
const MAX_SCALE = 10;
const JPEG_QUALITY = 92;
/** Rewriting holds the file in memory several times over. */
const MAX_REWRITTEN_BYTES = 80 * MEGABYTE;

async function renderPage(
  filePath: string,
  pageIndex: number,
  dimension: number,
): Promise<GreyImage> {
  const options = { quality: JPEG_QUALITY, maxDimension: dimension };
  const { uri } = await PdfPageImage.generate(filePath, pageIndex, MAX_SCALE, options);
  return consumeTemporaryImage(toFilePath(uri), dimension);
}

/** Returns the path of a copy without page rotation, or null if no page is rotated. */
async function writeUnrotatedCopy(file: PickedFile): Promise<string | null> {
  const { degrees, PDFDocument } = await import('pdf-lib');
  const pdf = await PDFDocument.load(await file.readBytes());
  const rotatedPages = pdf.getPages().filter(page => page.getRotation().angle !== 0);
  rotatedPages.forEach(page => page.setRotation(degrees(0)));
  return rotatedPages.length > 0 ? writeTemporaryFile('scans.pdf', await pdf.save()) : null;
}

export async function openPdfPages(file: PickedFile): Promise<PdfPages> {
  // The library does not percent-decode a file: URI on Android.
  const filePath = toFilePath(file.uri);
  const { pageCount } = await PdfPageImage.open(filePath);
  // On iOS it draws a rotated page outside the canvas. Copiers often rotate, and the reader needs no rotation.
  let mayNeedCopy = Platform.OS === 'ios' && file.byteLength <= MAX_REWRITTEN_BYTES;
  let copyPath: string | null = null;

  return {
    pageCount,
    async renderPage(pageIndex, dimension) {
      const image = await renderPage(copyPath ?? filePath, pageIndex, dimension);
      if (!mayNeedCopy || !isBlankPage(image)) return image;
      mayNeedCopy = false;
      copyPath = await writeUnrotatedCopy(file);
      return copyPath ? renderPage(copyPath, pageIndex, dimension) : image;
    },
    async close() {
      await PdfPageImage.close(filePath);
      if (!copyPath) return;
      await PdfPageImage.close(copyPath);
      await deleteIfPresent(copyPath);
    },
  };
}
