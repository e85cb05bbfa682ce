import { buildClassReport, type ClassReport } from '../../domain/analysis/classReport';
import type { WeightedExam } from '../../domain/analysis/examWeights';
import type { RecordKind } from '../../domain/workspace/recordKinds';
import { ATTENDANCE_RATE_KINDS, loadAttendanceRates } from '../attendance/loadAttendanceRates';
import { GRADED_EXAM_KINDS, loadGradedExams } from '../grading/loadGradedExam';
import { listLearningOutcomes } from '../outcomes/outcomes';
import { loadRoster } from '../roster/roster';
import type { Workspace } from '../workspace/createWorkspace';

/** The kinds of record that `loadClassReport` reads. */
export const CLASS_REPORT_KINDS: RecordKind[] = [
  ...GRADED_EXAM_KINDS,
  ...ATTENDANCE_RATE_KINDS,
  'course',
  'examWeight',
  'learningOutcome',
];

export async function loadClassReport(
  workspace: Workspace,
  courseId: string,
): Promise<ClassReport | null> {
  const course = await workspace.getRecord('course', courseId);
  if (!course) return null;
  const [roster, gradedExams, savedWeights, outcomes, attendanceRates] = await Promise.all([
    loadRoster(workspace, courseId),
    loadGradedExams(workspace, courseId),
    workspace.listRecords('examWeight', { courseId }),
    listLearningOutcomes(workspace, courseId),
    loadAttendanceRates(workspace, courseId),
  ]);
  return buildClassReport({ course, roster, gradedExams, savedWeights, outcomes, attendanceRates });
}

export function saveExamWeights(workspace: Workspace, weights: readonly WeightedExam[]) {
  return workspace.runTransaction(transaction => {
    for (const { exam, weight } of weights) {
      const { id, courseId } = exam;
      transaction.putRecord('examWeight', { id, examId: id, courseId, weight });
    }
  });
}
