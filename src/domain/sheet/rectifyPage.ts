import type { GreyImage } from '../image/greyImage';
import { interpolateOffset, projectPoint } from './geometry';
import { samplePoint } from './reader/sampling';
import type { Homography, SheetReading } from './reading';
import { warpImage } from './warpImage';

const PIXELS_PER_MM = 4.5;
/** Wider than a filled bubble or a marker's core, so that one of the samples lands on paper. */
const PAPER_SAMPLE_DISTANCE = 3;
/** Paper grain and sensor noise above this share of the local light become white. */
const WHITE_POINT = 0.93;
const MIN_PAPER_LEVEL = 24;

function estimatePaperLevel(image: GreyImage, matrix: Homography, x: number, y: number): number {
  let paperLevel = MIN_PAPER_LEVEL;
  for (let row = -1; row <= 1; row++) {
    for (let column = -1; column <= 1; column++) {
      const sampleX = x + column * PAPER_SAMPLE_DISTANCE;
      const sampleY = y + row * PAPER_SAMPLE_DISTANCE;
      paperLevel = Math.max(paperLevel, samplePoint(image, projectPoint(matrix, sampleX, sampleY)));
    }
  }
  return paperLevel;
}

/** Redraws the page that was read from `image` upright, flat and evenly lit, edge to edge. */
export function rectifyPage(image: GreyImage, { layout, geometry }: SheetReading): GreyImage {
  const { homography, displacements } = geometry;
  const width = Math.round(layout.width * PIXELS_PER_MM);
  const scale = width / layout.width;
  return warpImage(image, { width, height: Math.round(layout.height * scale) }, (column, row) => {
    const offset = interpolateOffset(displacements, column / scale, row / scale);
    const x = column / scale + offset.x;
    const y = row / scale + offset.y;
    const position = projectPoint(homography, x, y);
    const gain = 255 / (WHITE_POINT * estimatePaperLevel(image, homography, x, y));
    return { x: position.x, y: position.y, gain };
  });
}
