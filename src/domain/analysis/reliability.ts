import { sumBy } from '../common/collections';
import { computeVariance } from './descriptiveStatistics';
import type { Statistic } from './itemStatistics';
import type { ResponseMatrix } from './responseMatrix';

type ReliabilityRating = 'excellent' | 'good' | 'fair' | 'low';

export interface Reliability {
  kr20: number;
  rating: ReliabilityRating;
  /** The standard error of measurement, in questions answered right. */
  standardError: number;
}

function rateReliability(kr20: number): ReliabilityRating {
  // Rated as displayed, so that a figure shown as 0.80 is never called fair.
  const percent = Math.round(kr20 * 100);
  if (percent >= 90) return 'excellent';
  if (percent >= 80) return 'good';
  return percent >= 70 ? 'fair' : 'low';
}

/** KR-20 over the right/wrong matrix, in which a blank is wrong and points play no part. */
export function computeReliability(matrix: ResponseMatrix): Statistic<Reliability> {
  const { answersByItemId, rightCounts, scoreRatios } = matrix;
  const itemCount = answersByItemId.size;
  if (itemCount < 2) return { ok: false, cause: 'tooFewQuestions' };
  if (scoreRatios.every(ratio => ratio === scoreRatios[0])) {
    return { ok: false, cause: 'equalScores' };
  }
  const variance = computeVariance(rightCounts);
  if (variance === 0) return { ok: false, cause: 'equalRightCounts' };

  const itemVarianceSum = sumBy([...answersByItemId.values()], answers => {
    let rightCount = 0;
    for (let index = 0; index < answers.length; index++) {
      if (answers[index].status === 'right') rightCount++;
    }
    const rightShare = rightCount / answers.length;
    return rightShare * (1 - rightShare);
  });
  const kr20 = (itemCount / (itemCount - 1)) * (1 - itemVarianceSum / variance);
  const standardError = Math.sqrt(variance * Math.max(0, 1 - kr20));
  return { ok: true, value: { kr20, rating: rateReliability(kr20), standardError } };
}
