import type { ImageSize } from './greyImage';

export interface Picture extends ImageSize {
  mimeType: 'image/png' | 'image/jpeg';
  bytes: Uint8Array;
}

/** 200 dpi across the text width of an A4 page, with room to spare. */
export const MAX_PICTURE_DIMENSION = 1600;
export const PICTURE_JPEG_QUALITY = 85;

/** PNG and GIF files usually hold diagrams, which JPEG would blur. */
export function choosePictureType(sourceBytes: Uint8Array): Picture['mimeType'] {
  const signature = String.fromCharCode(...sourceBytes.subarray(0, 4));
  return signature === '\x89PNG' || signature === 'GIF8' ? 'image/png' : 'image/jpeg';
}

/** Scales `size` down, never up, until neither side exceeds `maxDimension`. */
export function limitSize({ width, height }: ImageSize, maxDimension: number): ImageSize {
  'worklet';
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
