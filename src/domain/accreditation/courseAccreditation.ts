import { summarizeValues } from '../analysis/descriptiveStatistics';
import type { Course } from '../course/records';
import type { Exam } from '../exam/records';
import type { GradedExam } from '../grading/gradeExam';
import { isScoreComplete } from '../grading/scoreResult';
import type { LearningOutcome } from '../outcomes/records';
import type { Attainment, LearningAttainment, ProgramAttainment } from './attainment';
import type { AttainmentTarget } from './attainmentTarget';
import type { Evidence } from './records';
import type { ItemTally } from './tallyOutcomePoints';

interface AccreditationScope {
  target: AttainmentTarget;
  /** One for each program outcome of the workspace, mapped or not. */
  programAttainments: ProgramAttainment[];
  notesByOutcomeId: Map<string, string>;
}

export interface CourseAccreditation extends AccreditationScope {
  course: Course;
  rosterCount: number;
  /** The mean of the students' attendance rates, or null until attendance is taken. */
  attendanceRatio: number | null;
  /** The exams that have at least one result. */
  gradedExams: GradedExam[];
  /** Every graded question, whether or not it measures an outcome. */
  items: ItemTally[];
  outcomes: LearningOutcome[];
  learningAttainments: LearningAttainment[];
  evidence: Evidence[];
}

export interface ProgramAccreditation extends AccreditationScope {
  /** Absent when every term is covered. */
  term?: string;
  courses: CourseAccreditation[];
}

export type Accreditation = CourseAccreditation | ProgramAccreditation;

export type AccreditationGap =
  | { kind: 'unassessed' | 'unmapped'; codes: string[] }
  | { kind: 'untaggedQuestions'; count: number }
  | { kind: 'incompleteResults'; count: number; exam: Exam };

function countIncompleteResults({ gradedResults }: GradedExam): number {
  return gradedResults.filter(({ score }) => !isScoreComplete(score)).length;
}

/** Lists the program outcomes that `outcome` is mapped to, with the weight of each. */
export function listMappings(outcome: LearningOutcome, { programAttainments }: AccreditationScope) {
  return programAttainments.flatMap(({ outcome: programOutcome }) => {
    const weight = outcome.programOutcomeWeights[programOutcome.id];
    return weight ? [{ programOutcome, weight }] : [];
  });
}

export function listMappedAttainments({ programAttainments }: AccreditationScope) {
  return programAttainments.filter(({ contributions }) => contributions.length > 0);
}

export function listOutcomeEvidence(outcomeId: string, { evidence }: CourseAccreditation) {
  return evidence.filter(({ outcomeIds }) => outcomeIds.includes(outcomeId));
}

/** Finds what the course's figures leave out. */
export function findAccreditationGaps(accreditation: CourseAccreditation): AccreditationGap[] {
  const { learningAttainments, items, gradedExams } = accreditation;
  const listCodes = (predicate: (attainment: LearningAttainment) => boolean) =>
    learningAttainments.filter(predicate).map(({ outcome }) => outcome.code);
  const gaps: AccreditationGap[] = [
    { kind: 'unassessed', codes: listCodes(({ ratio }) => ratio === null) },
    {
      kind: 'unmapped',
      codes: listCodes(({ outcome }) => listMappings(outcome, accreditation).length === 0),
    },
    { kind: 'untaggedQuestions', count: items.filter(item => item.outcomeIds.length === 0).length },
    ...gradedExams.map(gradedExam => ({
      kind: 'incompleteResults' as const,
      exam: gradedExam.exam,
      count: countIncompleteResults(gradedExam),
    })),
  ];
  return gaps.filter(gap => ('codes' in gap ? gap.codes.length : gap.count) > 0);
}

/** `meanRatio` is over the assessed outcomes, and null when there are none. */
export function summarizeAttainments(attainments: readonly Attainment[]) {
  return {
    metCount: attainments.filter(({ status }) => status === 'met').length,
    meanRatio: summarizeValues(attainments.flatMap(({ ratio }) => ratio ?? []))?.mean ?? null,
  };
}
