export type ExamParams = {
  NewExam: { courseId: string };
  NewKeyOnlyExam: { courseId: string };
  Exam: { examId: string; segment?: 'results' | 'paper' | 'key' };
  EditExam: { examId: string };
  ExamQuestions: { examId: string };
  CopyCourse: { courseId: string };
};
