import type { Points } from '../common/points';
import type { CourseRecord } from '../workspace/record';

export const QUESTION_TYPES = ['mc', 'tf', 'short'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** What is asked and what counts as right. `stem` and `options` are rich-text markup. */
export interface QuestionContent {
  type: QuestionType;
  stem: string;
  /** Two to five entries for `mc`; empty for `tf` and `short`. */
  options: string[];
  /** The index into `options`, or TRUE_OPTION_INDEX or FALSE_OPTION_INDEX. Null for `short`. */
  correctOptionIndex: number | null;
  /** At least one entry for `short`; empty otherwise. */
  acceptedAnswers: string[];
  keepOptionOrder: boolean;
  points: Points;
}

export interface QuestionTags {
  /** Empty when the question has no topic. */
  topic: string;
  week: number;
  outcomeIds: string[];
}

export interface Question extends CourseRecord, QuestionContent, QuestionTags {
  estimatedDifficulty: Difficulty | null;
  createdAt: number;
}

export interface BankRecords {
  question: Question;
}
