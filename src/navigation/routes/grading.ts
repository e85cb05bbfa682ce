import { WrittenMarkingScreen } from '../../screens/grading/marking/WrittenMarkingScreen';
import { MissingStudentsScreen } from '../../screens/grading/missing/MissingStudentsScreen';
import { RegradeScreen } from '../../screens/grading/regrade/RegradeScreen';
import { SheetResultScreen } from '../../screens/grading/result/SheetResultScreen';
import { ReviewQueueScreen } from '../../screens/grading/ReviewQueueScreen';
import { TypeAnswersScreen } from '../../screens/grading/typing/TypeAnswersScreen';
import type { GradingParams } from '../params/grading';
import type { RouteTable } from './routeTable';

export const gradingRoutes: RouteTable<GradingParams> = {
  ReviewQueue: { path: 'exams/:examId/review', screen: ReviewQueueScreen },
  WrittenMarking: { path: 'exams/:examId/marking', screen: WrittenMarkingScreen },
  SheetResult: { path: 'exams/:examId/sheets/:resultId', screen: SheetResultScreen },
  Regrade: { path: 'exams/:examId/regrade', screen: RegradeScreen },
  MissingStudents: { path: 'exams/:examId/missing', screen: MissingStudentsScreen },
  TypeAnswers: { path: 'exams/:examId/type', screen: TypeAnswersScreen },
};
