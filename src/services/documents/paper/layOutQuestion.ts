import { createRange, sumBy } from '../../../domain/common/collections';
import type { ExamItem } from '../../../domain/exam/records';
import type { TypesetText } from '../../../domain/richText/typesetText';
import { describePoints } from '../../../i18n/describeExam';
import { listOptionMarkups } from '../../../i18n/listOptionMarkups';
import { getBubbleLabels } from '../../../i18n/formatAnswers';
import {
  addHangingLabel,
  type Box,
  COLORS,
  createSpacer,
  createTextBox,
  getHeight,
  joinBoxes,
  stackBoxes,
} from './box';
import {
  layOutRichText,
  measureMinWidth,
  measureUnwrappedWidth,
  type TextFrame,
} from './layOutRichText';
import type { FlowBlock } from './paginateBlocks';
import { createTextFrame, type PaperContext } from './paperContext';

const QUESTION_GAP_EM = 1.35;
const OPTION_ROW_GAP_EM = 0.28;
const OPTION_COLUMN_GAP_EM = 0.9;
const OPTION_LABEL_WIDTH_EM = 1.75;
const WORKING_SPACE_EM = 2.5;

/** Arranges a question's lines, which are laid out once, for one booklet. */
export type QuestionTemplate = (questionNumber: number, optionOrder: number[]) => FlowBlock;

/** The most options a row can hold with none wrapped: all, or else half, or else two. */
function countOptionsPerRow(frame: TextFrame, options: TypesetText[]): number {
  const cellWidth =
    Math.max(...options.map(option => measureUnwrappedWidth(frame, option))) +
    (OPTION_LABEL_WIDTH_EM + OPTION_COLUMN_GAP_EM) * frame.fontSize;
  const counts = [options.length, Math.ceil(options.length / 2), 2];
  return counts.find(count => count * cellWidth <= frame.width) ?? 1;
}

function layOutOptions(
  paper: PaperContext,
  frame: TextFrame,
  { item, options }: { item: ExamItem; options: TypesetText[] },
  optionsPerRow = countOptionsPerRow(frame, options),
): (optionOrder: number[]) => Box[] {
  const { pdf, fontSize } = frame;
  // Two short options read better close together than at opposite ends of the page.
  const cellWidth = frame.width / (item.type === 'tf' ? 3 : optionsPerRow);
  const labelWidth = OPTION_LABEL_WIDTH_EM * fontSize;
  const clearance = optionsPerRow > 1 ? fontSize / 2 : 0;
  const optionLines = options.map(option =>
    layOutRichText({ ...frame, width: cellWidth - labelWidth - clearance }, option),
  );
  // A row of several options cannot break across pages.
  if (optionsPerRow > 1 && optionLines.some(lines => sumBy(lines, getHeight) > frame.maxHeight)) {
    return layOutOptions(paper, frame, { item, options }, 1);
  }
  const letters = getBubbleLabels(item, paper.t);
  const rowGap = createSpacer(OPTION_ROW_GAP_EM * fontSize);

  return (optionOrder: number[]): Box[] => {
    const cells = optionOrder.map((optionIndex, printedIndex) => {
      const label = createTextBox(pdf, `${letters[printedIndex]})`, {
        size: fontSize,
        face: 'bold',
      });
      return addHangingLabel({ ...label, width: labelWidth }, optionLines[optionIndex]);
    });
    if (optionsPerRow === 1) return cells.flatMap(lines => [rowGap, ...lines]);
    return createRange(Math.ceil(cells.length / optionsPerRow)).flatMap(rowIndex => {
      const rowCells = cells.slice(rowIndex * optionsPerRow, (rowIndex + 1) * optionsPerRow);
      return [
        rowGap,
        joinBoxes(rowCells.map(lines => ({ ...stackBoxes(lines), width: cellWidth }))),
      ];
    });
  };
}

function layOutWritingHint(
  { pdf, metrics, t }: PaperContext,
  width: number,
  questionNumber: number,
) {
  const style = { size: metrics.smallFontSize, color: COLORS.muted };
  const lines = pdf.wrapText(t('paper.writeInBox', { number: questionNumber }), style, width);
  return [
    createSpacer(OPTION_ROW_GAP_EM * metrics.fontSize),
    ...lines.map(line => createTextBox(pdf, line, style)),
    createSpacer(WORKING_SPACE_EM * metrics.fontSize),
  ];
}

async function loadItemTexts({ assets, t }: PaperContext, item: ExamItem) {
  const stem = await assets.loadText(item.stem);
  const options: TypesetText[] = [];
  for (const markup of listOptionMarkups(item, t)) options.push(await assets.loadText(markup));
  return { stem, options };
}

export async function layOutQuestion(
  paper: PaperContext,
  item: ExamItem,
): Promise<QuestionTemplate> {
  const { pdf, metrics, t, language } = paper;
  const { stem, options } = await loadItemTexts(paper, item);
  const numberStyle = { size: metrics.fontSize, face: 'bold' } as const;
  const numberWidth = pdf.measureText(`${paper.generation.items.length}. `, numberStyle);

  const columnFrame = createTextFrame(paper, metrics.columnWidth - numberWidth);
  const optionWidth = columnFrame.width - OPTION_LABEL_WIDTH_EM * metrics.fontSize;
  const fitsColumnWidth =
    measureMinWidth(columnFrame, stem) <= columnFrame.width &&
    options.every(option => measureMinWidth(columnFrame, option) <= optionWidth);

  function createTemplate(frame: TextFrame, columnCount: number): QuestionTemplate {
    const pointsStyle = { size: metrics.smallFontSize, color: COLORS.muted };
    const points = createTextBox(
      pdf,
      `(${describePoints(item.points, t, language)}) `,
      pointsStyle,
    );
    const stemLines = layOutRichText(frame, stem, points);
    const arrangeOptions =
      options.length > 0 ? layOutOptions(paper, frame, { item, options }) : null;
    return (questionNumber, optionOrder) => {
      const label = {
        ...createTextBox(pdf, `${questionNumber}.`, numberStyle),
        width: numberWidth,
      };
      const answerLines =
        arrangeOptions?.(optionOrder) ?? layOutWritingHint(paper, frame.width, questionNumber);
      const lines = addHangingLabel(label, [...stemLines, ...answerLines]);
      return { columnCount, lines: [createSpacer(QUESTION_GAP_EM * metrics.fontSize), ...lines] };
    };
  }

  if (metrics.columnCount > 1 && fitsColumnWidth) {
    const template = createTemplate(columnFrame, metrics.columnCount);
    const { lines } = template(1, createRange(item.optionCount));
    if (sumBy(lines, getHeight) <= metrics.pageHeight) return template;
  }
  return createTemplate(createTextFrame(paper, metrics.contentWidth - numberWidth), 1);
}
