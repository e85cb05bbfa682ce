import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { GradedExam } from '../grading/gradeExam';
import type { ExamGeneration } from './records';

type ExamState = 'draft' | 'generated' | 'graded';

export function getExamState({ exam, results }: Pick<GradedExam, 'exam' | 'results'>): ExamState {
  if (exam.currentGenerationId === null) return 'draft';
  return results.length > 0 ? 'graded' : 'generated';
}

/** Null for a draft, and while a sync has brought the exam but not yet its generation. */
export function getCurrentGeneration({
  exam,
  generations,
}: Pick<GradedExam, 'exam' | 'generations'>): ExamGeneration | null {
  return generations.find(({ id }) => id === exam.currentGenerationId) ?? null;
}

/** The generation that students must have sat, or null when several have been printed. */
export function findOnlyPrintedGeneration(
  gradedExam: Pick<GradedExam, 'exam' | 'generations'>,
): ExamGeneration | null {
  const printed = gradedExam.generations.filter(({ exportedAt }) => exportedAt !== null);
  return printed.length > 1 ? null : (printed.at(0) ?? getCurrentGeneration(gradedExam));
}

/** Four digits that tell generations apart, since two devices can give out one sequence number. */
export function getVersionCode({ id }: Pick<ExamGeneration, 'id'>): string {
  return sha256(utf8ToBytes(id))
    .subarray(0, 4)
    .map(byte => byte % 10)
    .join('');
}
