import { CopyCourseScreen } from '../../screens/exams/CopyCourseScreen';
import { EditExamScreen } from '../../screens/exams/EditExamScreen';
import { ExamScreen } from '../../screens/exams/ExamScreen';
import { NewKeyOnlyExamScreen } from '../../screens/exams/keyOnly/NewKeyOnlyExamScreen';
import { NewExamScreen } from '../../screens/exams/NewExamScreen';
import { ExamQuestionsScreen } from '../../screens/exams/review/ExamQuestionsScreen';
import type { ExamParams } from '../params/exams';
import type { RouteTable } from './routeTable';

export const examRoutes: RouteTable<ExamParams> = {
  NewExam: { path: 'courses/:courseId/exams/new', screen: NewExamScreen },
  NewKeyOnlyExam: { path: 'courses/:courseId/exams/key-only', screen: NewKeyOnlyExamScreen },
  Exam: { path: 'exams/:examId', screen: ExamScreen },
  EditExam: { path: 'exams/:examId/edit', screen: EditExamScreen },
  ExamQuestions: { path: 'exams/:examId/questions', screen: ExamQuestionsScreen },
  CopyCourse: { path: 'courses/:courseId/copy', screen: CopyCourseScreen },
};
