import {
  computeCourseAttainment,
  computeProgramAttainments,
} from '../../domain/accreditation/attainment';
import type {
  CourseAccreditation,
  ProgramAccreditation,
} from '../../domain/accreditation/courseAccreditation';
import { summarizeValues } from '../../domain/analysis/descriptiveStatistics';
import type { Student } from '../../domain/course/records';
import { normalizeStudentNumber } from '../../domain/course/studentNumber';
import type { RecordKind } from '../../domain/workspace/recordKinds';
import { ATTENDANCE_RATE_KINDS, loadAttendanceRates } from '../attendance/loadAttendanceRates';
import { listCourses } from '../courses/courses';
import { GRADED_EXAM_KINDS, loadGradedExams } from '../grading/loadGradedExam';
import { listLearningOutcomes, listProgramOutcomes } from '../outcomes/outcomes';
import { loadRoster } from '../roster/roster';
import type { Workspace } from '../workspace/createWorkspace';
import { loadAttainmentTarget } from './attainmentTargets';
import { listEvidence } from './evidence';
import { loadImprovementNotes } from './improvementNotes';

/** The kinds of record that the loaders in this module read. */
export const ACCREDITATION_KINDS: RecordKind[] = [
  ...GRADED_EXAM_KINDS,
  ...ATTENDANCE_RATE_KINDS,
  'course',
  'learningOutcome',
  'programOutcome',
  'attainmentTarget',
  'improvementNote',
  'evidence',
];

async function loadMeanAttendance(workspace: Workspace, courseId: string, roster: Student[]) {
  const rates = await loadAttendanceRates(workspace, courseId);
  const ratios = roster.flatMap(
    ({ number }) => rates.get(normalizeStudentNumber(number))?.ratio ?? [],
  );
  return summarizeValues(ratios)?.mean ?? null;
}

export async function loadCourseAccreditation(
  workspace: Workspace,
  courseId: string,
): Promise<CourseAccreditation | null> {
  const course = await workspace.getRecord('course', courseId);
  if (!course) return null;
  const [exams, outcomes, programOutcomes, target, roster, evidence, notesByOutcomeId] =
    await Promise.all([
      loadGradedExams(workspace, courseId),
      listLearningOutcomes(workspace, courseId),
      listProgramOutcomes(workspace),
      loadAttainmentTarget(workspace, courseId),
      loadRoster(workspace, courseId),
      listEvidence(workspace, courseId),
      loadImprovementNotes(workspace),
    ]);
  const gradedExams = exams.filter(({ gradedResults }) => gradedResults.length > 0);
  const { items, learningAttainments } = computeCourseAttainment(outcomes, gradedExams, target);
  return {
    course,
    rosterCount: roster.length,
    attendanceRatio: await loadMeanAttendance(workspace, courseId, roster),
    target,
    gradedExams,
    items,
    outcomes,
    learningAttainments,
    programAttainments: computeProgramAttainments(programOutcomes, learningAttainments, target),
    evidence,
    notesByOutcomeId,
  };
}

/** Covers every course, unless it is narrowed to one `term` or to one course. */
export interface ProgramScope {
  term?: string;
  courseId?: string;
}

export async function loadProgramAccreditation(
  workspace: Workspace,
  { term, courseId }: ProgramScope = {},
): Promise<ProgramAccreditation> {
  const selectedCourses = (await listCourses(workspace)).filter(
    course => course.term === (term ?? course.term) && course.id === (courseId ?? course.id),
  );
  const loadedCourses = await Promise.all(
    selectedCourses.map(({ id }) => loadCourseAccreditation(workspace, id)),
  );
  const courses = loadedCourses.filter(course => course !== null);
  const target = await loadAttainmentTarget(workspace, courseId);
  const programAttainments = computeProgramAttainments(
    await listProgramOutcomes(workspace),
    courses.flatMap(course => course.learningAttainments),
    target,
  );
  const notesByOutcomeId = await loadImprovementNotes(workspace);
  return { term, courses, target, programAttainments, notesByOutcomeId };
}
