import type { GradedResult, IdentityDoubt } from './gradeExam';
import type { ReadingDoubt, SheetAnswer, SheetResult } from './records';

const BOOKLET_DOUBTS = ['unclearBooklet', 'mixedBooklets', 'unlikelyBooklet'] as const;
const NUMBER_DOUBTS = [
  'unclearNumber',
  'numberClash',
  'sharedSheet',
  'unknownNumber',
  'markedAbsent',
  'noAnswers',
] as const;

export type BookletDoubt = (typeof BOOKLET_DOUBTS)[number];
export type NumberDoubt = (typeof NUMBER_DOUBTS)[number];

/** Returns the doubt to resolve first. */
export function findNumberDoubt(doubts: readonly IdentityDoubt[]): NumberDoubt | undefined {
  return NUMBER_DOUBTS.find(doubt => doubts.includes(doubt));
}

export function findBookletDoubt(doubts: readonly IdentityDoubt[]): BookletDoubt | undefined {
  return BOOKLET_DOUBTS.find(doubt => doubts.includes(doubt));
}

export function withReadingDoubts(
  result: SheetResult,
  doubts: readonly ReadingDoubt[],
): SheetResult {
  return { ...result, readingDoubts: [...new Set(doubts)], identityNeedsReview: doubts.length > 0 };
}

/** True when `answers` hold bubbles, and none of them has a trace of a mark. */
export function areBubblesUntouched(answers: readonly SheetAnswer[]): boolean {
  const bubbleAnswers = answers.filter(answer => answer.kind === 'bubbles');
  return (
    bubbleAnswers.length > 0 &&
    bubbleAnswers.every(answer => answer.markedIndexes.length === 0 && !answer.needsReview)
  );
}

export function needsReview({ score }: GradedResult): boolean {
  return score.incompleteReasons.includes('unreviewedDoubt');
}

/** Omits voided and credited questions, whose marks cannot change the score. */
export function listDoubtfulAnswerIndexes({ result, score }: GradedResult): number[] {
  return result.answers.flatMap((answer, answerIndex) => {
    if (answer.kind !== 'bubbles' || !answer.needsReview) return [];
    const entry = score.answers.at(answerIndex)?.entry;
    return entry?.isVoided || entry?.isCreditedToAll ? [] : [answerIndex];
  });
}

/** Sheets with an unclear number come first, since resolving one can end or start a clash. */
export function findNextToReview(
  gradedResults: readonly GradedResult[],
  visitedIds: readonly string[],
): GradedResult | undefined {
  const getPriority = ({ doubts }: GradedResult) => Number(doubts.includes('unclearNumber'));
  return gradedResults
    .filter(graded => needsReview(graded) && !visitedIds.includes(graded.result.id))
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) ||
        first.result.createdAt - second.result.createdAt,
    )
    .at(0);
}
