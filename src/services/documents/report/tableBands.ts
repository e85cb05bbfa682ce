import { createRange, sumBy } from '../../../domain/common/collections';
import type { PdfCanvas } from '../pdf/createCanvas';
import type { TextOptions, TextStyle } from '../pdf/types';
import {
  type Band,
  COLORS,
  createReusableBand,
  drawLines,
  type Frame,
  getLineHeight,
} from './band';
import type { ReportCell, ReportColumn } from './types';

const FONT_SIZE = 8;
const LINE_HEIGHT = getLineHeight({ size: FONT_SIZE });
const HEADER_STYLE: TextStyle = { size: 7.5, face: 'bold', color: COLORS['on-dock'] };
const CELL_PADDING = 4;
/** A taller row is split into several bands, so that it can continue on the next page. */
const MAX_BAND_LINES = 12;
const ALIGNMENT_SHARES = { left: 0, center: 0.5, right: 1 };

interface ColumnBox extends Pick<TextOptions, 'x' | 'align'> {
  textWidth: number;
}

interface WrappedCell {
  lines: string[];
  options: Omit<TextOptions, 'y'>;
}

/** Widths follow the weights, but a column widens so that no word of its header breaks. */
function computeColumnWidths(frame: Frame, columns: readonly ReportColumn[]): number[] {
  const totalWeight = sumBy(columns, column => column.weight ?? 1);
  const sizes = columns.map(({ header, weight = 1 }) => {
    const width = (frame.width * weight) / totalWeight;
    const wordWidths = header.split(/\s/).map(word => frame.measureText(word, HEADER_STYLE));
    return { width, slack: width - Math.ceil(Math.max(...wordWidths)) - 2 * CELL_PADDING };
  });
  const shortfall = sumBy(sizes, ({ slack }) => Math.max(0, -slack));
  const surplus = sumBy(sizes, ({ slack }) => Math.max(0, slack));
  // The other columns keep at least half of their slack, which their cells need.
  if (shortfall >= surplus / 2) return sizes.map(({ width }) => width);
  return sizes.map(
    ({ width, slack }) => width - (slack < 0 ? slack : (slack * shortfall) / surplus),
  );
}

function layOutColumns(frame: Frame, columns: readonly ReportColumn[]): ColumnBox[] {
  let left = frame.left;
  return computeColumnWidths(frame, columns).map((width, index) => {
    const { align = 'left' } = columns[index];
    const textWidth = width - 2 * CELL_PADDING;
    const x = left + CELL_PADDING + textWidth * ALIGNMENT_SHARES[align];
    left += width;
    return { x, align, textWidth };
  });
}

function wrapCell(frame: Frame, text: string, style: TextStyle, box: ColumnBox): WrappedCell {
  const options = { ...style, x: box.x, align: box.align };
  return { lines: frame.wrapText(text, style, box.textWidth), options };
}

function wrapBodyCell(frame: Frame, cell: ReportCell, box: ColumnBox): WrappedCell {
  if (typeof cell === 'string') return wrapCell(frame, cell, { size: FONT_SIZE }, box);
  const face = cell.isBold ? 'bold' : 'regular';
  const color = COLORS[cell.tone ?? 'ink'];
  return wrapCell(frame, cell.text, { size: FONT_SIZE, face, color }, box);
}

function countLines(cells: readonly WrappedCell[]): number {
  return Math.max(1, ...cells.map(cell => cell.lines.length));
}

function drawCells(canvas: PdfCanvas, cells: readonly WrappedCell[], top: number, firstLine = 0) {
  for (const { lines, options } of cells) {
    const bandLines = lines.slice(firstLine, firstLine + MAX_BAND_LINES);
    drawLines(canvas, bandLines, { ...options, y: top });
  }
}

function layOutHeader(frame: Frame, cells: readonly WrappedCell[]): Band {
  const lineCount = Math.min(MAX_BAND_LINES, countLines(cells));
  const height = lineCount * getLineHeight(HEADER_STYLE) + 2 * CELL_PADDING;
  return {
    height,
    keepsWithNext: true,
    draw(canvas, top) {
      const bounds = { x: frame.left, y: top, width: frame.width, height };
      canvas.drawRectangle(bounds, { fill: COLORS.dock, cornerRadius: 3 });
      drawCells(canvas, cells, top + CELL_PADDING);
    },
  };
}

function layOutRow(frame: Frame, cells: readonly WrappedCell[], header: Band): Band[] {
  const lineCount = countLines(cells);
  const bandCount = Math.ceil(lineCount / MAX_BAND_LINES);
  return createRange(bandCount).map(index => {
    const firstLine = index * MAX_BAND_LINES;
    const paddingTop = index === 0 ? CELL_PADDING : 0;
    const isLast = index === bandCount - 1;
    const textHeight = Math.min(MAX_BAND_LINES, lineCount - firstLine) * LINE_HEIGHT;
    const height = paddingTop + textHeight + (isLast ? CELL_PADDING : 0);
    return {
      height,
      repeatedHeader: header,
      draw(canvas, top) {
        drawCells(canvas, cells, top + paddingTop, firstLine);
        const rule = { x: frame.left, y: top + height, width: frame.width, height: 0.6 };
        if (isLast) canvas.drawRectangle(rule, { fill: COLORS.divider });
      },
    };
  });
}

/** A table neither starts nor ends with a row alone on a page. */
function keepEdgeRowsTogether(rowBands: Band[]): Band[] {
  return rowBands.map((band, index) => {
    const remainingCount = rowBands.length - 1 - index;
    return { ...band, keepsWithNext: remainingCount === 1 || (index < 2 && remainingCount > 0) };
  });
}

export type TableLayout = (rows: readonly ReportCell[][]) => Band[];

/** Lays out each distinct row once, since a class's student reports repeat most of their rows. */
export function createTableLayout(frame: Frame, columns: readonly ReportColumn[]): TableLayout {
  const boxes = layOutColumns(frame, columns);
  const headerCells = boxes.map((box, index) =>
    wrapCell(frame, columns[index].header, HEADER_STYLE, box),
  );
  const header = createReusableBand(frame, layOutHeader(frame, headerCells));
  const bandsByRowJson = new Map<string, Band[]>();

  function layOutNewRow(row: ReportCell[]): Band[] {
    const cells = boxes.map((box, index) => wrapBodyCell(frame, row[index] ?? '', box));
    return layOutRow(frame, cells, header).map(band => createReusableBand(frame, band));
  }

  function getRowBands(row: ReportCell[]): Band[] {
    const rowJson = JSON.stringify(row);
    const bands = bandsByRowJson.get(rowJson) ?? layOutNewRow(row);
    bandsByRowJson.set(rowJson, bands);
    return bands;
  }

  return rows => [header, ...keepEdgeRowsTogether(rows.flatMap(getRowBands))];
}
