import { convertToRgba } from '../../domain/image/convertPixels';
import {
  choosePictureType,
  limitSize,
  MAX_PICTURE_DIMENSION,
  PICTURE_JPEG_QUALITY,
} from '../../domain/image/picture';
import type { ImageCodec } from '../types/scanning';
import { drawGreyImage, encodeCanvas, readGreyImage, withCanvas } from './canvas';
import { openPdfDocument } from './openPdfDocument';

async function withBitmap<Value>(bytes: Uint8Array, work: (bitmap: ImageBitmap) => Promise<Value>) {
  const bitmap = await createImageBitmap(new Blob([bytes as BlobPart]));
  try {
    return await work(bitmap);
  } finally {
    bitmap.close();
  }
}

export const webImageCodec: ImageCodec = {
  async decodeGreyImage(source, maxDimension) {
    const bytes = source instanceof Uint8Array ? source : await source.readBytes();
    return withBitmap(bytes, bitmap => drawGreyImage(bitmap, limitSize(bitmap, maxDimension)));
  },

  encodeJpeg: (image, quality) =>
    withCanvas(image, context => {
      const rgba = new Uint8ClampedArray(convertToRgba(image));
      context.putImageData(new ImageData(rgba, image.width), 0, 0);
      return encodeCanvas(context, 'image/jpeg', quality);
    }),

  normalizePicture: (bytes, maxDimension = MAX_PICTURE_DIMENSION) =>
    withBitmap(bytes, bitmap => {
      const size = limitSize(bitmap, maxDimension);
      const mimeType = choosePictureType(bytes, size);
      return withCanvas(size, async context => {
        context.drawImage(bitmap, 0, 0, size.width, size.height);
        return {
          ...size,
          mimeType,
          bytes: await encodeCanvas(context, mimeType, PICTURE_JPEG_QUALITY),
        };
      });
    }),

  async openPdfPages(file) {
    const pdf = await openPdfDocument(await file.readBytes());
    return {
      pageCount: pdf.numPages,
      close: () => pdf.destroy(),
      async renderPage(pageIndex, dimension) {
        const page = await pdf.getPage(pageIndex + 1);
        const { width, height } = page.getViewport({ scale: 1 });
        const viewport = page.getViewport({ scale: dimension / Math.max(width, height) });
        try {
          return await withCanvas(viewport, async context => {
            // The display intent waits for animation frames, which stop in a background tab.
            await page.render({ canvas: context.canvas, viewport, intent: 'print' }).promise;
            return readGreyImage(context);
          });
        } finally {
          page.cleanup();
        }
      },
    };
  },
};
