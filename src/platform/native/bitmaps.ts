import { Platform } from 'react-native';
import { type Image, Images } from 'react-native-nitro-image';
import { convertToGrey } from '../../domain/image/convertPixels';
import type { GreyImage } from '../../domain/image/greyImage';
import { limitSize } from '../../domain/image/picture';
import { deleteIfPresent } from './fileSystem';

const WHITE = { r: 1, g: 1, b: 1 };

/** For each EXIF orientation: mirror horizontally first, then rotate clockwise by `degrees`. */
const EXIF_TRANSFORMS: Partial<Record<number, { isMirrored: boolean; degrees: number }>> = {
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 270 },
};

export function decodeBitmap(bytes: Uint8Array): Promise<Image> {
  // Both platforms' decoders read the size and format from the buffer, and ignore the other fields.
  const { buffer } = bytes.slice();
  return Images.loadFromEncodedImageDataAsync({ buffer, width: 0, height: 0, imageFormat: 'jpg' });
}

/** Redraws `bitmap` on white, scaled down to `maxDimension`, and disposes of it. */
export async function flattenBitmap(bitmap: Image, maxDimension: number): Promise<Image> {
  const { width, height } = limitSize(bitmap, maxDimension);
  // On Android, renderInto scales without filtering, which breaks up thin lines.
  const scaled = width < bitmap.width ? await bitmap.resizeAsync(width, height) : bitmap;
  // Without an alpha channel, Android would allocate 16-bit colour.
  const background = await Images.createBlankImageAsync(width, height, true, WHITE);
  try {
    return await background.renderIntoAsync(scaled, 0, 0, width, height);
  } finally {
    new Set([background, scaled, bitmap]).forEach(image => image.dispose());
  }
}

/** iOS applies EXIF orientation when it draws; Android's decoder ignores it. */
export async function applyExifOrientation(bitmap: Image, sourceBytes: Uint8Array): Promise<Image> {
  if (Platform.OS !== 'android') return bitmap;
  const { readExifOrientation } = await import('./readExifOrientation');
  const transform = EXIF_TRANSFORMS[await readExifOrientation(sourceBytes)];
  if (!transform) return bitmap;
  const mirrored = transform.isMirrored ? await bitmap.mirrorHorizontallyAsync() : bitmap;
  return mirrored.rotateAsync(transform.degrees);
}

/** Converts `bitmap` to grey pixels and disposes of it. */
export async function toGreyImage(bitmap: Image, maxDimension: number): Promise<GreyImage> {
  const flattened = await flattenBitmap(bitmap, maxDimension);
  try {
    const pixelData = await flattened.toRawPixelDataAsync();
    const colorOffset = /^[AX]/.test(pixelData.pixelFormat) ? 1 : 0;
    return convertToGrey(new Uint8Array(pixelData.buffer), pixelData, colorOffset);
  } finally {
    flattened.dispose();
  }
}

/** Decodes the unencrypted picture at `filePath`, and deletes the file. */
export async function consumeTemporaryImage(
  filePath: string,
  maxDimension: number,
): Promise<GreyImage> {
  try {
    return await toGreyImage(await Images.loadFromFileAsync(filePath), maxDimension);
  } finally {
    await deleteIfPresent(filePath);
  }
}
