import { indexBy } from '../common/collections';
import type { ExamGeneration, ExamItem } from '../exam/records';
import type { SheetAnswer, SheetResult } from './records';

/** Returns booklet A's items. Their types and option counts hold for every booklet. */
export function listPrintedItems({ items, booklets }: ExamGeneration): ExamItem[] {
  const itemsById = indexBy(items, item => item.id);
  return booklets[0].entries.flatMap(({ itemId }) => itemsById.get(itemId) ?? []);
}

function createBlankAnswer(item: ExamItem): SheetAnswer {
  if (item.optionCount === 0) return { kind: 'written', awardedPoints: null };
  return { kind: 'bubbles', markedIndexes: [], needsReview: false };
}

/** Creates a result with no student and no marks. */
export function createBlankResult(
  generation: ExamGeneration,
  id: string,
  now: number,
): SheetResult {
  return {
    id,
    courseId: generation.courseId,
    examId: generation.examId,
    generationId: generation.id,
    studentNumber: '',
    booklet: generation.booklets.length === 1 ? generation.booklets[0].letter : null,
    identityNeedsReview: false,
    readingDoubts: [],
    isNumberUnconfirmed: false,
    answers: listPrintedItems(generation).map(createBlankAnswer),
    pages: [],
    history: [],
    createdAt: now,
    updatedAt: now,
  };
}
