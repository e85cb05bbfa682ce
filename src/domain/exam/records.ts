import type { QuestionFilter } from '../bank/questionBank';
import type { QuestionContent, QuestionTags } from '../bank/records';
import type { CourseRecord, ExamRecord } from '../workspace/record';

export const BOOKLET_LETTERS = ['A', 'B', 'C', 'D'] as const;
export type BookletLetter = (typeof BOOKLET_LETTERS)[number];

export const MAX_EXAM_QUESTION_COUNT = 200;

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

export type GenerationContent = Pick<ExamGeneration, 'items' | 'booklets'>;

/** A question matches when it meets every criterion that is not null. */
export type RuleCriteria = Omit<QuestionFilter, 'searchText'>;

export interface SelectionRule extends RuleCriteria {
  count: number;
}

/** How an exam is drawn from the bank. Both modes keep their input, so switching loses nothing. */
export interface Blueprint {
  mode: 'rules' | 'manual';
  rules: SelectionRule[];
  /** Rules draw no question that these exams use. */
  avoidedExamIds: string[];
  pickedQuestionIds: string[];
  shufflesOptions: boolean;
}

export interface PaperSettings {
  durationMinutes: number | null;
  /** Null prints the standard instructions in the app's language. */
  instructions: string | null;
  columnCount: 1 | 2;
}

export const DEFAULT_PAPER_SETTINGS: PaperSettings = {
  durationMinutes: null,
  instructions: null,
  columnCount: 2,
};

export interface ExamRecords {
  exam: Exam;
  examGeneration: ExamGeneration;
  /** Its id is the exam's id. A key-only exam has none. */
  examBlueprint: ExamRecord & { blueprint: Blueprint };
  /** Its id is the exam's id. */
  examPaper: ExamRecord & { settings: PaperSettings };
}
