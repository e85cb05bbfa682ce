import type { Result } from '../common/result';
import type { AnswerStatus, ScoredAnswer } from '../grading/scoreResult';
import type { GroupWeights } from './extremeGroups';

/** Fewer students than this give no discrimination and no measured difficulty tag. */
export const MIN_SAMPLE_SIZE = 10;

type NotComputableCause =
  | 'nobodyAnswered'
  | 'tooFewStudents'
  | 'groupDidNotAnswer'
  | 'noVariation'
  | 'tooFewQuestions'
  | 'equalScores'
  | 'equalRightCounts';

export type Statistic<Value = number> = Result<Value, { cause: NotComputableCause }>;

/** Counts are fractional in a top or bottom group that has a tie across its edge. */
export interface AnswerTally {
  studentCount: number;
  /** Excludes blanks and doubles. */
  answeredCount: number;
  statusCounts: Record<AnswerStatus, number>;
  /** Indexed by the item's own options. */
  optionCounts: number[];
}

export interface ItemStatistics {
  all: AnswerTally;
  top: AnswerTally;
  bottom: AnswerTally;
  /** p. */
  difficulty: Statistic;
  /** D. */
  discrimination: Statistic;
  itemRestCorrelation: Statistic;
}

/** The students who were given an item, in the order of its answers. */
export interface Cohort extends GroupWeights {
  rightCounts: number[];
}

function tallyAnswers(answers: readonly ScoredAnswer[], weights?: readonly number[]): AnswerTally {
  const optionCounts = new Array<number>(answers[0].entry.item.optionCount).fill(0);
  const counts = { right: 0, partial: 0, wrong: 0, blank: 0, double: 0, pending: 0, voided: 0 };
  for (let index = 0; index < answers.length; index++) {
    const weight = weights ? weights[index] : 1;
    if (weight === 0) continue;
    const { status, chosenOptionIndex } = answers[index];
    // Without a JIT, a computed key costs several times as much as a named property.
    if (status === 'right') counts.right += weight;
    else if (status === 'wrong') counts.wrong += weight;
    else counts[status] += weight;
    if (chosenOptionIndex !== null) optionCounts[chosenOptionIndex] += weight;
  }
  const answeredCount = counts.right + counts.partial + counts.wrong;
  const studentCount = answeredCount + counts.blank + counts.double;
  return { studentCount, answeredCount, statusCounts: counts, optionCounts };
}

/** The share of right answers among those given. */
export function computeDifficulty({ answeredCount, statusCounts }: AnswerTally): Statistic {
  if (answeredCount === 0) return { ok: false, cause: 'nobodyAnswered' };
  return { ok: true, value: statusCounts.right / answeredCount };
}

function computeDiscrimination(
  studentCount: number,
  top: AnswerTally,
  bottom: AnswerTally,
): Statistic {
  if (studentCount < MIN_SAMPLE_SIZE) return { ok: false, cause: 'tooFewStudents' };
  const topDifficulty = computeDifficulty(top);
  const bottomDifficulty = computeDifficulty(bottom);
  if (!topDifficulty.ok || !bottomDifficulty.ok) return { ok: false, cause: 'groupDidNotAnswer' };
  return { ok: true, value: topDifficulty.value - bottomDifficulty.value };
}

/** Pearson's r between being right on the item and the number right on the other items. */
function correlateWithRest(
  answers: readonly ScoredAnswer[],
  rightCounts: readonly number[],
): Statistic {
  const studentCount = answers.length;
  let itemSum = 0;
  let restSum = 0;
  let restSquareSum = 0;
  let productSum = 0;
  for (let index = 0; index < studentCount; index++) {
    const itemScore = answers[index].status === 'right' ? 1 : 0;
    const restScore = rightCounts[index] - itemScore;
    itemSum += itemScore;
    restSum += restScore;
    restSquareSum += restScore * restScore;
    productSum += itemScore * restScore;
  }
  const varianceProduct =
    itemSum * (studentCount - itemSum) * (studentCount * restSquareSum - restSum * restSum);
  if (varianceProduct === 0) return { ok: false, cause: 'noVariation' };
  const covariance = studentCount * productSum - itemSum * restSum;
  return { ok: true, value: covariance / Math.sqrt(varianceProduct) };
}

/** `answers` holds one item's answer for each student of `cohort`, and is not empty. */
export function computeItemStatistics(
  answers: readonly ScoredAnswer[],
  cohort: Cohort,
): ItemStatistics {
  const all = tallyAnswers(answers);
  const top = tallyAnswers(answers, cohort.top);
  const bottom = tallyAnswers(answers, cohort.bottom);
  return {
    all,
    top,
    bottom,
    difficulty: computeDifficulty(all),
    discrimination: computeDiscrimination(answers.length, top, bottom),
    itemRestCorrelation: correlateWithRest(answers, cohort.rightCounts),
  };
}
