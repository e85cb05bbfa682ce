import type { QuestionContent, QuestionTags } from '../bank/records';
import type { CourseRecord, ExamRecord } from '../workspace/record';

export const BOOKLET_LETTERS = ['A', 'B', 'C', 'D'] as const;
export type BookletLetter = (typeof BOOKLET_LETTERS)[number];

export interface Exam extends CourseRecord {
  name: string;
  /** YYYY-MM-DD. */
  date: string;
  bookletCount: number;
  /** Null while the exam is a draft. */
  currentGenerationId: string | null;
  createdAt: number;
}

/** A question as it was when the exam was generated. Later edits to the bank do not reach it. */
export interface ExamItem extends QuestionContent, QuestionTags {
  /** Shared by generations of one exam for as long as the stem, options and key are unchanged. */
  id: string;
  /** Null in a key-only exam, whose items also have an empty `stem` and no `options`. */
  questionId: string | null;
  /** The number of bubbles: 2 to 5, or 0 for a short answer. */
  optionCount: number;
}

export interface BookletEntry {
  itemId: string;
  /** `optionOrder[printedIndex]` is the option's index in the item. */
  optionOrder: number[];
}

/** Entries at one index have the same type and option count in every booklet of a generation. */
export interface Booklet {
  letter: BookletLetter;
  entries: BookletEntry[];
}

export interface ExamGeneration extends ExamRecord {
  /** 1 for the exam's first generation. */
  sequenceNumber: number;
  items: ExamItem[];
  booklets: Booklet[];
  /** Set when a paper or sheet is first exported, or a result is saved. Immutable afterwards. */
  exportedAt: number | null;
}

export interface ExamRecords {
  exam: Exam;
  examGeneration: ExamGeneration;
}
