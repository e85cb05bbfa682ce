import type { ImageSize } from './greyImage';

export interface Picture extends ImageSize {
  mimeType: 'image/png' | 'image/jpeg';
  bytes: Uint8Array;
}

/** 200 dpi across the text width of an A4 page, with room to spare. */
export const MAX_PICTURE_DIMENSION = 1600;
export const PICTURE_JPEG_QUALITY = 85;
/** pdf-lib recompresses a PNG in one blocking call, which takes seconds for a large one on a phone. */
const MAX_PNG_PIXEL_COUNT = 400_000;

/** PNG and GIF files usually hold diagrams, which JPEG would blur at a small size. */
export function choosePictureType(
  sourceBytes: Uint8Array,
  outputSize: ImageSize,
): Picture['mimeType'] {
  if (outputSize.width * outputSize.height > MAX_PNG_PIXEL_COUNT) return 'image/jpeg';
  const signature = String.fromCharCode(...sourceBytes.subarray(0, 4));
  return signature === '\x89PNG' || signature === 'GIF8' ? 'image/png' : 'image/jpeg';
}

/** Scales `size` down, never up, until neither side exceeds `maxDimension`. */
export function limitSize({ width, height }: ImageSize, maxDimension: number): ImageSize {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
