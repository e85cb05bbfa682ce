import { PageSizes, PDFDocument } from 'pdf-lib';
import type { GreyImage } from '../../src/domain/image/greyImage';
import { nodeImageCodec } from './nodeImageCodec';

/** Builds a PDF with one JPEG on each A4 page, as a copier does. */
export async function buildScannedPdf(pages: Iterable<GreyImage>): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const image of pages) {
    const page = pdf.addPage(PageSizes.A4);
    page.drawImage(await pdf.embedJpg(await nodeImageCodec.encodeJpeg(image, 75)), page.getSize());
  }
  return pdf.save();
}

/** Returns `page` without its bottom third. */
export function tearPage(page: GreyImage): GreyImage {
  return {
    ...page,
    pixels: page.pixels.slice().fill(255, Math.round(page.pixels.length * (2 / 3))),
  };
}
