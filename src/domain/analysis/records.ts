import type { ExamRecord } from '../workspace/record';

/** An exam's share of the course grade. Its id is the exam's id. */
export interface ExamWeight extends ExamRecord {
  weight: number;
}

export interface AnalysisRecords {
  examWeight: ExamWeight;
}
