import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { createRange } from '../common/collections';
import type { Box, SheetLayout, SheetTags } from './layout';

/*
 * The markers, the cell positions, the checksum and the version field are the same in every
 * format version. That is what lets a release recognise a sheet printed by a later one.
 */

export const SHEET_FORMAT_VERSION = 1;

export interface SheetCode extends SheetTags {
  formatVersion: number;
  /** 1 on a named sheet, whose number and booklet are printed; otherwise 0. */
  namedFlag: number;
  pageIndex: number;
}

const FIELD_BIT_COUNTS: Record<keyof SheetCode, number> = {
  formatVersion: 4,
  examTag: 12,
  generationTag: 6,
  namedFlag: 1,
  layoutTag: 20,
  pageIndex: 5,
};
const FIELDS = Object.keys(FIELD_BIT_COUNTS) as (keyof SheetCode)[];
const CHECKSUM_BIT_COUNT = 16;

/** The distance between marker centres on A4. Other paper sizes scale the cells with the markers. */
export const CODE_FRAME = { width: 182, height: 269 };
export const CODE_CELL_SIZE = 2.6;
export const CODE_BLOCK_COLUMN_COUNT = 16;
const BLOCK_ROW_COUNT = 2;
const BLOCK_INSET = 10;

function listBlockCells(left: number, top: number): Box[] {
  return createRange(CODE_BLOCK_COLUMN_COUNT * BLOCK_ROW_COUNT).map(index => ({
    x: left + (index % CODE_BLOCK_COLUMN_COUNT) * CODE_CELL_SIZE,
    y: top + Math.floor(index / CODE_BLOCK_COLUMN_COUNT) * CODE_CELL_SIZE,
    width: CODE_CELL_SIZE,
    height: CODE_CELL_SIZE,
  }));
}

/**
 * One block of cells beside each marker, relative to the top left marker's centre. The two top
 * blocks hold the code's halves, and the two bottom blocks repeat them.
 */
export const CODE_BLOCKS: Box[][] = [-BLOCK_ROW_COUNT * CODE_CELL_SIZE, CODE_FRAME.height].flatMap(
  top => [
    listBlockCells(BLOCK_INSET, top),
    listBlockCells(CODE_FRAME.width - BLOCK_INSET - CODE_BLOCK_COLUMN_COUNT * CODE_CELL_SIZE, top),
  ],
);

function convertToBits(value: number, bitCount: number): number[] {
  return createRange(bitCount).map(index => (value >> (bitCount - 1 - index)) & 1);
}

function convertToNumber(bits: number[]): number {
  return bits.reduce((value, bit) => value * 2 + bit, 0);
}

/** CRC-16/CCITT-FALSE. */
function computeChecksum(bits: number[]): number {
  return bits.reduce(
    (crc, bit) => ((crc << 1) & 0xffff) ^ ((crc >> 15) ^ bit ? 0x1021 : 0),
    0xffff,
  );
}

export function computeTag(field: keyof SheetTags, text: string): number {
  const [first, second, third] = sha256(utf8ToBytes(text));
  return ((first << 16) | (second << 8) | third) >> (24 - FIELD_BIT_COUNTS[field]);
}

export function encodeSheetCode(code: SheetCode): number[] {
  const payload = FIELDS.flatMap(field => convertToBits(code[field], FIELD_BIT_COUNTS[field]));
  return [...payload, ...convertToBits(computeChecksum(payload), CHECKSUM_BIT_COUNT)];
}

/** Returns null when the checksum in `bits` does not match. */
export function decodeSheetCode(bits: number[]): SheetCode | null {
  const payload = bits.slice(0, -CHECKSUM_BIT_COUNT);
  if (computeChecksum(payload) !== convertToNumber(bits.slice(-CHECKSUM_BIT_COUNT))) return null;
  const entries = FIELDS.map(field => [
    field,
    convertToNumber(payload.splice(0, FIELD_BIT_COUNTS[field])),
  ]);
  return Object.fromEntries(entries) as SheetCode;
}

/** The black cells of a page's code, in page coordinates. */
export function listPrintedCodeCells(
  layout: SheetLayout,
  pageIndex: number,
  isNamed: boolean,
): Box[] {
  const bits = encodeSheetCode({ ...layout, pageIndex, namedFlag: Number(isNamed) });
  const [topLeft, , bottomRight] = layout.markers;
  const scaleX = (bottomRight.x - topLeft.x) / CODE_FRAME.width;
  const scaleY = (bottomRight.y - topLeft.y) / CODE_FRAME.height;
  return CODE_BLOCKS.flat()
    .filter((_, index) => bits[index % bits.length] === 1)
    .map(cell => ({
      x: topLeft.x + cell.x * scaleX,
      y: topLeft.y + cell.y * scaleY,
      width: cell.width * scaleX,
      height: cell.height * scaleY,
    }));
}
