import { TOLERANCE } from '../analysis/descriptiveStatistics';

/** An outcome is met when `studentPercent` of its students each earn `scorePercent` or more. */
export interface AttainmentTarget {
  studentPercent: number;
  scorePercent: number;
}

export const DEFAULT_ATTAINMENT_TARGET: AttainmentTarget = { studentPercent: 70, scorePercent: 60 };

export type AttainmentStatus = 'met' | 'notMet' | 'notAssessed';

export interface TargetComparison {
  studentCount: number;
  /** The number of students whose own ratio reaches the target's `scorePercent`. */
  reachedCount: number;
  /** `reachedCount / studentCount`, or null when nobody was assessed. */
  reachedRatio: number | null;
  status: AttainmentStatus;
}

export function compareWithTarget(
  studentRatios: readonly number[],
  target: AttainmentTarget,
): TargetComparison {
  const studentCount = studentRatios.length;
  if (studentCount === 0) {
    return { studentCount, reachedCount: 0, reachedRatio: null, status: 'notAssessed' };
  }
  const minRatio = target.scorePercent / 100 - TOLERANCE;
  const reachedCount = studentRatios.filter(ratio => ratio >= minRatio).length;
  return {
    studentCount,
    reachedCount,
    reachedRatio: reachedCount / studentCount,
    status: reachedCount * 100 >= target.studentPercent * studentCount ? 'met' : 'notMet',
  };
}
