import { indexBy } from '../common/collections';
import type { Exam } from '../exam/records';
import { computeMean } from './descriptiveStatistics';
import type { ExamWeight } from './records';

export const MAX_EXAM_WEIGHT = 100;

export interface WeightedExam {
  exam: Exam;
  /** An integer, relative to the other exams' weights. */
  weight: number;
}

/** An exam with no saved weight takes the mean of the positive saved ones, or an equal share. */
export function resolveExamWeights(
  exams: readonly Exam[],
  savedWeights: readonly ExamWeight[],
): WeightedExam[] {
  const savedByExamId = indexBy(savedWeights, saved => saved.examId);
  const positiveWeights = savedWeights.map(saved => saved.weight).filter(weight => weight > 0);
  const meanWeight =
    positiveWeights.length > 0 ? computeMean(positiveWeights) : MAX_EXAM_WEIGHT / exams.length;
  const defaultWeight = Math.max(1, Math.round(meanWeight));
  return exams.map(exam => ({ exam, weight: savedByExamId.get(exam.id)?.weight ?? defaultWeight }));
}
