import { type ExamGradingInput, type GradedExam, type GradedResult, gradeExam } from './gradeExam';
import type { KeyChange, KeyCorrection } from './records';
import type { Score } from './scoreResult';

export type RegradeRequest =
  | { kind: 'correct'; itemId: string; change: KeyChange }
  | { kind: 'undo'; correctionId: string }
  | { kind: 'setPenalty'; penaltyDivisor: number | null };

export interface ScoreMove {
  gradedResult: GradedResult;
  newScore: Score;
}

export interface RegradePreview {
  /** Results whose points change, largest gain first. */
  moves: ScoreMove[];
  /** A result whose highest possible score changes, if there is one. */
  maxPointsMove: ScoreMove | undefined;
}

type GradingRules = Pick<ExamGradingInput, 'corrections' | 'policy'>;

/** Returns the corrections and policy after `request`. Unchanged records keep their identity. */
export function applyRegrade(
  { exam, corrections, policy }: ExamGradingInput,
  request: RegradeRequest,
  { id, now }: { id: string; now: number },
): GradingRules {
  const scope = { courseId: exam.courseId, examId: exam.id, updatedAt: now };
  if (request.kind === 'setPenalty') {
    return {
      corrections,
      policy: { ...scope, id: exam.id, penaltyDivisor: request.penaltyDivisor },
    };
  }
  if (request.kind === 'undo') {
    const undoIfRequested = (correction: KeyCorrection) =>
      correction.id === request.correctionId ? { ...correction, undoneAt: now } : correction;
    return { corrections: corrections.map(undoIfRequested), policy };
  }
  // The latest correction applies, even if another device's clock was ahead of this one.
  const createdAt = Math.max(now, ...corrections.map(correction => correction.createdAt + 1));
  const { itemId, change } = request;
  return {
    corrections: [...corrections, { ...scope, id, itemId, change, createdAt, undoneAt: null }],
    policy,
  };
}

export function previewRegrade(gradedExam: GradedExam, request: RegradeRequest): RegradePreview {
  const rules = applyRegrade(gradedExam, request, { id: 'preview', now: 0 });
  const regradedResults = gradeExam({ ...gradedExam, ...rules }).gradedResults;
  const pairs = gradedExam.gradedResults.map((gradedResult, index) => ({
    gradedResult,
    newScore: regradedResults[index].score,
  }));
  return {
    moves: pairs
      .filter(move => getGainedPoints(move) !== 0)
      .sort((first, second) => getGainedPoints(second) - getGainedPoints(first)),
    maxPointsMove: pairs.find(
      move => move.newScore.maxPoints !== move.gradedResult.score.maxPoints,
    ),
  };
}

export function getGainedPoints({ gradedResult, newScore }: ScoreMove): number {
  return newScore.points - gradedResult.score.points;
}
