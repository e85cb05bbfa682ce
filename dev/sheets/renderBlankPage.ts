import { NUMBER_CELL_HEIGHT } from '../../src/domain/sheet/builder/dimensions';
import { listCorners } from '../../src/domain/sheet/geometry';
import {
  type Box,
  type Bubble,
  listMarkerDiscs,
  type SheetLayout,
  type SheetPage,
} from '../../src/domain/sheet/layout';
import { listPrintedCodeCells } from '../../src/domain/sheet/sheetCode';
import { drawPolyline, drawText, fillBox, fillDisc, measureText, type Raster } from './raster';

const PAPER_LEVEL = 255;
const TONER_LEVEL = 25;
const BUBBLE_TINT_LEVEL = 232;
const RING_WIDTH = 0.28;
const TEXT_PEN = { level: TONER_LEVEL, width: 0.3 };
const RULE_PEN = { level: 100, width: 0.25 };
const LETTER_PEN = { level: 150, width: 0.18 };
const LABEL_HEIGHT = 2;
const LETTER_HEIGHT = 1.7;

const pagesByLayout = new WeakMap<SheetLayout, Map<string, Raster>>();

function drawFrame(raster: Raster, box: Box): void {
  const corners = listCorners(box).map(({ x, y }) => ({ x: box.x + x, y: box.y + y }));
  drawPolyline(raster, [...corners, corners[0]], RULE_PEN);
}

function drawLabel(raster: Raster, text: string, x: number, y: number): void {
  drawText(raster, text, { x, y, capitalHeight: LABEL_HEIGHT }, TEXT_PEN);
}

function drawQuestionNumber(raster: Raster, questionIndex: number, row: Box): void {
  const text = String(questionIndex + 1);
  const left = row.x + 6.5 - measureText(text, LABEL_HEIGHT);
  drawLabel(raster, text, left, row.y + (row.height + LABEL_HEIGHT) / 2);
}

function drawBubble(raster: Raster, bubble: Bubble): void {
  fillDisc(raster, bubble, bubble.radius + RING_WIDTH / 2, TONER_LEVEL);
  fillDisc(raster, bubble, bubble.radius - RING_WIDTH / 2, BUBBLE_TINT_LEVEL);
  const x = bubble.x + 0.2 - measureText(bubble.value, LETTER_HEIGHT) / 2;
  const placement = { x, y: bubble.y + LETTER_HEIGHT / 2, capitalHeight: LETTER_HEIGHT };
  drawText(raster, bubble.value, placement, LETTER_PEN);
}

function drawFields(raster: Raster, page: SheetPage): void {
  const fields = { NAME: page.nameBox, SIGNATURE: page.signatureBox, BOOKLET: page.bookletBox };
  for (const [label, box] of Object.entries(fields)) {
    if (!box) continue;
    drawLabel(raster, label, box.x, box.y - 1.3);
    drawFrame(raster, box);
  }
  drawLabel(raster, 'NUMBER', page.numberGrid.x, page.numberGrid.y - 1.3);
  for (const { kind, index, area, bubbles } of page.groups) {
    if (kind === 'answer') drawQuestionNumber(raster, index, area);
    if (kind === 'digit') drawFrame(raster, { ...area, height: NUMBER_CELL_HEIGHT });
    for (const bubble of bubbles) drawBubble(raster, bubble);
  }
  for (const { questionIndex, area } of page.writeInReferences) {
    drawQuestionNumber(raster, questionIndex, area);
  }
  for (const { questionIndex, area } of page.writeInBoxes) {
    drawFrame(raster, area);
    drawLabel(raster, String(questionIndex + 1), area.x + 2, area.y + 4.2);
  }
}

function drawBlankPage(layout: SheetLayout, pageIndex: number, pixelsPerMm: number): Raster {
  const width = Math.round(layout.width * pixelsPerMm);
  const height = Math.round(layout.height * pixelsPerMm);
  const pixels = new Uint8Array(width * height).fill(PAPER_LEVEL);
  const raster = { width, height, pixels, pixelsPerMm };
  for (const disc of layout.markers.flatMap(listMarkerDiscs)) {
    fillDisc(raster, disc, disc.radius, disc.isBlack ? TONER_LEVEL : PAPER_LEVEL);
  }
  for (const cell of listPrintedCodeCells(layout, pageIndex, false)) {
    fillBox(raster, cell, TONER_LEVEL);
  }
  const title = 'ANSWER SHEET';
  const titlePlacement = {
    x: (layout.width - measureText(title, 3.5)) / 2,
    y: 21,
    capitalHeight: 3.5,
  };
  drawText(raster, title, titlePlacement, { ...TEXT_PEN, width: 0.6 });
  drawFields(raster, layout.pages[pageIndex]);
  return raster;
}

/** Returns a fresh copy of an unfilled page. Each page of a layout is drawn only once. */
export function renderBlankPage(
  layout: SheetLayout,
  pageIndex: number,
  pixelsPerMm: number,
): Raster {
  const pages = pagesByLayout.get(layout) ?? new Map<string, Raster>();
  const key = `${pageIndex}:${pixelsPerMm}`;
  const page = pages.get(key) ?? drawBlankPage(layout, pageIndex, pixelsPerMm);
  pagesByLayout.set(layout, pages.set(key, page));
  return { ...page, pixels: page.pixels.slice() };
}
