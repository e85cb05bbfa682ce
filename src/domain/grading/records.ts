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

/** A doubt that arose when the sheet was read. */
export type ReadingDoubt =
  | 'unclearNumber'
  /** Probably the unused named sheet of a student who was absent. */
  | 'noAnswers'
  | 'unclearBooklet'
  | 'unlikelyBooklet'
  /** The pages of one sheet have different booklets marked. */
  | 'mixedBooklets';

export interface ScannedPage {
  layoutId: string;
  pageIndex: number;
  /** The indexes in `answers` of the questions on this page. */
  answerIndexes: number[];
  /** An upright JPEG that covers exactly the layout's page. */
  fileId: string;
  /** A hash of the reading, by which a file that is imported twice is recognized. */
  checksum: string;
  /** False for a named sheet, whose number was printed. */
  isHandFilled: boolean;
}

export type ResultChange =
  | { kind: 'answer'; answerIndex: number; before: SheetAnswer; after: SheetAnswer }
  | { kind: 'number'; before: string; after: string }
  | { kind: 'booklet'; before: BookletLetter | null; after: BookletLetter }
  | { kind: 'rescan' };

type HistoryEntry = ResultChange & { changedAt: number };

/** One student's marks. The score is never stored: `scoreResult` derives it. */
export interface SheetResult extends ExamRecord {
  generationId: string;
  studentNumber: string;
  booklet: BookletLetter | null;
  /** True while `readingDoubts` is not empty. Both are set by `withReadingDoubts`. */
  identityNeedsReview: boolean;
  readingDoubts: ReadingDoubt[];
  /** True for a scanned number until the instructor confirms it. It must then match the roster. */
  isNumberUnconfirmed: boolean;
  /** In the printed order of the booklet. */
  answers: SheetAnswer[];
  /** Empty when the answers were typed. */
  pages: ScannedPage[];
  /** Corrections, oldest first. */
  history: HistoryEntry[];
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
