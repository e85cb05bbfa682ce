import type { Points } from '../common/points';
import type { BookletLetter } from '../exam/records';
import { findBookletDoubt, findNumberDoubt, withReadingDoubts } from './doubts';
import type { ResultChange, SheetAnswer, SheetResult } from './records';

/** The instructor's decision. One that repeats what was read confirms it and ends the doubt. */
export type ResultEdit =
  | { kind: 'bubbles'; answerIndex: number; markedIndexes: number[] }
  | { kind: 'written'; answerIndex: number; awardedPoints: Points | null }
  | { kind: 'number'; studentNumber: string }
  | { kind: 'booklet'; booklet: BookletLetter };

interface EditOutcome {
  edited: SheetResult;
  /** Null when there is nothing for the history. */
  change: ResultChange | null;
}

/** Compares marks and points, and ignores whether they need review. */
export function areAnswersEqual(first: SheetAnswer, second: SheetAnswer): boolean {
  if (first.kind === 'bubbles' && second.kind === 'bubbles') {
    return first.markedIndexes.join() === second.markedIndexes.join();
  }
  if (first.kind === 'written' && second.kind === 'written') {
    return first.awardedPoints === second.awardedPoints;
  }
  return first.kind === second.kind;
}

function setAnswer(result: SheetResult, answerIndex: number, after: SheetAnswer): EditOutcome {
  const before = result.answers[answerIndex];
  const isFirstMarking = before.kind === 'written' && before.awardedPoints === null;
  const isCorrection = !isFirstMarking && !areAnswersEqual(before, after);
  return {
    edited: {
      ...result,
      answers: result.answers.map((answer, index) => (index === answerIndex ? after : answer)),
    },
    change: isCorrection ? { kind: 'answer', answerIndex, before, after } : null,
  };
}

function setNumber(result: SheetResult, after: string): EditOutcome {
  const before = result.studentNumber;
  return {
    edited: withReadingDoubts(
      { ...result, studentNumber: after, isNumberUnconfirmed: false },
      result.readingDoubts.filter(doubt => !findNumberDoubt([doubt])),
    ),
    change: before === after ? null : { kind: 'number', before, after },
  };
}

function setBooklet(result: SheetResult, after: BookletLetter): EditOutcome {
  const before = result.booklet;
  const confirmed = withReadingDoubts(
    { ...result, booklet: after },
    result.readingDoubts.filter(doubt => !findBookletDoubt([doubt])),
  );
  if (before === after) return { edited: confirmed, change: null };
  // Written answers were marked against the questions of the other booklet.
  const answers = result.answers.map(answer =>
    answer.kind === 'written' ? { ...answer, awardedPoints: null } : answer,
  );
  return { edited: { ...confirmed, answers }, change: { kind: 'booklet', before, after } };
}

function getEditOutcome(result: SheetResult, edit: ResultEdit): EditOutcome {
  switch (edit.kind) {
    case 'bubbles': {
      const { kind, markedIndexes } = edit;
      return setAnswer(result, edit.answerIndex, { kind, markedIndexes, needsReview: false });
    }
    case 'written': {
      const { kind, awardedPoints } = edit;
      return setAnswer(result, edit.answerIndex, { kind, awardedPoints });
    }
    case 'number':
      return setNumber(result, edit.studentNumber.trim());
    case 'booklet':
      return setBooklet(result, edit.booklet);
  }
}

export function applyEdit(result: SheetResult, edit: ResultEdit, now: number): SheetResult {
  const { edited, change } = getEditOutcome(result, edit);
  if (!change) return edited;
  return { ...edited, history: [...result.history, { ...change, changedAt: now }] };
}
