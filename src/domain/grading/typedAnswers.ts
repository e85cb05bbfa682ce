import { OPTION_LETTERS } from '../common/optionLetters';
import type { Result } from '../common/result';

const BLANK_CHARACTER = '-';
const SEPARATORS = /[\s,;]/g;
const GROUP_LENGTH = 5;

export type TypedAnswersFailure =
  | { cause: 'too-many-answers' }
  /** `position` counts bubble questions from 0. */
  | { cause: 'unknown-option'; position: number; character: string };

function findBubbleIndex(character: string, labels: readonly string[]): number {
  return labels.findIndex((label, index) =>
    [label, OPTION_LETTERS[index], String(index + 1)].includes(character),
  );
}

/**
 * Parses one character for each bubble question: a label, a digit from 1, or "-" for a blank.
 * Returns the marked indexes of every question; those past the end of `text` are blank.
 */
export function parseTypedAnswers(
  text: string,
  labelsByQuestion: readonly (readonly string[])[],
): Result<number[][], TypedAnswersFailure> {
  const characters = [...text.replace(SEPARATORS, '').toUpperCase()];
  if (characters.length > labelsByQuestion.length) return { ok: false, cause: 'too-many-answers' };

  const marks = labelsByQuestion.map((): number[] => []);
  for (const [position, character] of characters.entries()) {
    if (character === BLANK_CHARACTER) continue;
    const bubbleIndex = findBubbleIndex(character, labelsByQuestion[position]);
    if (bubbleIndex < 0) return { ok: false, cause: 'unknown-option', position, character };
    marks[position] = [bubbleIndex];
  }
  return { ok: true, value: marks };
}

/** The inverse of `parseTypedAnswers`, in groups of five and without trailing blanks. */
export function formatTypedAnswers(
  marks: readonly (readonly number[])[],
  labelsByQuestion: readonly (readonly string[])[],
): string {
  const characters = marks.map(([bubbleIndex], position) => {
    const separator = position > 0 && position % GROUP_LENGTH === 0 ? ' ' : '';
    return separator + (labelsByQuestion[position][bubbleIndex] ?? BLANK_CHARACTER);
  });
  return characters.join('').replace(/[ -]+$/, '');
}
