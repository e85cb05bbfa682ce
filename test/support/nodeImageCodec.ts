import sharp from 'sharp';
import {
  choosePictureType,
  limitSize,
  MAX_PICTURE_DIMENSION,
} from '../../src/domain/image/picture';
import type { PickedFile } from '../../src/platform/types/files';
import type { ImageCodec } from '../../src/platform/types/scanning';
import { extractPdfText, renderPdfPages } from './renderPdf';

const A4_HEIGHT_INCHES = 297 / 25.4;
const MAX_SHARP_DIMENSION = 16_383;

function decodeWithin(bytes: Uint8Array, maxDimension: number) {
  const dimension = Math.min(maxDimension, MAX_SHARP_DIMENSION);
  return sharp(bytes)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(dimension, dimension, { fit: 'inside', withoutEnlargement: true });
}

export const nodeImageCodec: ImageCodec = {
  async decodeGreyImage(source, maxDimension) {
    const bytes = source instanceof Uint8Array ? source : await source.readBytes();
    const { data, info } = await decodeWithin(bytes, maxDimension)
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, pixels: new Uint8Array(data) };
  },

  async encodeJpeg({ width, height, pixels }, quality) {
    const image = sharp(pixels, { raw: { width, height, channels: 1 } });
    return new Uint8Array(await image.jpeg({ quality }).toBuffer());
  },

  async normalizePicture(bytes, maxDimension = MAX_PICTURE_DIMENSION) {
    const mimeType = choosePictureType(
      bytes,
      limitSize(await sharp(bytes).metadata(), maxDimension),
    );
    const { data, info } = await decodeWithin(bytes, maxDimension)
      .toFormat(mimeType === 'image/png' ? 'png' : 'jpeg')
      .toBuffer({ resolveWithObject: true });
    return { mimeType, width: info.width, height: info.height, bytes: new Uint8Array(data) };
  },

  async openPdfPages(file) {
    const bytes = await file.readBytes();
    return {
      pageCount: (await extractPdfText(bytes)).length,
      close: async () => undefined,
      async renderPage(pageIndex, dimension) {
        const options = { dpi: dimension / A4_HEIGHT_INCHES, pageNumbers: [pageIndex + 1] };
        return (await renderPdfPages(bytes, options))[0];
      },
    };
  },
};

export function buildPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return {
    name,
    mimeType: '',
    byteLength: bytes.length,
    uri: `file:///${name}`,
    readBytes: async () => bytes,
    release: async () => undefined,
  };
}
