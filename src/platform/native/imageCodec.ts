import { Images } from 'react-native-nitro-image';
import { convertToRgba } from '../../domain/image/convertPixels';
import {
  choosePictureType,
  MAX_PICTURE_DIMENSION,
  PICTURE_JPEG_QUALITY,
} from '../../domain/image/picture';
import type { ImageCodec } from '../types/scanning';
import { applyExifOrientation, decodeBitmap, flattenBitmap, toGreyImage } from './bitmaps';
import { toFilePath } from './fileSystem';
import { openPdfPages } from './openPdfPages';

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
    const mimeType = choosePictureType(bytes, upright);
    const { buffer, width, height } = await upright.toEncodedImageDataAsync(
      mimeType === 'image/png' ? 'png' : 'jpg',
      PICTURE_JPEG_QUALITY,
    );
    return { width, height, mimeType, bytes: new Uint8Array(buffer) };
  },

  openPdfPages,
};
