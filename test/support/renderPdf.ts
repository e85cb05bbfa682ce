import { createCanvas } from '@napi-rs/canvas';
import type { PDFPageProxy } from 'pdfjs-dist';
import { createRange } from '../../src/domain/common/collections';
import { collapseWhitespace } from '../../src/domain/common/text';

const POINTS_PER_INCH = 72;

interface RenderedPage {
  width: number;
  height: number;
  /** One byte a pixel, row by row: 0 is black and 255 is white. */
  pixels: Uint8Array;
  encodePng(): Buffer;
}

interface RenderOptions {
  dpi?: number;
  /** Counted from 1. Defaults to every page. */
  pageNumbers?: number[];
}

async function mapPages<Value>(
  bytes: Uint8Array,
  mapPage: (page: PDFPageProxy) => Promise<Value>,
  pageNumbers?: number[],
): Promise<Value[]> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await pdfjs.getDocument({ data: new Uint8Array(bytes), stopAtErrors: true }).promise;
  try {
    const allPageNumbers = createRange(pdf.numPages, 1);
    const values: Value[] = [];
    for (const pageNumber of pageNumbers ?? allPageNumbers) {
      values.push(await mapPage(await pdf.getPage(pageNumber)));
    }
    return values;
  } finally {
    await pdf.destroy();
  }
}

async function renderPage(page: PDFPageProxy, dpi: number): Promise<RenderedPage> {
  const viewport = page.getViewport({ scale: dpi / POINTS_PER_INCH });
  const width = Math.round(viewport.width);
  const height = Math.round(viewport.height);
  const canvas = createCanvas(width, height);
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  const { data: rgba } = canvas.getContext('2d').getImageData(0, 0, width, height);
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * 4;
    pixels[index] = (rgba[offset] * 77 + rgba[offset + 1] * 150 + rgba[offset + 2] * 29) >> 8;
  }
  return { width, height, pixels, encodePng: () => canvas.toBuffer('image/png') };
}

export function renderPdfPages(bytes: Uint8Array, options: RenderOptions = {}) {
  return mapPages(bytes, page => renderPage(page, options.dpi ?? 100), options.pageNumbers);
}

/** Returns each page's text in drawing order, with every run of white space as one space. */
export function extractPdfText(bytes: Uint8Array): Promise<string[]> {
  return mapPages(bytes, async page => {
    const { items } = await page.getTextContent();
    const text = items.map(item => ('str' in item ? item.str : '')).join(' ');
    return collapseWhitespace(text);
  });
}

/** Counts the pixels darker than mid-grey inside `region` (in pixels; the page by default). */
export function countDarkPixels(
  page: RenderedPage,
  region = { x: 0, y: 0, width: page.width, height: page.height },
): number {
  let darkPixelCount = 0;
  for (let y = region.y; y < region.y + region.height; y++) {
    for (let x = region.x; x < region.x + region.width; x++) {
      if (page.pixels[y * page.width + x] < 128) darkPixelCount++;
    }
  }
  return darkPixelCount;
}
