import { rateDifficulty } from '../analysis/questionStatistics';
import type { QuestionBank } from '../bank/questionBank';
import type { Question } from '../bank/records';
import { indexBy, sumBy } from '../common/collections';
import { excludeExams, type QuestionPool } from './blueprint';
import {
  freezeQuestion,
  getContentSignature,
  isWrittenItem,
  moveWrittenItemsLast,
  sumPoints,
} from './items';
import type { ExamItem } from './records';

/** The p that an author's estimate stands for. */
const ESTIMATED_DIFFICULTIES = { easy: 0.85, medium: 0.6, hard: 0.3, untested: null };

/** An item with the bank's present version of its question, if the bank still has it. */
export interface LinkedItem {
  item: ExamItem;
  question: Question | undefined;
}

export function linkItems(
  items: readonly ExamItem[],
  questions: readonly Question[],
): LinkedItem[] {
  const questionsById = indexBy<Question, string | null>(questions, question => question.id);
  return items.map(item => ({ item, question: questionsById.get(item.questionId) }));
}

/** The expected share of the points, over the items with a measured or an estimated difficulty. */
export function estimateMeanScore(
  linkedItems: readonly LinkedItem[],
  statistics: QuestionBank['statistics'],
): { ratio: number; ratedCount: number } | null {
  const ratedItems = linkedItems.flatMap(({ item, question }) => {
    if (!question) return [];
    const questionStatistics = statistics.get(question.id);
    const { level, isMeasured } = rateDifficulty(question, questionStatistics);
    const difficulty = isMeasured ? questionStatistics?.difficulty : ESTIMATED_DIFFICULTIES[level];
    return typeof difficulty === 'number' ? [{ points: item.points, difficulty }] : [];
  });
  if (ratedItems.length === 0) return null;
  const expectedPoints = sumBy(ratedItems, ({ points, difficulty }) => points * difficulty);
  const ratio = expectedPoints / sumPoints(ratedItems);
  return { ratio, ratedCount: ratedItems.length };
}

export function isOutdated({ item, question }: LinkedItem): boolean {
  const serialize = (content: Question | ExamItem) =>
    JSON.stringify([getContentSignature(content), content.topic, content.week, content.outcomeIds]);
  return question !== undefined && serialize(question) !== serialize(item);
}

/** Freezes `question` as the replacement of `item`, whose points it takes. */
export function substituteQuestion(item: ExamItem, question: Question, newId: string): ExamItem {
  const hasSameContent =
    item.questionId === question.id && getContentSignature(item) === getContentSignature(question);
  const retained = hasSameContent ? { id: item.id, keepOptionOrder: item.keepOptionOrder } : {};
  return { ...freezeQuestion(question, newId), ...retained, points: item.points };
}

/** The indexes that the item at `index` can move between, given that written items come last. */
export function getMovableRange(items: readonly ExamItem[], index: number) {
  const bubbleItemCount = items.length - items.filter(isWrittenItem).length;
  return isWrittenItem(items[index])
    ? { firstIndex: bubbleItemCount, lastIndex: items.length - 1 }
    : { firstIndex: 0, lastIndex: bubbleItemCount - 1 };
}

/** Removes the item at `fromIndex` and inserts `item` at `toIndex`. Written items stay last. */
export function replaceItem(
  items: readonly ExamItem[],
  item: ExamItem,
  fromIndex: number,
  toIndex = fromIndex,
): ExamItem[] {
  const reordered = items.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, item);
  return moveWrittenItemsLast(reordered);
}

/** Lists the questions that could replace `item`, the most similar first. */
export function rankReplacements(
  pool: QuestionPool,
  item: ExamItem,
  { items, avoidedExamIds }: { items: readonly ExamItem[]; avoidedExamIds: string[] },
): Question[] {
  const usedIds = new Set(items.map(({ questionId }) => questionId));
  const rateSimilarity = (question: Question) =>
    8 * Number(question.topic === item.topic) +
    4 * Number(question.type === item.type) +
    2 * Number(question.outcomeIds.some(id => item.outcomeIds.includes(id))) +
    Number(question.week === item.week);
  return excludeExams(pool, avoidedExamIds)
    .questions.filter(({ id }) => !usedIds.has(id))
    .map(question => ({ question, similarity: rateSimilarity(question) }))
    .sort((first, second) => second.similarity - first.similarity)
    .map(({ question }) => question);
}
