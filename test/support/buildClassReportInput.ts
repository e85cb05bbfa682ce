import type { ClassReportInput } from '../../src/domain/analysis/classReport';
import { createRange } from '../../src/domain/common/collections';
import { type ExamGradingInput, gradeExam } from '../../src/domain/grading/gradeExam';
import { buildCourse, COURSE_ID } from './buildRecords';

/** A course with outcomes lo-0 to lo-4, whose roster is that of the first of `exams`. */
export function buildClassReportInput(
  exams: ExamGradingInput[],
  overrides: Partial<ClassReportInput> = {},
): ClassReportInput {
  const gradedExams = exams.map(gradeExam);
  const outcomes = createRange(5).map(index => ({
    id: `lo-${index}`,
    courseId: COURSE_ID,
    code: `LO${index + 1}`,
    text: `Outcome ${index + 1}`,
    programOutcomeWeights: {},
    updatedAt: 0,
  }));
  return {
    course: buildCourse(),
    roster: gradedExams[0].roster,
    gradedExams,
    savedWeights: [],
    outcomes,
    attendanceRates: new Map(),
    ...overrides,
  };
}
