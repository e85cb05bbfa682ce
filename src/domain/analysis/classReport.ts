import { computeLearningAttainments, type LearningAttainment } from '../accreditation/attainment';
import type { AttendanceRate } from '../attendance/attendanceRates';
import { indexBy, sumBy } from '../common/collections';
import { sortByText } from '../common/text';
import type { Course, Student } from '../course/records';
import { getNormalizedNumber, type GradedExam } from '../grading/gradeExam';
import { hasClearNumber } from '../grading/joinResults';
import type { LearningOutcome } from '../outcomes/records';
import { buildHistogram, computeMean, type HistogramBin } from './descriptiveStatistics';
import { resolveExamWeights, type WeightedExam } from './examWeights';
import { rankExam, type Standing, type StudentIdentity } from './rankExam';
import type { ExamWeight } from './records';
import { assessProgress, type ClassExam, type StudentProgress } from './studentProgress';

export interface ClassReportInput {
  course: Course;
  roster: Student[];
  /** In order of date. */
  gradedExams: GradedExam[];
  savedWeights: ExamWeight[];
  outcomes: LearningOutcome[];
  /** By normalized student number. */
  attendanceRates: Map<string, AttendanceRate>;
}

export interface ClassReport {
  course: Course;
  hasRoster: boolean;
  /** Every exam of the course, so that one can be weighted before it is held. */
  weights: WeightedExam[];
  /** The exams that have results. */
  exams: ClassExam[];
  /** The roster, and anyone else with a result, ordered by number. */
  students: StudentProgress[];
  /** The students who have a concern, the lowest overall score first. */
  fallingBehind: StudentProgress[];
  /** Of the students' overall ratios. */
  meanRatio: number | null;
  histogram: HistogramBin[];
  attainments: LearningAttainment[];
}

function listClassExams(gradedExams: GradedExam[], weights: WeightedExam[]): ClassExam[] {
  const exams = gradedExams.flatMap((gradedExam, index) =>
    gradedExam.gradedResults.length > 0
      ? [{ ...weights[index], ranking: rankExam(gradedExam) }]
      : [],
  );
  const totalWeight = sumBy(exams, exam => exam.weight);
  return exams.map(exam => ({ ...exam, share: totalWeight > 0 ? exam.weight / totalWeight : 0 }));
}

function listIdentities(roster: Student[], exams: ClassExam[]): StudentIdentity[] {
  const identities = [
    ...exams
      .flatMap(({ ranking }) => [...ranking.ranked, ...ranking.unranked])
      .filter(standing => 'result' in standing && hasClearNumber(standing.result)),
    ...roster.map(student => ({ studentNumber: student.number, student })),
  ];
  const distinctIdentities = [...indexBy(identities, getNormalizedNumber).values()];
  return sortByText(distinctIdentities, identity => identity.studentNumber);
}

function listStudents(input: ClassReportInput, exams: ClassExam[]): StudentProgress[] {
  const standingsByNumber = exams.map(({ ranking }) =>
    indexBy([...ranking.unranked, ...ranking.ranked], getNormalizedNumber),
  );
  return listIdentities(input.roster, exams).map(({ studentNumber, student }) => {
    const id = getNormalizedNumber({ studentNumber });
    const noSheet: Standing = { id, studentNumber, student, status: 'noSheet' };
    return assessProgress({
      studentNumber,
      student,
      exams: exams.map((exam, index) => ({
        ...exam,
        standing: standingsByNumber[index].get(id) ?? noSheet,
      })),
      attendance: input.attendanceRates.get(id) ?? null,
    });
  });
}

export function buildClassReport(input: ClassReportInput): ClassReport {
  const { course, roster, gradedExams, savedWeights, outcomes } = input;
  const allExams = gradedExams.map(({ exam }) => exam);
  const weights = resolveExamWeights(allExams, savedWeights);
  const exams = listClassExams(gradedExams, weights);
  const students = listStudents(input, exams);
  const overallRatios = students.flatMap(student => student.overallRatio ?? []);
  return {
    course,
    hasRoster: roster.length > 0,
    weights,
    exams,
    students,
    fallingBehind: students
      .filter(student => student.concerns.length > 0)
      .sort((first, second) => (first.overallRatio ?? 0) - (second.overallRatio ?? 0)),
    meanRatio: overallRatios.length > 0 ? computeMean(overallRatios) : null,
    histogram: buildHistogram(overallRatios),
    attainments: computeLearningAttainments(outcomes, gradedExams),
  };
}

export function findStudent(report: ClassReport, studentNumber: string): StudentProgress | null {
  const normalizedNumber = getNormalizedNumber({ studentNumber });
  return report.students.find(student => getNormalizedNumber(student) === normalizedNumber) ?? null;
}
