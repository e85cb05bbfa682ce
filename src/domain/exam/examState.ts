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
