import type { GreyImage } from '../../image/greyImage';
import { computeHomography, listCorners, projectPoint } from '../geometry';
import type { Box, Point } from '../layout';
import type { Homography } from '../reading';
import {
  CODE_BLOCK_COLUMN_COUNT,
  CODE_BLOCKS,
  CODE_CELL_SIZE,
  CODE_FRAME,
  decodeSheetCode,
  type SheetCode,
} from '../sheetCode';
import { samplePoint } from './sampling';

/** Marker orders for four rotations, and for the same four in a mirrored image. */
const ORIENTATIONS = [1, 3].flatMap(step =>
  [0, 2, 1, 3].map(start => [0, 1, 2, 3].map(index => (start + index * step) % 4)),
);
/** Bent paper shifts a cell by about this fraction of its distance from the nearest marker. */
const DRIFT_RATES = [0, -0.02, 0.02, -0.04, 0.04];
const FLAT_DRIFTS = [{ x: 0, y: 0 }];
const BENT_DRIFTS = DRIFT_RATES.flatMap(y => DRIFT_RATES.map(x => ({ x, y })));
const KEPT_READING_COUNT = 3;
const BLACK_THRESHOLD = 0.55;
/** The share of the light that the deepest expected shadow leaves. */
const MIN_LIGHT_RATIO = 0.45;
/** Of a block's 32 cells. A staple or a pen stroke spoils a few; a wrong corner spoils half. */
const MAX_COPY_DIFFERENCE = 8;
const MAX_BENT_COPY_DIFFERENCE = 13;

interface BlockReading {
  bits: number[];
  /** High when the cells are far from the threshold, with bare paper above and below them. */
  clarity: number;
}

interface LocatedCode {
  code: SheetCode;
  /** The marker centres in the image, in the layout's order. */
  corners: Point[];
}

function readDriftedBlock(
  image: GreyImage,
  matrix: Homography,
  cells: Box[],
  drift: Point,
): BlockReading {
  function sampleCell(left: number, top: number): number {
    const x = left + CODE_CELL_SIZE / 2;
    const y = top + CODE_CELL_SIZE / 2;
    const distance = Math.min(x, CODE_FRAME.width - x);
    return samplePoint(image, projectPoint(matrix, x + drift.x * distance, y + drift.y * distance));
  }

  const above = cells[0].y - CODE_CELL_SIZE;
  const below = cells[cells.length - 1].y + CODE_CELL_SIZE;
  const paperLevels = cells
    .slice(0, CODE_BLOCK_COLUMN_COUNT)
    .map(({ x }) => Math.min(sampleCell(x, above), sampleCell(x, below)));
  const maxPaperLevel = Math.max(1, ...paperLevels);
  let clarity = 0;
  const bits = cells.map(({ x, y }, index) => {
    const paperLevel = paperLevels[index % CODE_BLOCK_COLUMN_COUNT];
    const reflectance = sampleCell(x, y) / Math.max(paperLevel, MIN_LIGHT_RATIO * maxPaperLevel);
    clarity += Math.abs(Math.min(1, reflectance) - BLACK_THRESHOLD) + paperLevel / maxPaperLevel;
    return Number(reflectance < BLACK_THRESHOLD);
  });
  return { bits, clarity };
}

/** Reads a block once for each of `drifts`, and returns the clearest readings. */
function readBlock(
  image: GreyImage,
  matrix: Homography,
  cells: Box[],
  drifts: Point[],
): number[][] {
  const readings = drifts.map(drift => readDriftedBlock(image, matrix, cells, drift));
  readings.sort((first, second) => second.clarity - first.clarity);
  const distinctBits = new Map(readings.map(({ bits }) => [bits.join(''), bits]));
  return [...distinctBits.values()].filter(bits => bits.includes(1)).slice(0, KEPT_READING_COUNT);
}

function countDifferences(first: number[], second: number[]): number {
  return first.filter((bit, index) => bit !== second[index]).length;
}

/** Returns the readings of both copies of one half of the code, or none if the copies disagree. */
function mergeCopies(top: number[][], bottom: number[][], maxDifference: number): number[][] {
  const doCopiesAgree = top.some(first =>
    bottom.some(second => countDifferences(first, second) <= maxDifference),
  );
  return doCopiesAgree ? [...top, ...bottom] : [];
}

function listBitCandidates(blocks: number[][][], maxDifference: number): number[][] {
  const [topLeft, topRight, bottomLeft, bottomRight] = blocks;
  const rightHalves = mergeCopies(topRight, bottomRight, maxDifference);
  return mergeCopies(topLeft, bottomLeft, maxDifference).flatMap(left =>
    rightHalves.map(right => [...left, ...right]),
  );
}

function decodeBlocks(blocks: number[][][]): SheetCode | null {
  for (const bits of listBitCandidates(blocks, MAX_COPY_DIFFERENCE)) {
    const code = decodeSheetCode(bits);
    if (code) return code;
  }
  return null;
}

/** Finds the orientation of the clockwise `quad` in which the sheet code passes its checksum. */
export function readSheetCode(image: GreyImage, quad: Point[]): LocatedCode | null {
  const plausibleOrientations: { corners: Point[]; matrix: Homography }[] = [];
  for (const order of ORIENTATIONS) {
    const corners = order.map(index => quad[index]);
    const matrix = computeHomography(listCorners(CODE_FRAME), corners);
    const blocks = CODE_BLOCKS.map(cells => readBlock(image, matrix, cells, FLAT_DRIFTS));
    const code = decodeBlocks(blocks);
    if (code) return { code, corners };
    const isPlausible = listBitCandidates(blocks, MAX_BENT_COPY_DIFFERENCE).length > 0;
    if (isPlausible) plausibleOrientations.push({ corners, matrix });
  }
  for (const { corners, matrix } of plausibleOrientations) {
    const code = decodeBlocks(
      CODE_BLOCKS.map(cells => readBlock(image, matrix, cells, BENT_DRIFTS)),
    );
    if (code) return { code, corners };
  }
  return null;
}
