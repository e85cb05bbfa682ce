export type GradingParams = {
  ReviewQueue: { examId: string };
  WrittenMarking: { examId: string };
  SheetResult: { examId: string; resultId: string };
  Regrade: { examId: string; itemId?: string };
  MissingStudents: { examId: string };
  TypeAnswers: { examId: string; studentNumber?: string };
};
