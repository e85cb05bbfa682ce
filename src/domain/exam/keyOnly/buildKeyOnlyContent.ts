import { createRange } from '../../common/collections';
import { OPTION_LETTERS } from '../../common/optionLetters';
import type { Result } from '../../common/result';
import {
  BOOKLET_LETTERS,
  type BookletEntry,
  type ExamItem,
  type GenerationContent,
  MAX_EXAM_QUESTION_COUNT,
} from '../records';
import type { KeyOnlyValues } from './keyOnlyForm';
import {
  type KeyTextFailure,
  type OrderTextFailure,
  parseKeyText,
  parseOrderText,
} from './parseKeyText';

type BookletFailure = { field: 'key' | 'order' } & (
  | KeyTextFailure
  | OrderTextFailure
  | { cause: 'emptyKey' }
  | { cause: 'tooManyQuestions'; limit: number }
  | { cause: 'keyLength'; actualCount: number; expectedCount: number }
  | { cause: 'keyMismatch'; number: number; sourceNumber: number; letter: string }
);

/** A booklet's entries, and the items that it does not share with booklet A. */
type BookletResult = Result<{ ownItems: ExamItem[]; entries: BookletEntry[] }, BookletFailure>;

function createItem(
  id: string,
  values: KeyOnlyValues,
  correctOptionIndex: number | null,
): ExamItem {
  const isWritten = correctOptionIndex === null;
  return {
    id,
    questionId: null,
    type: isWritten ? 'short' : 'mc',
    stem: '',
    options: [],
    optionCount: isWritten ? 0 : values.optionCount,
    correctOptionIndex,
    acceptedAnswers: [],
    keepOptionOrder: false,
    points: isWritten ? values.writtenPoints : values.points,
    topic: '',
    week: 1,
    outcomeIds: [],
  };
}

function buildSeparateBooklet(
  key: number[],
  values: KeyOnlyValues,
  createId: () => string,
): BookletResult {
  if (key.length === 0) return { ok: false, field: 'key', cause: 'emptyKey' };
  if (key.length + values.writtenCount > MAX_EXAM_QUESTION_COUNT) {
    return { ok: false, field: 'key', cause: 'tooManyQuestions', limit: MAX_EXAM_QUESTION_COUNT };
  }
  const ownItems = [...key, ...createRange(values.writtenCount).map(() => null)].map(optionIndex =>
    createItem(createId(), values, optionIndex),
  );
  const entries = ownItems.map(item => ({
    itemId: item.id,
    optionOrder: createRange(item.optionCount),
  }));
  return { ok: true, value: { ownItems, entries } };
}

/** The order gives the booklet's key. A typed `key` is checked against it, which catches typing errors. */
function buildLinkedBooklet(
  { key, orderText }: { key: number[]; orderText: string },
  values: KeyOnlyValues,
  sourceItems: ExamItem[],
): BookletResult {
  const bubbleQuestionCount = sourceItems.length - values.writtenCount;
  const order = parseOrderText(orderText, { ...values, bubbleQuestionCount });
  if (!order.ok) return { ...order, field: 'order' };

  for (const [index, printedIndex] of key.entries()) {
    const { sourceIndex, optionOrder } = order.value[index];
    const expectedIndex = optionOrder.indexOf(sourceItems[sourceIndex].correctOptionIndex ?? -1);
    if (printedIndex === expectedIndex) continue;
    const numbers = { number: index + 1, sourceNumber: sourceIndex + 1 };
    return {
      ok: false,
      field: 'key',
      cause: 'keyMismatch',
      ...numbers,
      letter: OPTION_LETTERS[expectedIndex],
    };
  }
  const entries = order.value.map(({ sourceIndex, optionOrder }) => ({
    itemId: sourceItems[sourceIndex].id,
    optionOrder,
  }));
  return { ok: true, value: { ownItems: [], entries } };
}

/** `sourceItems` are booklet A's, and null while that booklet is being built. */
function buildBooklet(
  text: KeyOnlyValues['booklets'][number],
  values: KeyOnlyValues,
  sourceItems: ExamItem[] | null,
  createId: () => string,
): BookletResult {
  const parsedKey = parseKeyText(text.key, values.optionCount);
  if (!parsedKey.ok) return { ...parsedKey, field: 'key' };
  const key = parsedKey.value;
  if (!sourceItems) return buildSeparateBooklet(key, values, createId);

  const expectedCount = sourceItems.length - values.writtenCount;
  if (key.length > 0 && key.length !== expectedCount) {
    return { ok: false, field: 'key', cause: 'keyLength', actualCount: key.length, expectedCount };
  }
  return text.order.trim() === ''
    ? buildSeparateBooklet(key, values, createId)
    : buildLinkedBooklet({ key, orderText: text.order }, values, sourceItems);
}

/** A booklet with no question order gets items of its own, so it is analysed and regraded apart. */
export function buildKeyOnlyContent(
  values: KeyOnlyValues,
  createId: () => string,
): Result<GenerationContent, BookletFailure & { bookletIndex: number }> {
  const content: GenerationContent = { items: [], booklets: [] };
  let sourceItems: ExamItem[] | null = null;
  for (const bookletIndex of createRange(values.bookletCount)) {
    const booklet = buildBooklet(values.booklets[bookletIndex], values, sourceItems, createId);
    if (!booklet.ok) return { ...booklet, bookletIndex };
    sourceItems ??= booklet.value.ownItems;
    content.items.push(...booklet.value.ownItems);
    content.booklets.push({
      letter: BOOKLET_LETTERS[bookletIndex],
      entries: booklet.value.entries,
    });
  }
  return { ok: true, value: content };
}
