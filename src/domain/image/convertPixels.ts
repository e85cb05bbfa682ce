import type { GreyImage, ImageSize } from './greyImage';

// Both conversions assume a little-endian processor, as every supported device has.

/**
 * Takes the green channel of four-byte pixels, in which pencil and black, blue and red ink are all
 * dark. `colorOffset` is 1 when each pixel starts with an alpha or padding byte.
 */
export function convertToGrey(
  bytes: Uint8Array | Uint8ClampedArray,
  size: ImageSize,
  colorOffset: number,
): GreyImage {
  'worklet';
  // Green is moved to the low byte of each word, which is all that the Uint8Array constructor keeps.
  // Both steps run natively; a loop takes several times as long without a JIT.
  const words = new Uint32Array(size.width * size.height);
  new Uint8Array(words.buffer).set(bytes.subarray(colorOffset + 1, words.byteLength));
  return { width: size.width, height: size.height, pixels: new Uint8Array(words) };
}

/** Returns opaque RGBA bytes. */
export function convertToRgba({ pixels }: GreyImage): ArrayBuffer {
  const words = new Uint32Array(pixels.length);
  for (let index = 0; index < words.length; index++) {
    words[index] = 0xff000000 | (pixels[index] * 0x010101);
  }
  return words.buffer;
}
