import { sumBy } from '../../common/collections';
import type { BubbleGroup } from '../layout';
import type { GroupDoubt, GroupReading } from '../reading';
import { computeQuantile } from './quantile';
import type { BubbleInk } from './subtractPrint';

// Darkness runs from 0, an empty bubble, to 1, this sheet's typical mark.
const FILLED_DARKNESS = 0.5;
const MIN_NEIGHBOUR_CONTRAST = 0.2;
/** Beside a filled bubble, anything paler is a clean erasure or a stray line. */
const DOUBTFUL_DARKNESS = 0.32;
/** Without this floor, the scale of a blank sheet would turn its noise into marks. */
const MIN_TYPICAL_INK = 0.25;
/** A mark with less ink could be an erasure, however it compares with the others. */
const MIN_CERTAIN_INK = 0.15;

export interface BubbleEvidence extends BubbleInk {
  /** True when neither the printed ring nor a mark is visible. */
  isObscured: boolean;
}

export interface GroupEvidence {
  group: BubbleGroup;
  bubbles: BubbleEvidence[];
}

function estimateTypicalInk(groups: GroupEvidence[]): number {
  const markInks = groups
    .map(({ bubbles }) => Math.max(...bubbles.map(bubble => bubble.ink)))
    .filter(ink => ink >= MIN_CERTAIN_INK);
  return Math.max(MIN_TYPICAL_INK, computeQuantile(markInks, 0.5));
}

function findMarkedIndexes(darkness: number[]): number[] {
  const unmarked = darkness.filter(value => value < FILLED_DARKNESS);
  const neighbourDarkness = sumBy(unmarked, value => value) / Math.max(1, unmarked.length);
  const threshold = Math.max(FILLED_DARKNESS, neighbourDarkness + MIN_NEIGHBOUR_CONTRAST);
  return [...darkness.keys()].filter(index => darkness[index] >= threshold);
}

function findDoubt(
  bubbles: BubbleEvidence[],
  darkness: number[],
  markedIndexes: number[],
): GroupDoubt | null {
  if (markedIndexes.length > 1) return 'double';
  if (bubbles.some(bubble => bubble.isObscured)) return 'obscured';
  if (markedIndexes.length === 0) return bubbles.some(bubble => bubble.hasTrace) ? 'faint' : null;
  const [markedIndex] = markedIndexes;
  const hasSecondMark = darkness.some(
    (value, index) => index !== markedIndex && value >= DOUBTFUL_DARKNESS,
  );
  return hasSecondMark || bubbles[markedIndex].ink < MIN_CERTAIN_INK ? 'faint' : null;
}

export function decideGroups(groups: GroupEvidence[]): GroupReading[] {
  // On a named sheet the number and booklet are printed, and much darker than pencil.
  const answerInk = estimateTypicalInk(groups.filter(({ group }) => group.kind === 'answer'));
  const identityInk = estimateTypicalInk(groups.filter(({ group }) => group.kind !== 'answer'));
  return groups.map(({ group, bubbles }) => {
    const typicalInk = group.kind === 'answer' ? answerInk : identityInk;
    const darkness = bubbles.map(({ ink }) => Math.max(0, ink / typicalInk));
    const markedIndexes = findMarkedIndexes(darkness);
    return { group, markedIndexes, doubt: findDoubt(bubbles, darkness, markedIndexes), darkness };
  });
}
