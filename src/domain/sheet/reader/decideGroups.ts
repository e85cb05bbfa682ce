import type { BubbleGroup } from '../layout';
import type { GroupDoubt, GroupReading } from '../reading';
import { computeMedian } from './quantile';
import type { BubbleInk } from './subtractPrint';
import type { InkThresholds } from './thresholds';

// Darkness runs from 0, an empty bubble, to 1, this sheet's typical mark.
const FILLED_DARKNESS = 0.5;
const MIN_NEIGHBOUR_CONTRAST = 0.2;
/** Beside a filled bubble, anything paler is a clean erasure or a stray line. */
const DOUBTFUL_DARKNESS = 0.32;
const MIN_CLEAN_MARKS_PER_FAINT_MARK = 2;

interface GroupEvidence {
  group: BubbleGroup;
  bubbles: BubbleInk[];
  isObscured: boolean;
}

function estimateTypicalInk(groups: GroupEvidence[], thresholds: InkThresholds): number {
  const markInks = groups
    .map(({ bubbles }) => bubbles.reduce((maxInk, { ink }) => Math.max(maxInk, ink), 0))
    .filter(ink => ink >= thresholds.minCertainInk);
  return Math.max(thresholds.minTypicalInk, computeMedian(markInks));
}

function findMarkedIndexes(darkness: number[]): number[] {
  let unmarkedSum = 0;
  const filledIndexes: number[] = [];
  for (let index = 0; index < darkness.length; index++) {
    if (darkness[index] < FILLED_DARKNESS) unmarkedSum += darkness[index];
    else filledIndexes.push(index);
  }
  const neighbourDarkness = unmarkedSum / Math.max(1, darkness.length - filledIndexes.length);
  const threshold = neighbourDarkness + MIN_NEIGHBOUR_CONTRAST;
  return filledIndexes.filter(index => darkness[index] >= threshold);
}

function findDoubt(
  { bubbles, isObscured }: GroupEvidence,
  darkness: number[],
  markedIndexes: number[],
  { minCertainInk }: InkThresholds,
): GroupDoubt | null {
  if (markedIndexes.length > 1) return 'double';
  if (isObscured) return 'obscured';
  if (markedIndexes.length === 0) {
    if (bubbles.some(bubble => bubble.isWashedOut)) return 'obscured';
    return bubbles.some(bubble => bubble.hasTrace) ? 'faint' : null;
  }
  const [markedIndex] = markedIndexes;
  const hasSecondMark = bubbles.some(
    ({ isWashedOut, hasTrace }, index) =>
      index !== markedIndex && (darkness[index] >= DOUBTFUL_DARKNESS || (isWashedOut && hasTrace)),
  );
  return hasSecondMark || bubbles[markedIndex].ink < minCertainInk ? 'faint' : null;
}

/** Few solid marks in a 1-bit scan mean a pencil so light that the scanner may have dropped some. */
function doubtBlanksIfMarksAreWeak(readings: GroupReading[]): GroupReading[] {
  const cleanCount = readings.filter(
    ({ markedIndexes, doubt }) => markedIndexes.length > 0 && !doubt,
  ).length;
  const faintCount = readings.filter(({ doubt }) => doubt === 'faint').length;
  if (cleanCount > MIN_CLEAN_MARKS_PER_FAINT_MARK * faintCount) return readings;
  return readings.map(reading =>
    reading.markedIndexes.length === 0 ? { ...reading, doubt: reading.doubt ?? 'faint' } : reading,
  );
}

/** Decides `groups`, which were marked with one pen. */
function decideSection(groups: GroupEvidence[], thresholds: InkThresholds): GroupReading[] {
  const typicalInk = estimateTypicalInk(groups, thresholds);
  const readings = groups.map(evidence => {
    const darkness = evidence.bubbles.map(({ ink }) => Math.max(0, ink / typicalInk));
    const markedIndexes = findMarkedIndexes(darkness);
    const doubt = findDoubt(evidence, darkness, markedIndexes, thresholds);
    return { group: evidence.group, markedIndexes, doubt, darkness };
  });
  return thresholds.canDropMarks ? doubtBlanksIfMarksAreWeak(readings) : readings;
}

/** On a named sheet the number and booklet are printed, so they have a scale of their own. */
export function decideGroups(groups: GroupEvidence[], thresholds: InkThresholds): GroupReading[] {
  const identityGroups = groups.filter(({ group }) => group.kind !== 'answer');
  const answerGroups = groups.filter(({ group }) => group.kind === 'answer');
  return [...decideSection(identityGroups, thresholds), ...decideSection(answerGroups, thresholds)];
}
