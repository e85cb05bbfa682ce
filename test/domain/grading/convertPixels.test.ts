import { expect, it } from 'vitest';
import { convertToGrey, convertToRgba } from '../../../src/domain/image/convertPixels';

const SIZE = { width: 2, height: 1 };

it.each([
  ['RGBA', [1, 20, 3, 255, 4, 50, 6, 255], 0],
  ['ARGB', [255, 1, 20, 3, 255, 4, 50, 6], 1],
])('takes the green channel of %s pixels', (_, bytes, colorOffset) => {
  expect([...convertToGrey(new Uint8Array(bytes), SIZE, colorOffset).pixels]).toEqual([20, 50]);
});

it('expands grey pixels to opaque RGBA', () => {
  const rgba = new Uint8Array(convertToRgba({ ...SIZE, pixels: new Uint8Array([7, 200]) }));
  expect([...rgba]).toEqual([7, 7, 7, 255, 200, 200, 200, 255]);
});
