import { groupBy } from '../common/collections';
import type { Student } from '../course/records';
import { indexByStudentNumber, selectRoster } from '../course/roster';
import { normalizeStudentNumber } from '../course/studentNumber';
import type { Exam, ExamGeneration } from '../exam/records';
import { type AnswerKey, buildAnswerKey } from './answerKey';
import type {
  ExamAbsence,
  GradingPolicy,
  KeyCorrection,
  ReadingDoubt,
  ScannedPage,
  SheetResult,
} from './records';
import { type Score, scoreResult } from './scoreResult';

/** Every record that an exam's grades depend on. */
export interface ExamGradingInput {
  exam: Exam;
  generations: ExamGeneration[];
  corrections: KeyCorrection[];
  policy: GradingPolicy | null;
  results: SheetResult[];
  absences: ExamAbsence[];
  /** Includes students who have left the roster. */
  students: Student[];
}

/** All but the first are derived, so they follow the roster and the other results as those change. */
export type IdentityDoubt =
  | ReadingDoubt
  | 'numberClash'
  /** A sync or a restore has left one scanned page in the results of two students. */
  | 'sharedSheet'
  | 'unknownNumber'
  | 'markedAbsent';

export interface GradedResult {
  result: SheetResult;
  /** Null when the course has never had this student number. */
  student: Student | null;
  doubts: IdentityDoubt[];
  score: Score;
}

export interface GradedExam extends ExamGradingInput {
  roster: Student[];
  answerKeysByGenerationId: Map<string, AnswerKey>;
  gradedResults: GradedResult[];
}

export function getNormalizedNumber({ studentNumber }: { studentNumber: string }): string {
  return normalizeStudentNumber(studentNumber);
}

function wasEnrolledAt(student: Student | null, timestamp: number): boolean {
  return student !== null && (student.leftAt === null || student.leftAt >= timestamp);
}

export function gradeExam(input: ExamGradingInput): GradedExam {
  const roster = selectRoster(input.students);
  const studentsByNumber = indexByStudentNumber(input.students);
  const resultsByNumber = groupBy(input.results, getNormalizedNumber);
  const pagesByFileId = groupBy(
    input.results.flatMap(result => result.pages),
    page => page.fileId,
  );
  const isShared = ({ fileId }: ScannedPage) => pagesByFileId.get(fileId)?.length !== 1;
  const absentNumbers = new Set(input.absences.map(getNormalizedNumber));
  const answerKeysByGenerationId = new Map(
    input.generations.map(generation => [
      generation.id,
      buildAnswerKey(generation, input.corrections, input.policy?.penaltyDivisor),
    ]),
  );

  function deriveDoubt(result: SheetResult, student: Student | null): IdentityDoubt | null {
    const number = getNormalizedNumber(result);
    // Either sheet of a clash may be the one with the wrong number, so neither counts.
    if (number !== '' && resultsByNumber.get(number)?.length !== 1) return 'numberClash';
    if (result.pages.some(isShared)) return 'sharedSheet';
    if (!result.isNumberUnconfirmed) return null;
    if (roster.length > 0 && !wasEnrolledAt(student, result.createdAt)) return 'unknownNumber';
    return absentNumbers.has(number) ? 'markedAbsent' : null;
  }

  const gradedResults = input.results.flatMap(result => {
    // During a sync, a result can arrive before its generation.
    const answerKey = answerKeysByGenerationId.get(result.generationId);
    if (!answerKey) return [];
    const student = studentsByNumber.get(getNormalizedNumber(result)) ?? null;
    const derivedDoubt = deriveDoubt(result, student);
    if (!derivedDoubt) {
      return [
        { result, student, doubts: result.readingDoubts, score: scoreResult(result, answerKey) },
      ];
    }
    const score = scoreResult({ ...result, identityNeedsReview: true }, answerKey);
    return [{ result, student, doubts: [derivedDoubt].concat(result.readingDoubts), score }];
  });
  return { ...input, roster, answerKeysByGenerationId, gradedResults };
}

/** Grades a result that is not saved yet. Its generation must belong to `gradedExam`. */
export function gradeDraft(gradedExam: ExamGradingInput, draft: SheetResult): GradedResult {
  return gradeExam({ ...gradedExam, results: [draft] }).gradedResults[0];
}
