import { createRange } from '../../src/domain/common/collections';
import { createSeededRandom } from '../../src/domain/common/random';
import type { GreyImage } from '../../src/domain/image/greyImage';
import { NUMBER_CELL_HEIGHT } from '../../src/domain/sheet/builder/dimensions';
import type { Box, Bubble, SheetLayout, SheetPage } from '../../src/domain/sheet/layout';
import { listIdentityBubbles } from '../../src/domain/sheet/listIdentityBubbles';
import { createPolarPoint } from '../../src/domain/sheet/reader/sampling';
import {
  drawPolyline,
  drawText,
  fillDisc,
  type Handwriting,
  measureText,
  type Pen,
  type Raster,
} from './raster';
import { renderBlankPage } from './renderBlankPage';

type MarkStyle = 'fill' | 'faint' | 'tick' | 'cross' | 'circle' | 'erased';

/** The marked bubbles of a question, or the text of a written answer. A bare index is a fill. */
export type SimulatedAnswer = readonly (number | { index: number; style: MarkStyle })[] | string;

export interface SheetMarks {
  name: string;
  studentNumber: string;
  booklet: string | null;
  /** In printed order. */
  answers: readonly SimulatedAnswer[];
}

interface Writer extends Handwriting {
  raster: Raster;
  pen: Pen;
}

/** Polylines in bubble radii. */
const MARK_STROKES = {
  tick: [
    [
      { x: -0.7, y: 0 },
      { x: -0.2, y: 0.55 },
      { x: 1.1, y: -1.1 },
    ],
  ],
  cross: [-1, 1].map(side => [
    { x: side, y: -1 },
    { x: -side, y: 1 },
  ]),
  circle: [createRange(13).map(index => createPolarPoint(1.4, (index * Math.PI) / 6))],
};
const PALE_MARK_LEVELS = { faint: 182, erased: 206 };

function drawMark({ raster, pen, random }: Writer, bubble: Bubble, style: MarkStyle): void {
  const { radius } = bubble;
  const placePoint = (x: number, y: number) => ({
    x: bubble.x + (x + (random() - 0.5) * 0.25) * radius,
    y: bubble.y + (y + (random() - 0.5) * 0.25) * radius,
  });
  if (style === 'tick' || style === 'cross' || style === 'circle') {
    for (const stroke of MARK_STROKES[style]) {
      drawPolyline(
        raster,
        stroke.map(({ x, y }) => placePoint(x, y)),
        pen,
      );
    }
  } else if (style === 'fill') {
    fillDisc(raster, placePoint(0, 0), radius, pen.level + 18);
    fillDisc(raster, placePoint(0, 0), radius * 0.88, pen.level + random() * 14);
  } else {
    fillDisc(raster, bubble, radius * 0.88, PALE_MARK_LEVELS[style]);
  }
}

function writeInBox(writer: Writer, text: string, box: Box, indent: number): void {
  const fittingHeight = (box.width - 1.3 * indent) / measureText(text, 1);
  const capitalHeight = Math.min(4.4 + writer.random(), box.height * 0.55, fittingHeight);
  const placement = {
    x: box.x + indent,
    y: box.y + (box.height + capitalHeight) / 2,
    capitalHeight,
  };
  drawText(writer.raster, text, placement, writer.pen, writer);
}

/** Fills in `page` on `raster`, in a pen and a handwriting chosen by `seed`. */
export function drawMarks(raster: Raster, page: SheetPage, marks: SheetMarks, seed = 1): void {
  const random = createSeededRandom(seed);
  const pen = { level: 40 + random() * 55, width: 0.36 + random() * 0.14 };
  const writer = { raster, pen, random, slant: random() * 0.35 - 0.05 };

  writeInBox(writer, marks.name, page.nameBox, 5);
  for (const bubble of listIdentityBubbles(page, marks.studentNumber, marks.booklet)) {
    drawMark(writer, bubble, 'fill');
  }
  for (const { kind, index, area, bubbles } of page.groups) {
    if (kind === 'digit') {
      const character = marks.studentNumber.charAt(index);
      writeInBox(writer, character, { ...area, height: NUMBER_CELL_HEIGHT }, 1.4);
    }
    const answer = marks.answers[index];
    if (kind !== 'answer' || typeof answer !== 'object') continue;
    for (const mark of answer) {
      if (typeof mark === 'number') drawMark(writer, bubbles[mark], 'fill');
      else drawMark(writer, bubbles[mark.index], mark.style);
    }
  }
  for (const { questionIndex, area } of page.writeInBoxes) {
    const answer = marks.answers[questionIndex];
    if (typeof answer === 'string') writeInBox(writer, answer, area, 10 + random() * 6);
  }
}

/** Draws one page flat and edge to edge, as a scan or a rectified photo shows it. */
export function renderFilledSheet(
  layout: SheetLayout,
  marks: SheetMarks,
  { pageIndex = 0, pixelsPerMm = 4.5, seed = 1 } = {},
): GreyImage {
  const raster = renderBlankPage(layout, pageIndex, pixelsPerMm);
  drawMarks(raster, layout.pages[pageIndex], marks, seed);
  return raster;
}
