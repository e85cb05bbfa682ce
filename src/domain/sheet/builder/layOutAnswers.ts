import { createRange } from '../../common/collections';
import type { Box, SheetPage } from '../layout';
import { createBox, createBubble, MIN_BUBBLE_PITCH } from './dimensions';

const ROWS_PER_BLOCK = 5;
/** Not a multiple of the row pitch, so that a grid misaligned by one row cannot match. */
const BLOCK_GAP = 2.2;
const MAX_ROW_PITCH = 7;
const MAX_OPTION_PITCH = 6.4;
const QUESTION_NUMBER_WIDTH = 7.5;
const COLUMN_GAP = 3;
/** A row is at least this many options wide, which holds a reference to a write-in box. */
const MIN_ROW_OPTION_COUNT = 4;
const COLUMN_COUNTS = [4, 5];
const WRITE_IN_COLUMN_COUNT = 2;
const WRITE_IN_HEIGHT = 17;
const WRITE_IN_GAP = 4;

type AnswerSection = Pick<SheetPage, 'groups' | 'writeInBoxes' | 'writeInReferences'>;

/** The bubble values of each question in printed order. A short answer has none. */
type QuestionValues = readonly (readonly string[])[];

function createEmptySection(): AnswerSection {
  return { groups: [], writeInBoxes: [], writeInReferences: [] };
}

function layOutRows(
  area: Box,
  columnCount: number,
  questions: QuestionValues,
  firstQuestionIndex: number,
): AnswerSection {
  const blockCount = Math.ceil(questions.length / columnCount / ROWS_PER_BLOCK);
  const rowCount = blockCount * ROWS_PER_BLOCK;
  const rowPitch = Math.min(MAX_ROW_PITCH, (area.height - (blockCount - 1) * BLOCK_GAP) / rowCount);
  const optionCount = Math.max(...questions.map(values => values.length), MIN_ROW_OPTION_COUNT);
  const columnPitch = area.width / columnCount;
  const fittingPitch = (columnPitch - QUESTION_NUMBER_WIDTH - COLUMN_GAP) / optionCount;
  const optionPitch = Math.max(MIN_BUBBLE_PITCH, Math.min(MAX_OPTION_PITCH, fittingPitch));
  const rowWidth = QUESTION_NUMBER_WIDTH + optionCount * optionPitch;

  const section = createEmptySection();
  questions.forEach((values, indexOnPage) => {
    const index = firstQuestionIndex + indexOnPage;
    const rowIndex = indexOnPage % rowCount;
    const left = area.x + (Math.floor(indexOnPage / rowCount) + 0.5) * columnPitch - rowWidth / 2;
    const top = area.y + rowIndex * rowPitch + Math.floor(rowIndex / ROWS_PER_BLOCK) * BLOCK_GAP;
    const rowArea = createBox(left, top, rowWidth, rowPitch);
    const bubbles = values.map((value, optionIndex) =>
      createBubble(
        value,
        left + QUESTION_NUMBER_WIDTH + (optionIndex + 0.5) * optionPitch,
        top + rowPitch / 2,
      ),
    );
    if (bubbles.length === 0)
      section.writeInReferences.push({ questionIndex: index, area: rowArea });
    else
      section.groups.push({ id: `q${index + 1}`, kind: 'answer', index, bubbles, area: rowArea });
  });
  return section;
}

/** Adds the boxes below the last bubble row, and appends sections when they overflow. */
function appendWriteInBoxes(sections: AnswerSection[], area: Box, questionIndexes: number[]): void {
  const columnPitch = (area.width + WRITE_IN_GAP) / WRITE_IN_COLUMN_COUNT;
  const rowAreas = sections[sections.length - 1].groups.map(group => group.area);
  const referenceAreas = sections[sections.length - 1].writeInReferences.map(row => row.area);
  let top = Math.max(
    area.y,
    ...[...rowAreas, ...referenceAreas].map(row => row.y + row.height + WRITE_IN_GAP),
  );
  questionIndexes.forEach((questionIndex, boxIndex) => {
    const columnIndex = boxIndex % WRITE_IN_COLUMN_COUNT;
    if (columnIndex === 0 && boxIndex > 0) top += WRITE_IN_HEIGHT + WRITE_IN_GAP;
    if (top + WRITE_IN_HEIGHT > area.y + area.height) {
      sections.push(createEmptySection());
      top = area.y;
    }
    const left = area.x + columnIndex * columnPitch;
    sections[sections.length - 1].writeInBoxes.push({
      questionIndex,
      area: createBox(left, top, columnPitch - WRITE_IN_GAP, WRITE_IN_HEIGHT),
    });
  });
}

function layOutPages(area: Box, columnCount: number, questions: QuestionValues): AnswerSection[] {
  const blockPitch = ROWS_PER_BLOCK * MIN_BUBBLE_PITCH + BLOCK_GAP;
  const blockCount = Math.floor((area.height + BLOCK_GAP) / blockPitch);
  const rowsPerPage = blockCount * ROWS_PER_BLOCK * columnCount;
  const hasBubbles = questions.map(values => values.length > 0);
  const rows = questions.slice(0, hasBubbles.lastIndexOf(true) + 1);

  const sections = createRange(Math.ceil(rows.length / rowsPerPage)).map(pageIndex => {
    const start = pageIndex * rowsPerPage;
    return layOutRows(area, columnCount, rows.slice(start, start + rowsPerPage), start);
  });
  if (sections.length === 0) sections.push(createEmptySection());
  const writtenIndexes = createRange(questions.length).filter(index => !hasBubbles[index]);
  appendWriteInBoxes(sections, area, writtenIndexes);
  return sections;
}

/** Returns one section for each page. Narrower columns are used only when they save a page. */
export function layOutAnswers(area: Box, questions: QuestionValues): AnswerSection[] {
  return COLUMN_COUNTS.map(columnCount => layOutPages(area, columnCount, questions)).reduce(
    (best, sections) => (sections.length < best.length ? sections : best),
  );
}
