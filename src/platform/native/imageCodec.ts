import PdfPageImage from '@dariyd/react-native-pdf-page-image';
import { Images } from 'react-native-nitro-image';
import { convertToRgba } from '../../domain/image/convertPixels';
import {
  choosePictureType,
  MAX_PICTURE_DIMENSION,
  PICTURE_JPEG_QUALITY,
} from '../../domain/image/picture';
import type { ImageCodec } from '../types/scanning';
import {
  applyExifOrientation,
  consumeTemporaryImage,
  decodeBitmap,
  flattenBitmap,
  toGreyImage,
} from './bitmaps';
import { toFilePath } from './fileSystem';

/** The library's largest scale, so that `maxDimension` alone sets the size of a rendered page. */
const MAX_PDF_SCALE = 10;
const PDF_PAGE_JPEG_QUALITY = 92;

export const nativeImageCodec: ImageCodec = {
  async decodeGreyImage(source, maxDimension) {
    const bitmap = await (source instanceof Uint8Array
      ? decodeBitmap(source)
      : Images.loadFromFileAsync(toFilePath(source.uri)));
    return toGreyImage(bitmap, maxDimension);
  },

  async encodeJpeg(image, quality) {
    const bitmap = await Images.loadFromRawPixelDataAsync({
      buffer: convertToRgba(image),
      width: image.width,
      height: image.height,
      pixelFormat: 'RGBA',
    });
    try {
      return new Uint8Array((await bitmap.toEncodedImageDataAsync('jpg', quality)).buffer);
    } finally {
      bitmap.dispose();
    }
  },

  async normalizePicture(bytes, maxDimension = MAX_PICTURE_DIMENSION) {
    const flattened = await flattenBitmap(await decodeBitmap(bytes), maxDimension);
    const upright = await applyExifOrientation(flattened, bytes);
    const mimeType = choosePictureType(bytes);
    const { buffer, width, height } = await upright.toEncodedImageDataAsync(
      mimeType === 'image/png' ? 'png' : 'jpg',
      PICTURE_JPEG_QUALITY,
    );
    return { width, height, mimeType, bytes: new Uint8Array(buffer) };
  },

  async openPdfPages(file) {
    // The library does not percent-decode a file: URI on Android.
    const filePath = toFilePath(file.uri);
    const { pageCount } = await PdfPageImage.open(filePath);
    return {
      pageCount,
      close: () => PdfPageImage.close(filePath),
      async renderPage(pageIndex, dimension) {
        const { uri } = await PdfPageImage.generate(filePath, pageIndex, MAX_PDF_SCALE, {
          quality: PDF_PAGE_JPEG_QUALITY,
          maxDimension: dimension,
        });
        return consumeTemporaryImage(toFilePath(uri), dimension);
      },
    };
  },
};
