import {
  computeLearningAttainments,
  type LearningAttainment,
} from '../../domain/accreditation/attainment';
import { analyzeExam, type ExamAnalysis } from '../../domain/analysis/analyzeExam';
import type { Course } from '../../domain/course/records';
import type { RecordKind } from '../../domain/workspace/recordKinds';
import { loadAttainmentTarget } from '../accreditation/attainmentTargets';
import { GRADED_EXAM_KINDS, loadGradedExam } from '../grading/loadGradedExam';
import { listLearningOutcomes } from '../outcomes/outcomes';
import type { Workspace } from '../workspace/createWorkspace';

export interface ExamReport extends ExamAnalysis {
  course: Course;
  /** The outcomes that this exam assessed. */
  attainments: LearningAttainment[];
}

/** The kinds of record that `loadExamReport` reads. */
export const EXAM_REPORT_KINDS: RecordKind[] = [
  ...GRADED_EXAM_KINDS,
  'course',
  'learningOutcome',
  'attainmentTarget',
];

export async function loadExamReport(
  workspace: Workspace,
  examId: string,
): Promise<ExamReport | null> {
  const gradedExam = await loadGradedExam(workspace, examId);
  const course = gradedExam && (await workspace.getRecord('course', gradedExam.exam.courseId));
  if (!gradedExam || !course) return null;
  const [outcomes, target] = await Promise.all([
    listLearningOutcomes(workspace, course.id),
    loadAttainmentTarget(workspace, course.id),
  ]);
  const attainments = computeLearningAttainments(outcomes, [gradedExam], target).filter(
    attainment => attainment.ratio !== null,
  );
  return { ...analyzeExam(gradedExam), course, attainments };
}
