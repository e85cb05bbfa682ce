import type { ClassReportInput } from '../../src/domain/analysis/classReport';
import { createRange } from '../../src/domain/common/collections';
import { type ExamGradingInput, gradeExam } from '../../src/domain/grading/gradeExam';
import { buildCourse, buildLearningOutcome } from './buildRecords';

/** A course with outcomes lo-0 to lo-4, whose roster is that of the first of `exams`. */
export function buildClassReportInput(
  exams: ExamGradingInput[],
  overrides: Partial<ClassReportInput> = {},
): ClassReportInput {
  const gradedExams = exams.map(gradeExam);
  const outcomes = createRange(5).map(index =>
    buildLearningOutcome(`LO${index + 1}`, { id: `lo-${index}`, text: `Outcome ${index + 1}` }),
  );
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
