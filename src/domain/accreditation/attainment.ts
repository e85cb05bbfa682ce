import { sumBy } from '../common/collections';
import { normalizeStudentNumber } from '../course/studentNumber';
import type { GradedExam } from '../grading/gradeExam';
import type { LearningOutcome, OutcomeWeight, ProgramOutcome } from '../outcomes/records';
import {
  type AttainmentTarget,
  compareWithTarget,
  DEFAULT_ATTAINMENT_TARGET,
  type TargetComparison,
} from './attainmentTarget';
import { type ItemTally, type PointTally, tallyOutcomePoints } from './tallyOutcomePoints';

export interface Attainment extends TargetComparison {
  outcome: LearningOutcome | ProgramOutcome;
  /** From 0 to 1, or null when the outcome is not assessed. */
  ratio: number | null;
  /** Each assessed student's own ratio, by normalized student number. */
  studentRatios: Map<string, number>;
}

export interface LearningAttainment extends Attainment, PointTally {
  outcome: LearningOutcome;
  /** The graded questions behind the figures. */
  items: ItemTally[];
}

interface OutcomeContribution {
  attainment: LearningAttainment;
  weight: OutcomeWeight;
}

export interface ProgramAttainment extends Attainment {
  outcome: ProgramOutcome;
  /** Every mapped learning outcome, assessed or not. */
  contributions: OutcomeContribution[];
}

/** The share of points earned on each outcome's questions, over complete results. */
export function computeCourseAttainment(
  outcomes: readonly LearningOutcome[],
  gradedExams: readonly GradedExam[],
  target: AttainmentTarget,
): { items: ItemTally[]; learningAttainments: LearningAttainment[] } {
  const { itemTallies, studentTallies } = tallyOutcomePoints(outcomes, gradedExams);
  const learningAttainments = outcomes.map(outcome => {
    const studentRatios = new Map<string, number>();
    let earnedPoints = 0;
    let possiblePoints = 0;
    studentTallies.forEach((talliesByOutcomeId, studentKey) => {
      const tally = talliesByOutcomeId.get(outcome.id);
      if (!tally?.possiblePoints) return;
      studentRatios.set(studentKey, tally.earnedPoints / tally.possiblePoints);
      earnedPoints += tally.earnedPoints;
      possiblePoints += tally.possiblePoints;
    });
    return {
      outcome,
      items: itemTallies.filter(({ outcomeIds }) => outcomeIds.includes(outcome.id)),
      earnedPoints,
      possiblePoints,
      ratio: possiblePoints > 0 ? earnedPoints / possiblePoints : null,
      studentRatios,
      ...compareWithTarget([...studentRatios.values()], target),
    };
  });
  return { items: itemTallies, learningAttainments };
}

/** `gradedExams` may be one exam or all of a course's. */
export function computeLearningAttainments(
  outcomes: readonly LearningOutcome[],
  gradedExams: readonly GradedExam[],
  target: AttainmentTarget = DEFAULT_ATTAINMENT_TARGET,
): LearningAttainment[] {
  return computeCourseAttainment(outcomes, gradedExams, target).learningAttainments;
}

/** Unassessed learning outcomes are left out, with their weights. */
function computeWeightedMean(contributions: readonly OutcomeContribution[]): number | null {
  const assessed = contributions.flatMap(({ attainment: { ratio }, weight }) =>
    ratio === null ? [] : [{ ratio, weight }],
  );
  if (assessed.length === 0) return null;
  const weightedSum = sumBy(assessed, ({ ratio, weight }) => weight * ratio);
  return weightedSum / sumBy(assessed, ({ weight }) => weight);
}

function computeStudentMeans(contributions: readonly OutcomeContribution[]): Map<string, number> {
  const sums = new Map<string, { weightedSum: number; totalWeight: number }>();
  for (const { attainment, weight } of contributions) {
    attainment.studentRatios.forEach((ratio, studentKey) => {
      const sum = sums.get(studentKey) ?? { weightedSum: 0, totalWeight: 0 };
      sum.weightedSum += weight * ratio;
      sum.totalWeight += weight;
      sums.set(studentKey, sum);
    });
  }
  const means = new Map<string, number>();
  sums.forEach((sum, studentKey) => means.set(studentKey, sum.weightedSum / sum.totalWeight));
  return means;
}

/** The weighted mean of the mapped `learningAttainments`, which may span several courses. */
export function computeProgramAttainments(
  outcomes: readonly ProgramOutcome[],
  learningAttainments: readonly LearningAttainment[],
  target: AttainmentTarget = DEFAULT_ATTAINMENT_TARGET,
): ProgramAttainment[] {
  return outcomes.map(outcome => {
    const contributions = learningAttainments.flatMap(attainment => {
      const weight = attainment.outcome.programOutcomeWeights[outcome.id];
      return weight ? [{ attainment, weight }] : [];
    });
    const studentRatios = computeStudentMeans(contributions);
    return {
      outcome,
      contributions,
      ratio: computeWeightedMean(contributions),
      studentRatios,
      ...compareWithTarget([...studentRatios.values()], target),
    };
  });
}

/** One student's own attainment from 0 to 1, or null if the outcome was not assessed for them. */
export function getStudentRatio(attainment: Attainment, studentNumber: string): number | null {
  return attainment.studentRatios.get(normalizeStudentNumber(studentNumber)) ?? null;
}
