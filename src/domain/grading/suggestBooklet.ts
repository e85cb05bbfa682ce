import type { BookletLetter } from '../exam/records';
import type { AnswerKey } from './answerKey';
import type { SheetAnswer } from './records';
import { scoreResult } from './scoreResult';

/** A lead of 1.3 √n over n answers is about two standard deviations for a student who guesses. */
const LEAD_FACTOR = 1.3;
const MIN_LEAD = 3;
/** Below this share of right answers, the other booklet fits no better than guessing. */
const MIN_RIGHT_RATIO = 0.4;

export interface BookletFit {
  booklet: BookletLetter;
  rightCount: number;
}

/** Counts the right bubble answers under each booklet's key, best fit first. */
export function rankBooklets(answers: SheetAnswer[], answerKey: AnswerKey): BookletFit[] {
  return [...answerKey.entriesByBooklet.keys()]
    .map(booklet => {
      const score = scoreResult({ booklet, answers, identityNeedsReview: false }, answerKey);
      const rightAnswers = score.answers.filter(
        ({ status, chosenOptionIndex }) => status === 'right' && chosenOptionIndex !== null,
      );
      return { booklet, rightCount: rightAnswers.length };
    })
    .sort((first, second) => second.rightCount - first.rightCount);
}

/** True when another booklet's key fits `answers` far better than that of `booklet`. */
export function isBookletUnlikely(
  answers: SheetAnswer[],
  booklet: BookletLetter,
  answerKey: AnswerKey,
): boolean {
  const fits = rankBooklets(answers, answerKey);
  const ownRightCount = fits.find(fit => fit.booklet === booklet)?.rightCount ?? 0;
  const answeredCount = answers.filter(
    answer => answer.kind === 'bubbles' && answer.markedIndexes.length === 1,
  ).length;
  return (
    fits[0].rightCount - ownRightCount >=
      Math.max(MIN_LEAD, LEAD_FACTOR * Math.sqrt(answeredCount)) &&
    fits[0].rightCount >= MIN_RIGHT_RATIO * answeredCount
  );
}
