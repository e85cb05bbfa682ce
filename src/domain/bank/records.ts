import type { Points } from '../common/points';
import type { CourseRecord } from '../workspace/record';

export type QuestionType = 'mc' | 'tf' | 'short';
export type Difficulty = 'easy' | 'medium' | 'hard';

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
