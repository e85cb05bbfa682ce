import { ClassReportScreen } from '../../screens/analysis/class/ClassReportScreen';
import { AnalysisScreen } from '../../screens/analysis/exam/AnalysisScreen';
import { ExamRankingScreen } from '../../screens/analysis/exam/ExamRankingScreen';
import { UncountedStudentsScreen } from '../../screens/analysis/exam/UncountedStudentsScreen';
import { StudentReportScreen } from '../../screens/analysis/student/StudentReportScreen';
import type { AnalysisParams } from '../params/analysis';
import type { RouteTable } from './routeTable';

export const analysisRoutes: RouteTable<AnalysisParams> = {
  Analysis: { path: 'exams/:examId/analysis', screen: AnalysisScreen },
  ExamRanking: { path: 'exams/:examId/ranking', screen: ExamRankingScreen },
  UncountedStudents: { path: 'exams/:examId/uncounted', screen: UncountedStudentsScreen },
  ClassReport: { path: 'courses/:courseId/class-report', screen: ClassReportScreen },
  StudentReport: { path: 'courses/:courseId/student-report', screen: StudentReportScreen },
};
