import type { Question, QuestionContent } from '../bank/records';
import { createRange, indexBy, sumBy } from '../common/collections';
import { TRUE_FALSE_OPTION_COUNT } from '../common/optionLetters';
import type { Points } from '../common/points';
import type { ExamItem, GenerationContent } from './records';

/** Equal for two questions or items with the same type, stem, options and key. */
export function getContentSignature(content: QuestionContent): string {
  const { type, stem, options, correctOptionIndex, acceptedAnswers } = content;
  return JSON.stringify([type, stem, options, correctOptionIndex, acceptedAnswers]);
}

export function freezeQuestion(question: Question, itemId: string): ExamItem {
  const { id, courseId, createdAt, updatedAt, estimatedDifficulty, ...content } = question;
  const optionCount = content.type === 'tf' ? TRUE_FALSE_OPTION_COUNT : content.options.length;
  return { ...content, id: itemId, questionId: id, optionCount };
}

/** Gives each bank item the id of an earlier item with the same question and content, if any. */
export function reuseItemIds(
  items: readonly ExamItem[],
  earlierItems: readonly ExamItem[],
): ExamItem[] {
  const getIdentity = (item: ExamItem) => `${item.questionId}:${getContentSignature(item)}`;
  const earlierItemsByIdentity = indexBy(earlierItems, getIdentity);
  return items.map(item => ({
    ...item,
    id: earlierItemsByIdentity.get(getIdentity(item))?.id ?? item.id,
  }));
}

export function listQuestionIds(items: readonly ExamItem[]): string[] {
  return items.flatMap(item => item.questionId ?? []);
}

export function sumPoints(items: readonly { points: Points }[]): Points {
  return sumBy(items, item => item.points);
}

export function isWrittenItem(item: Pick<ExamItem, 'type'>): boolean {
  return item.type === 'short';
}

export function moveWrittenItemsLast(items: readonly ExamItem[]): ExamItem[] {
  return [...items.filter(item => !isWrittenItem(item)), ...items.filter(isWrittenItem)];
}

export function isKeyOnly({ items }: Pick<GenerationContent, 'items'>): boolean {
  return items.every(item => item.questionId === null);
}

/**
 * Splits `items` into the sets that one student answers, each in the order of its first booklet.
 * There are several only in a key-only exam whose booklets have items of their own.
 */
export function listItemSets({ items, booklets }: GenerationContent): ExamItem[][] {
  if (!isKeyOnly({ items })) return [items];
  const setSize = booklets[0].entries.length;
  return createRange(items.length / setSize).map(index =>
    items.slice(index * setSize, (index + 1) * setSize),
  );
}
