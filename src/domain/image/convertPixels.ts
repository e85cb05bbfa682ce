import type { GreyImage, ImageSize } from './greyImage';

/**
 * Converts interleaved colour pixels to grey. Red and blue weigh the same, so their order does not
 * matter. `colorOffset` is 1 when each pixel starts with an alpha or padding byte.
 */
export function convertToGrey(
  bytes: ArrayLike<number>,
  size: ImageSize,
  colorOffset: number,
): GreyImage {
  'worklet';
  const pixelCount = size.width * size.height;
  const stride = Math.floor(bytes.length / pixelCount);
  const pixels = new Uint8Array(pixelCount);
  for (let index = 0, offset = colorOffset; index < pixelCount; index++, offset += stride) {
    pixels[index] = (bytes[offset] + 2 * bytes[offset + 1] + bytes[offset + 2]) >> 2;
  }
  return { width: size.width, height: size.height, pixels };
}

/** Returns opaque RGBA bytes. Assumes a little-endian processor, as every supported device has. */
export function convertToRgba({ pixels }: GreyImage): ArrayBuffer {
  const words = new Uint32Array(pixels.length);
  for (let index = 0; index < words.length; index++) {
    words[index] = 0xff000000 | (pixels[index] * 0x010101);
  }
  return words.buffer;
}
