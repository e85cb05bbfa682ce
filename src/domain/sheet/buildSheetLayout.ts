import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { indexBy } from '../common/collections';
import { OPTION_LETTERS } from '../common/optionLetters';
import type { Result } from '../common/result';
import type { ExamGeneration, ExamItem } from '../exam/records';
import type { PaperSize } from '../settings/records';
import { createBox, PAPER_DIMENSIONS } from './builder/dimensions';
import { layOutAnswers } from './builder/layOutAnswers';
import { layOutIdentity } from './builder/layOutIdentity';
import { type Marker, MARKER_SIZE, type SheetLayout } from './layout';
import { computeTag, SHEET_FORMAT_VERSION } from './sheetCode';

const MARKER_INSET = 14;
const CONTENT_TOP = 34;
const CONTENT_BOTTOM_MARGIN = 23;
const SECTION_GAP = 6;
const TRUE_FALSE_VALUES = ['T', 'F'];

interface SheetLayoutRequest {
  generation: Pick<ExamGeneration, 'id' | 'examId' | 'booklets'> & {
    items: Pick<ExamItem, 'id' | 'type' | 'optionCount'>[];
  };
  /** The roster's numbers. With none, the grid takes the longest number that the app accepts. */
  studentNumbers: readonly string[];
  paperSize: PaperSize;
}

function listQuestionValues({ items, booklets }: SheetLayoutRequest['generation']): string[][] {
  const itemsById = indexBy(items, item => item.id);
  return booklets[0].entries.map(({ itemId }) => {
    const item = itemsById.get(itemId);
    if (!item) throw new Error(`The generation has no item with itemId=${itemId}`);
    return item.type === 'tf' ? TRUE_FALSE_VALUES : OPTION_LETTERS.slice(0, item.optionCount);
  });
}

function createMarkers(width: number, height: number): Marker[] {
  return [
    [MARKER_INSET, MARKER_INSET],
    [width - MARKER_INSET, MARKER_INSET],
    [width - MARKER_INSET, height - MARKER_INSET],
    [MARKER_INSET, height - MARKER_INSET],
  ].map(([x, y]) => ({ x, y, size: MARKER_SIZE }));
}

/** Builds the one sheet that serves every booklet of `generation`. Equal requests give equal ids. */
export function buildSheetLayout({
  generation,
  studentNumbers,
  paperSize,
}: SheetLayoutRequest): Result<SheetLayout, { cause: 'number-grid-too-large' }> {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const createContentBox = (top: number) =>
    createBox(MARKER_INSET, top, width - 2 * MARKER_INSET, height - CONTENT_BOTTOM_MARGIN - top);

  const bookletLetters = generation.booklets.map(booklet => booklet.letter);
  const identity = layOutIdentity(createContentBox(CONTENT_TOP), studentNumbers, bookletLetters);
  if (!identity) return { ok: false, cause: 'number-grid-too-large' };

  const questions = listQuestionValues(generation);
  const answerArea = createContentBox(CONTENT_TOP + identity.numberGrid.height + SECTION_GAP);
  const content = {
    formatVersion: SHEET_FORMAT_VERSION,
    examId: generation.examId,
    generationId: generation.id,
    paperSize,
    width,
    height,
    markers: createMarkers(width, height),
    questionCount: questions.length,
    bookletLetters,
    pages: layOutAnswers(answerArea, questions).map(section => ({
      ...identity,
      ...section,
      groups: [...identity.groups, ...section.groups],
    })),
  };
  const id = bytesToHex(sha256(utf8ToBytes(JSON.stringify(content))));
  return {
    ok: true,
    value: {
      id,
      examTag: computeTag('examTag', generation.examId),
      generationTag: computeTag('generationTag', generation.id),
      layoutTag: computeTag('layoutTag', id),
      ...content,
    },
  };
}
