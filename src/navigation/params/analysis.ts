export type AnalysisParams = {
  Analysis: { examId: string };
  ExamRanking: { examId: string };
  ClassReport: { courseId: string };
  StudentReport: { courseId: string; studentNumber: string };
};
