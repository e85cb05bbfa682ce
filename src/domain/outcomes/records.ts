import type { CourseRecord, WorkspaceRecord } from '../workspace/record';

export const OUTCOME_WEIGHTS = [1, 2, 3] as const;
export type OutcomeWeight = (typeof OUTCOME_WEIGHTS)[number];

export interface ProgramOutcome extends WorkspaceRecord {
  code: string;
  text: string;
}

export interface LearningOutcome extends CourseRecord {
  code: string;
  text: string;
  /** The mapping to program outcomes, by program outcome id. */
  programOutcomeWeights: Partial<Record<string, OutcomeWeight>>;
  /** Exam items that the instructor linked to the outcome after their exam was frozen. */
  linkedItemIds?: string[];
}

export interface OutcomeRecords {
  programOutcome: ProgramOutcome;
  learningOutcome: LearningOutcome;
}
