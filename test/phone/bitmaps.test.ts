import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import sharp from 'sharp';
import { applyExifOrientation, toGreyImage } from '../../src/platform/native/bitmaps';

jest.mock('react-native-nitro-image', () => ({ Images: { createBlankImageAsync: jest.fn() } }));
jest.mock('../../src/platform/native/fileSystem', () => ({}));

/** A bitmap that ignores EXIF orientation, as Android's does. */
function createBitmap(encodedBytes: Buffer) {
  const applyTransform = async (image: sharp.Sharp) => createBitmap(await image.png().toBuffer());
  return {
    encodedBytes,
    mirrorHorizontallyAsync: () => applyTransform(sharp(encodedBytes).flop()),
    rotateAsync: (degrees: number) => applyTransform(sharp(encodedBytes).rotate(degrees)),
  };
}

test.each(['RGBA', 'BGRA', 'ARGB', 'ABGR', 'XRGB'])(
  'grey pixels are the green channel of %s pixels',
  async pixelFormat => {
    const size = { width: 2, height: 1 };
    const encodePixel = (green: number) =>
      [...pixelFormat].map(name => (name === 'G' ? green : 255));
    const { buffer } = Uint8Array.from([10, 20].flatMap(encodePixel));
    const bitmap = {
      ...size,
      dispose: jest.fn(),
      renderIntoAsync: async () => bitmap,
      toRawPixelDataAsync: async () => ({ ...size, buffer, pixelFormat }),
    };
    jest.mocked(Images.createBlankImageAsync).mockResolvedValue(bitmap);
    expect(await toGreyImage(bitmap, 100)).toEqual({ ...size, pixels: Uint8Array.of(10, 20) });
  },
);

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a photo with EXIF orientation %i is turned upright on Android',
  async orientation => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const raw = { width: 3, height: 2, channels: 1 } as const;
    const jpeg = await sharp(Buffer.of(0, 50, 100, 150, 200, 250), { raw })
      .withMetadata({ orientation })
      .jpeg({ quality: 100 })
      .toBuffer();
    const { encodedBytes } = await applyExifOrientation(createBitmap(jpeg), new Uint8Array(jpeg));
    const expectedPixels = await sharp(jpeg).autoOrient().raw().toBuffer();
    expect(await sharp(encodedBytes).raw().toBuffer()).toEqual(expectedPixels);
  },
);
