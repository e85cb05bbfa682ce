import type { Points } from '../common/points';
import type { AnswerKey, AnswerKeyEntry } from './answerKey';
import type { SheetAnswer, SheetResult } from './records';

/** `pending` is an unmarked written answer or a question on a missing page. */
export type AnswerStatus =
  'right' | 'partial' | 'wrong' | 'blank' | 'double' | 'pending' | 'voided';

type IncompleteReason = 'unreviewedDoubt' | 'unmarkedAnswer' | 'missingPage';

export interface ScoredAnswer {
  entry: AnswerKeyEntry;
  status: AnswerStatus;
  /** The index in the item's own options, or null unless exactly one bubble is marked. */
  chosenOptionIndex: number | null;
  /** Never negative: the penalty applies to the total. */
  earnedPoints: Points;
}

export interface Score {
  points: Points;
  maxPoints: Points;
  /** Already subtracted from `points`. */
  penaltyPoints: Points;
  /** In printed order. Empty while the booklet is unknown. */
  answers: ScoredAnswer[];
  /** A score with any reason is provisional: it stays out of exports, ranks and statistics. */
  incompleteReasons: IncompleteReason[];
}

export type ScorableResult = Pick<SheetResult, 'booklet' | 'answers' | 'identityNeedsReview'>;

export const MISSING_ANSWER: SheetAnswer = { kind: 'missing' };

function getAnswerStatus(entry: AnswerKeyEntry, answer: SheetAnswer): AnswerStatus {
  if (entry.isVoided) return 'voided';
  if (entry.isCreditedToAll) return 'right';
  if (answer.kind === 'missing') return 'pending';
  if (answer.kind === 'written') {
    if (answer.awardedPoints === null) return 'pending';
    if (answer.awardedPoints >= entry.item.points) return 'right';
    return answer.awardedPoints > 0 ? 'partial' : 'wrong';
  }
  if (answer.markedIndexes.length === 0) return 'blank';
  if (answer.markedIndexes.length > 1) return 'double';
  const optionIndex = entry.optionOrder[answer.markedIndexes[0]];
  return entry.acceptedOptionIndexes.includes(optionIndex) ? 'right' : 'wrong';
}

function scoreAnswer(entry: AnswerKeyEntry, answer: SheetAnswer): ScoredAnswer {
  const status = getAnswerStatus(entry, answer);
  let earnedPoints = status === 'right' ? entry.item.points : 0;
  if (status === 'partial' && answer.kind === 'written') earnedPoints = answer.awardedPoints ?? 0;
  const chosenOptionIndex =
    answer.kind === 'bubbles' && answer.markedIndexes.length === 1
      ? entry.optionOrder[answer.markedIndexes[0]]
      : null;
  return { entry, status, chosenOptionIndex, earnedPoints };
}

const singleMarkScoresByEntries = new WeakMap<AnswerKeyEntry[], ScoredAnswer[][]>();

/** Scores each bubble of a booklet once. Every result of the class then shares these objects. */
function getSingleMarkScores(entries: AnswerKeyEntry[]): ScoredAnswer[][] {
  const scores =
    singleMarkScoresByEntries.get(entries) ??
    entries.map(entry =>
      entry.optionOrder.map((_, bubbleIndex) =>
        scoreAnswer(entry, { kind: 'bubbles', markedIndexes: [bubbleIndex], needsReview: false }),
      ),
    );
  singleMarkScoresByEntries.set(entries, scores);
  return scores;
}

function getIncompleteReason(entry: AnswerKeyEntry, answer: SheetAnswer): IncompleteReason | null {
  if (entry.isVoided || entry.isCreditedToAll) return null;
  if (answer.kind === 'bubbles') return answer.needsReview ? 'unreviewedDoubt' : null;
  if (answer.kind === 'written') return answer.awardedPoints === null ? 'unmarkedAnswer' : null;
  return 'missingPage';
}

/** The highest score possible on a booklet with these `entries`. */
function getMaxPoints(entries: readonly AnswerKeyEntry[]): Points {
  let maxPoints = 0;
  for (let index = 0; index < entries.length; index++) {
    if (!entries[index].isVoided) maxPoints += entries[index].item.points;
  }
  return maxPoints;
}

function scoreUnknownBooklet(answerKey: AnswerKey): Score {
  return {
    points: 0,
    maxPoints: getMaxPoints(answerKey.entriesByBooklet.get('A') ?? []),
    penaltyPoints: 0,
    answers: [],
    incompleteReasons: ['unreviewedDoubt'],
  };
}

/** The only function that turns marks into a score. Every screen and export calls it. */
export function scoreResult(result: ScorableResult, answerKey: AnswerKey): Score {
  const entries = result.booklet && answerKey.entriesByBooklet.get(result.booklet);
  if (!entries) return scoreUnknownBooklet(answerKey);

  const reasons = new Set<IncompleteReason>(result.identityNeedsReview ? ['unreviewedDoubt'] : []);
  const singleMarkScores = getSingleMarkScores(entries);
  const answers: ScoredAnswer[] = [];
  let earnedPoints = 0;
  let wrongBubblePoints = 0;
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index];
    const answer = result.answers[index] ?? MISSING_ANSWER;
    const isCleanMark =
      answer.kind === 'bubbles' && !answer.needsReview && answer.markedIndexes.length === 1;
    const scored =
      (isCleanMark && singleMarkScores[index][answer.markedIndexes[0]]) ||
      scoreAnswer(entry, answer);
    answers.push(scored);
    earnedPoints += scored.earnedPoints;
    if (scored.status === 'wrong' && answer.kind === 'bubbles') {
      wrongBubblePoints += entry.item.points;
    }
    const reason = isCleanMark ? null : getIncompleteReason(entry, answer);
    if (reason) reasons.add(reason);
  }

  // Rounded once, so that three wrong answers at a third each cost exactly one right answer.
  const { penaltyDivisor } = answerKey;
  const fullPenalty = penaltyDivisor ? Math.round(wrongBubblePoints / penaltyDivisor) : 0;
  const penaltyPoints = Math.min(fullPenalty, earnedPoints);
  return {
    points: earnedPoints - penaltyPoints,
    maxPoints: getMaxPoints(entries),
    penaltyPoints,
    answers,
    incompleteReasons: [...reasons],
  };
}

export function isScoreComplete(score: Score): boolean {
  return score.incompleteReasons.length === 0;
}
