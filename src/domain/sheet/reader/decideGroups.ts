import { sumBy } from '../../common/collections';
import type { BubbleGroup } from '../layout';
import type { GroupDoubt, GroupReading } from '../reading';
import { computeQuantile } from './quantile';
import type { BubbleInk } from './subtractPrint';
import type { InkThresholds } from './thresholds';

// Darkness runs from 0, an empty bubble, to 1, this sheet's typical mark.
const FILLED_DARKNESS = 0.5;
const MIN_NEIGHBOUR_CONTRAST = 0.2;
/** Beside a filled bubble, anything paler is a clean erasure or a stray line. */
const DOUBTFUL_DARKNESS = 0.32;

interface GroupEvidence {
  group: BubbleGroup;
  bubbles: BubbleInk[];
  isObscured: boolean;
}

function estimateTypicalInk(groups: GroupEvidence[], thresholds: InkThresholds): number {
  const markInks = groups
    .map(({ bubbles }) => Math.max(...bubbles.map(bubble => bubble.ink)))
    .filter(ink => ink >= thresholds.minCertainInk);
  return Math.max(thresholds.minTypicalInk, computeQuantile(markInks, 0.5));
}

function findMarkedIndexes(darkness: number[]): number[] {
  const unmarked = darkness.filter(value => value < FILLED_DARKNESS);
  const neighbourDarkness = sumBy(unmarked, value => value) / Math.max(1, unmarked.length);
  const threshold = Math.max(FILLED_DARKNESS, neighbourDarkness + MIN_NEIGHBOUR_CONTRAST);
  return [...darkness.keys()].filter(index => darkness[index] >= threshold);
}

function findDoubt(
  { bubbles, isObscured }: GroupEvidence,
  darkness: number[],
  markedIndexes: number[],
  { minCertainInk }: InkThresholds,
): GroupDoubt | null {
  if (markedIndexes.length > 1) return 'double';
  if (isObscured) return 'obscured';
  if (markedIndexes.length === 0) return bubbles.some(bubble => bubble.hasTrace) ? 'faint' : null;
  const [markedIndex] = markedIndexes;
  const hasSecondMark = darkness.some(
    (value, index) => index !== markedIndex && value >= DOUBTFUL_DARKNESS,
  );
  return hasSecondMark || bubbles[markedIndex].ink < minCertainInk ? 'faint' : null;
}

export function decideGroups(groups: GroupEvidence[], thresholds: InkThresholds): GroupReading[] {
  // On a named sheet the number and booklet are printed, and much darker than pencil.
  const answerInk = estimateTypicalInk(
    groups.filter(({ group }) => group.kind === 'answer'),
    thresholds,
  );
  const identityInk = estimateTypicalInk(
    groups.filter(({ group }) => group.kind !== 'answer'),
    thresholds,
  );
  return groups.map(evidence => {
    const { group, bubbles } = evidence;
    const typicalInk = group.kind === 'answer' ? answerInk : identityInk;
    const darkness = bubbles.map(({ ink }) => Math.max(0, ink / typicalInk));
    const markedIndexes = findMarkedIndexes(darkness);
    const doubt = findDoubt(evidence, darkness, markedIndexes, thresholds);
    return { group, markedIndexes, doubt, darkness };
  });
}
