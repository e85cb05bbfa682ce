export const EXAM_SEGMENTS = ['paper', 'key', 'results'] as const;
export type ExamSegment = (typeof EXAM_SEGMENTS)[number];

export type ExamParams = {
  NewExam: { courseId: string };
  NewKeyOnlyExam: { courseId: string };
  Exam: { examId: string; segment?: ExamSegment };
  EditExam: { examId: string };
  ExamQuestions: { examId: string };
  CopyCourse: { courseId: string };
};
