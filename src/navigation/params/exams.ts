export type ExamParams = {
  NewExam: { courseId: string };
  Exam: { examId: string };
};
