import type { Points } from '../common/points';
import type { BookletLetter } from '../exam/records';
import type { ExamRecord } from '../workspace/record';

export type SheetAnswer =
  /** `markedIndexes` are printed bubble indexes: none is a blank, several are a double. */
  | { kind: 'bubbles'; markedIndexes: number[]; needsReview: boolean }
  /** `awardedPoints` is null until the instructor marks the answer. */
  | { kind: 'written'; awardedPoints: Points | null }
  /** The page that holds this question has not been scanned. */
  | { kind: 'missing' };

/** One student's marks. The score is never stored: `scoreResult` derives it. */
export interface SheetResult extends ExamRecord {
  generationId: string;
  studentNumber: string;
  booklet: BookletLetter | null;
  /** True while the student number or the booklet has an unreviewed doubt. */
  identityNeedsReview: boolean;
  /** In the printed order of the booklet. */
  answers: SheetAnswer[];
  createdAt: number;
}

export type KeyChange =
  /** `optionIndexes` index the item's options, not a booklet's. */
  { kind: 'accept'; optionIndexes: number[] } | { kind: 'void' } | { kind: 'creditAll' };

export interface KeyCorrection extends ExamRecord {
  itemId: string;
  change: KeyChange;
  createdAt: number;
  undoneAt: number | null;
}

/** Its id is the exam's id. An exam without one has no negative marking. */
export interface GradingPolicy extends ExamRecord {
  /** A wrong answer costs its points divided by this. Null turns negative marking off. */
  penaltyDivisor: number | null;
}

export interface ExamAbsence extends ExamRecord {
  studentNumber: string;
  status: 'absent' | 'excused';
}

export interface GradingRecords {
  sheetResult: SheetResult;
  keyCorrection: KeyCorrection;
  gradingPolicy: GradingPolicy;
  examAbsence: ExamAbsence;
}
