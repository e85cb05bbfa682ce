import { createRange, sumBy } from '../../../domain/common/collections';
import { type Box, getHeight, stackBoxes } from './box';

/** A question or a part of the heading. */
export interface FlowBlock {
  /** They stay in one column, unless together they are taller than a page. */
  lines: Box[];
  /** 1 for a block that takes the page's full width. */
  columnCount: number;
}

/** Columns side by side. `top` is measured from the top of the page's content. */
export interface ColumnSet {
  top: number;
  height: number;
  columns: Box[][];
}

interface PageCapacity {
  firstPageHeight: number;
  pageHeight: number;
}

/** Groups neighbouring blocks that have one column count into lists of unbreakable boxes. */
function groupIntoRuns(blocks: readonly FlowBlock[], pageHeight: number) {
  const runs: { columnCount: number; boxes: Box[] }[] = [];
  for (const { lines, columnCount } of blocks) {
    if (runs.at(-1)?.columnCount !== columnCount) runs.push({ columnCount, boxes: [] });
    const whole = stackBoxes(lines);
    runs[runs.length - 1].boxes.push(...(getHeight(whole) <= pageHeight ? [whole] : lines));
  }
  return runs;
}

/** Removes and returns as many boxes from the start of `queue` as fit `height`. */
function takeColumn(queue: Box[], height: number): Box[] {
  let usedHeight = 0;
  const overflowIndex = queue.findIndex(box => (usedHeight += getHeight(box)) > height);
  return queue.splice(0, overflowIndex < 0 ? queue.length : overflowIndex);
}

function measureColumns(columns: Box[][]): number {
  return Math.max(...columns.map(column => sumBy(column, getHeight)));
}

function balanceColumns([left, right]: Box[][]): Box[][] {
  const shifted = [left.slice(0, -1), [...left.slice(-1), ...right]];
  return measureColumns(shifted) < measureColumns([left, right])
    ? balanceColumns(shifted)
    : [left, right];
}

/** Fills pages column by column, in order. Two columns are balanced where their run ends. */
export function paginateBlocks(
  blocks: readonly FlowBlock[],
  capacity: PageCapacity,
): ColumnSet[][] {
  const pages: ColumnSet[][] = [[]];
  let top = 0;
  for (const { columnCount, boxes } of groupIntoRuns(blocks, capacity.pageHeight)) {
    while (boxes.length > 0) {
      const pageHeight = pages.length === 1 ? capacity.firstPageHeight : capacity.pageHeight;
      let columns = createRange(columnCount).map(() => takeColumn(boxes, pageHeight - top));
      if (boxes.length === 0 && columnCount === 2) columns = balanceColumns(columns);
      const height = measureColumns(columns);
      if (height === 0 && top === 0 && pages.length > 1) {
        throw new Error(`A line of height ${getHeight(boxes[0])} exceeds pageHeight ${pageHeight}`);
      }
      if (height > 0) pages[pages.length - 1].push({ top, height, columns });
      top += height;
      if (boxes.length > 0) {
        pages.push([]);
        top = 0;
      }
    }
  }
  return pages;
}
