import type { GradedResult } from '../../../domain/grading/gradeExam';
import type { SheetAnswer } from '../../../domain/grading/records';
import type { ScoredAnswer } from '../../../domain/grading/scoreResult';
import {
  describeChange,
  describeKey,
  formatBubbles,
  listKeyBubbles,
} from '../../../i18n/formatAnswers';
import { formatDayAndTime } from '../../../i18n/formatDates';
import { formatPoints, formatScore } from '../../../i18n/formatNumbers';
import type { DocumentContext } from '../../documents/documentContext';
import type { PdfCanvas } from '../../documents/pdf/createCanvas';
import type { PdfDocument } from '../../documents/pdf/createPdfDocument';
import type { Rectangle, TextStyle } from '../../documents/pdf/types';
import { COLORS, CONTENT_TOP, PAGE_MARGIN, STATUS_COLORS, STATUS_SYMBOLS } from './style';

const ROW_HEIGHT = 12.5;
const MAX_ROWS_PER_TABLE = 50;
const TABLE_GAP = 24;
const TEXT_SIZE = 8;
/** Where each cell starts, and where the last one ends, as fractions of the table's width. */
const CELL_EDGES = [0, 0.1, 0.29, 0.47, 0.82, 1];

function drawRow(
  canvas: PdfCanvas,
  cells: string[],
  row: Rectangle,
  style: Partial<TextStyle>,
): void {
  cells.forEach((cell, index) =>
    canvas.drawText(cell, {
      ...style,
      size: TEXT_SIZE,
      x: row.x + CELL_EDGES[index] * row.width,
      y: row.y + row.height / 2,
      verticalAlign: 'middle',
      maxWidth: (CELL_EDGES[index + 1] - CELL_EDGES[index]) * row.width - 1,
    }),
  );
  const y = row.y + row.height;
  canvas.drawLine(
    { x: row.x, y },
    { x: row.x + row.width, y },
    { stroke: COLORS.divider, lineWidth: 0.5 },
  );
}

function listCells(
  scored: ScoredAnswer,
  answer: SheetAnswer,
  { t, language }: DocumentContext,
): string[] {
  const { entry, status, earnedPoints } = scored;
  const { item } = entry;
  const isOnMissingPage = status === 'pending' && answer.kind === 'missing';
  const statusLabel = entry.isCreditedToAll
    ? t('grading.status.credited')
    : t(`grading.status.${isOnMissingPage ? 'missing' : status}`);
  return [
    answer.kind === 'bubbles' ? formatBubbles(item, answer.markedIndexes, t) : '',
    formatBubbles(item, listKeyBubbles(entry), t),
    `${STATUS_SYMBOLS[status]} ${statusLabel}`,
    entry.isVoided ? '' : formatScore({ points: earnedPoints, maxPoints: item.points }, language),
  ];
}

function listNotes({ result, score }: GradedResult, context: DocumentContext): string[] {
  const { t, language } = context;
  const items = score.answers.map(({ entry }) => entry.item);
  const modelAnswers = score.answers.flatMap(({ entry }, index) =>
    entry.item.acceptedAnswers.length > 0
      ? `${t('grading.question', { number: index + 1 })} · ${describeKey(entry, t)}`
      : [],
  );
  const corrections = result.history.map(
    entry =>
      `${formatDayAndTime(entry.changedAt, language)} · ${describeChange(entry, items, context)}`,
  );
  const notes = [...modelAnswers, ...corrections];
  if (score.penaltyPoints === 0) return notes;
  return [
    t('grading.penaltyNote', { points: formatPoints(score.penaltyPoints, language) }),
    ...notes,
  ];
}

/** Adds pages that list every answer in two tables side by side, and then the notes. */
export function drawAnswerTable(
  pdf: PdfDocument,
  gradedResult: GradedResult,
  context: DocumentContext,
): void {
  const { result, score } = gradedResult;
  const { t } = context;
  const contentWidth = pdf.pageSize.width - 2 * PAGE_MARGIN;
  const width = (contentWidth - TABLE_GAP) / 2;
  const rowCount = Math.min(MAX_ROWS_PER_TABLE, Math.ceil(score.answers.length / 2));
  const headings = (['number', 'marked', 'key', 'result', 'points'] as const).map(column =>
    t(`grading.markedCopy.columns.${column}`),
  );

  let canvas = pdf.addPage();
  score.answers.forEach((scored, index) => {
    const tableIndex = Math.floor(index / rowCount);
    const rowIndex = index % rowCount;
    if (index > 0 && index % (2 * rowCount) === 0) canvas = pdf.addPage();
    const row = {
      x: PAGE_MARGIN + (tableIndex % 2) * (width + TABLE_GAP),
      width,
      height: ROW_HEIGHT,
    };
    if (rowIndex === 0) drawRow(canvas, headings, { ...row, y: CONTENT_TOP }, { face: 'bold' });
    drawRow(
      canvas,
      [String(index + 1), ...listCells(scored, result.answers[index], context)],
      { ...row, y: CONTENT_TOP + (rowIndex + 1) * ROW_HEIGHT },
      { color: scored.status === 'right' ? COLORS.ink : STATUS_COLORS[scored.status] },
    );
  });

  let y = CONTENT_TOP + (rowCount + 3) * ROW_HEIGHT;
  for (const note of listNotes(gradedResult, context)) {
    if (y > pdf.pageSize.height - PAGE_MARGIN) {
      canvas = pdf.addPage();
      y = CONTENT_TOP + ROW_HEIGHT;
    }
    canvas.drawText(note, { x: PAGE_MARGIN, y, size: TEXT_SIZE, maxWidth: contentWidth });
    y += ROW_HEIGHT;
  }
}
