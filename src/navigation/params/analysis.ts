export const ANALYSIS_SEGMENTS = ['questions', 'students', 'outcomes'] as const;
export type AnalysisSegment = (typeof ANALYSIS_SEGMENTS)[number];

export type AnalysisParams = {
  Analysis: { examId: string; segment?: AnalysisSegment };
  ExamRanking: { examId: string };
  UncountedStudents: { examId: string };
  ClassReport: { courseId: string };
  StudentReport: {
    courseId: string;
    studentNumber: string;
    /** The exam whose answers are shown. Defaults to the latest. */
    examId?: string;
  };
};
