import type { Student } from '../course/records';
import { indexByStudentNumber, selectRoster } from '../course/roster';
import { normalizeStudentNumber } from '../course/studentNumber';
import type { Exam, ExamGeneration } from '../exam/records';
import { type AnswerKey, buildAnswerKey } from './answerKey';
import type { ExamAbsence, GradingPolicy, KeyCorrection, SheetResult } from './records';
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

export interface GradedResult {
  result: SheetResult;
  /** Null when the course has never had this student number. */
  student: Student | null;
  score: Score;
}

export interface GradedExam extends ExamGradingInput {
  roster: Student[];
  answerKeysByGenerationId: Map<string, AnswerKey>;
  gradedResults: GradedResult[];
}

export function gradeExam(input: ExamGradingInput): GradedExam {
  const studentsByNumber = indexByStudentNumber(input.students);
  const answerKeysByGenerationId = new Map(
    input.generations.map(generation => [
      generation.id,
      buildAnswerKey(generation, input.corrections, input.policy?.penaltyDivisor),
    ]),
  );
  const gradedResults = input.results.flatMap(result => {
    // During a sync, a result can arrive before its generation.
    const answerKey = answerKeysByGenerationId.get(result.generationId);
    if (!answerKey) return [];
    const student = studentsByNumber.get(normalizeStudentNumber(result.studentNumber)) ?? null;
    return [{ result, student, score: scoreResult(result, answerKey) }];
  });
  return {
    ...input,
    roster: selectRoster(input.students),
    answerKeysByGenerationId,
    gradedResults,
  };
}
