import { createRange } from '../../common/collections';
import { OPTION_LETTERS } from '../../common/optionLetters';
import type { Result } from '../../common/result';

const SEPARATORS = /[\s,;]+/g;
/** Punctuation counts as a separator only beside numbers: in "AB-D" it may stand for an answer. */
const NUMBERING = /[\d\s,;.:=()|–-]+/g;

export type KeyTextFailure =
  | { cause: 'invalidLetter'; character: string; lastLetter: string }
  | { cause: 'unpairedNumbers' }
  | { cause: 'missingNumber'; number: number };

export type OrderTextFailure =
  | { cause: 'invalidOrderEntry'; entry: string }
  | { cause: 'orderLength'; actualCount: number; expectedCount: number }
  | { cause: 'missingNumber'; number: number };

interface OrderEntry {
  /** The question's index in booklet A. */
  sourceIndex: number;
  optionOrder: number[];
}

interface KeyShape {
  bubbleQuestionCount: number;
  writtenCount: number;
  optionCount: number;
}

function toOptionIndexes(letters: string): number[] {
  return [...letters].map(letter =>
    OPTION_LETTERS.findIndex(other => other === letter.toUpperCase()),
  );
}

/** Undefined when `indexes` holds every integer below `count`. */
function findMissingIndex(indexes: number[], count = indexes.length): number | undefined {
  const presentIndexes = new Set(indexes);
  return createRange(count).find(index => !presentIndexes.has(index));
}

/** True when each run of numbers is followed by as many letters, as in "1A 2B" and "1 2 A B". */
function hasLetterForEachNumber(text: string): boolean {
  const tokenKinds = (text.match(/\d+|[a-z]/gi) ?? []).map(token => (/\d/.test(token) ? 'n' : 'l'));
  const runs = tokenKinds.join('').match(/n+l*|l+/g) ?? [];
  return runs.every(run => run.indexOf('l') * 2 === run.length);
}

/** Parses "ABDC A", "a, b, d" or a numbered list in any order, such as "1. A  3. D  2. B". */
export function parseKeyText(text: string, optionCount: number): Result<number[], KeyTextFailure> {
  const questionIndexes = (text.match(/\d+/g) ?? []).map(number => Number(number) - 1);
  const letters = text.replace(questionIndexes.length > 0 ? NUMBERING : SEPARATORS, '');
  const key = toOptionIndexes(letters);
  const invalidIndex = key.findIndex(index => index < 0 || index >= optionCount);
  if (invalidIndex >= 0) {
    const lastLetter = OPTION_LETTERS[optionCount - 1];
    return { ok: false, cause: 'invalidLetter', character: [...letters][invalidIndex], lastLetter };
  }
  if (questionIndexes.length === 0) return { ok: true, value: key };

  if (!hasLetterForEachNumber(text)) return { ok: false, cause: 'unpairedNumbers' };
  const missingIndex = findMissingIndex(questionIndexes);
  if (missingIndex !== undefined)
    return { ok: false, cause: 'missingNumber', number: missingIndex + 1 };
  return { ok: true, value: key.map((_, index) => key[questionIndexes.indexOf(index)]) };
}

function parseOrderEntry(token: string, optionCount: number): OrderEntry | null {
  const match = /^(\d+)([a-z]*)$/i.exec(token);
  if (!match) return null;
  const optionOrder = match[2] ? toOptionIndexes(match[2]) : createRange(optionCount);
  if (optionOrder.length !== optionCount || findMissingIndex(optionOrder) !== undefined)
    return null;
  return { sourceIndex: Number(match[1]) - 1, optionOrder };
}

/**
 * Parses a booklet's questions by their numbers in booklet A, as in "3 1 2". "3CABD" also gives the
 * order of the options. Written questions that are left out keep their numbers.
 */
export function parseOrderText(
  text: string,
  shape: KeyShape,
): Result<OrderEntry[], OrderTextFailure> {
  const { bubbleQuestionCount, writtenCount, optionCount } = shape;
  const tokens = text.split(SEPARATORS).filter(token => token !== '');
  if (tokens.length === bubbleQuestionCount) {
    tokens.push(...createRange(writtenCount, bubbleQuestionCount + 1).map(String));
  }
  if (tokens.length !== bubbleQuestionCount + writtenCount) {
    const counts = { actualCount: tokens.length, expectedCount: bubbleQuestionCount };
    return { ok: false, cause: 'orderLength', ...counts };
  }

  const entries: OrderEntry[] = [];
  for (const token of tokens) {
    const entry = parseOrderEntry(token, entries.length < bubbleQuestionCount ? optionCount : 0);
    if (!entry) return { ok: false, cause: 'invalidOrderEntry', entry: token };
    entries.push(entry);
  }
  const sourceIndexes = entries.map(entry => entry.sourceIndex);
  const missingIndex =
    findMissingIndex(sourceIndexes.slice(0, bubbleQuestionCount)) ??
    findMissingIndex(sourceIndexes);
  if (missingIndex !== undefined)
    return { ok: false, cause: 'missingNumber', number: missingIndex + 1 };
  return { ok: true, value: entries };
}
