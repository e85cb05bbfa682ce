import type { AnswerKeyEntry } from '../grading/answerKey';
import { TOLERANCE } from './descriptiveStatistics';
import { type ItemStatistics, MIN_SAMPLE_SIZE } from './itemStatistics';

const MIN_DIFFICULTY = 0.2;
const MAX_DIFFICULTY = 0.9;
const MIN_DISCRIMINATION = 0.2;
export const FLAG_THRESHOLDS = [MIN_DIFFICULTY, MAX_DIFFICULTY, MIN_DISCRIMINATION];

type ItemFlagKind = 'checkKey' | 'tooHard' | 'tooEasy' | 'lowDiscrimination' | 'unusedDistractor';

export interface ItemFlag {
  kind: ItemFlagKind;
  /** The options that the flag is about, as indexes into the item's own options. */
  optionIndexes: number[];
}

/**
 * The distractor that the top group preferred to the key, provided that most of the group chose it
 * or that it drew the top group more than the bottom group.
 */
function findSuspectedKey(distractors: number[], { top, bottom }: ItemStatistics): number | null {
  const [index] = [...distractors].sort(
    (first, second) => top.optionCounts[second] - top.optionCounts[first],
  );
  if (index === undefined) return null;
  const minSupport = Math.min(top.answeredCount / 2, bottom.optionCounts[index]);
  const threshold = Math.max(top.statusCounts.right, minSupport) + TOLERANCE;
  return top.optionCounts[index] > threshold ? index : null;
}

function findRangeFlags({ difficulty, discrimination }: ItemStatistics): ItemFlag[] {
  const kinds: ItemFlagKind[] = [];
  if (difficulty.ok && difficulty.value < MIN_DIFFICULTY) kinds.push('tooHard');
  if (difficulty.ok && difficulty.value > MAX_DIFFICULTY) kinds.push('tooEasy');
  if (discrimination.ok && discrimination.value < MIN_DISCRIMINATION - TOLERANCE) {
    kinds.push('lowDiscrimination');
  }
  return kinds.map(kind => ({ kind, optionIndexes: [] }));
}

/** Returns the item's flags, the most urgent first. A suspected key explains every other flag. */
export function findItemFlags(entry: AnswerKeyEntry, statistics: ItemStatistics): ItemFlag[] {
  const flags = findRangeFlags(statistics);
  if (statistics.all.answeredCount < MIN_SAMPLE_SIZE) return flags;

  const distractors = entry.optionOrder.filter(
    index => !entry.acceptedOptionIndexes.includes(index),
  );
  const suspectedKey = flags.length > 0 ? findSuspectedKey(distractors, statistics) : null;
  if (suspectedKey !== null) return [{ kind: 'checkKey', optionIndexes: [suspectedKey] }];

  const unusedDistractors = distractors.filter(index => statistics.all.optionCounts[index] === 0);
  if (entry.item.optionCount > 2 && unusedDistractors.length > 0) {
    flags.push({ kind: 'unusedDistractor', optionIndexes: unusedDistractors });
  }
  return flags;
}

/** True when p or D is out of range. An unused distractor alone does not make an item weak. */
export function isWeakItem({ flags }: { flags: readonly ItemFlag[] }): boolean {
  return flags.some(flag => flag.kind !== 'unusedDistractor');
}

export function hasSuspectedKey({ flags }: { flags: readonly ItemFlag[] }): boolean {
  return flags.some(flag => flag.kind === 'checkKey');
}

/** Puts suspected keys first and other weak items next, keeping the order within each group. */
export function sortByUrgency<Item extends { flags: ItemFlag[] }>(items: readonly Item[]): Item[] {
  const getUrgency = (item: Item) => Number(isWeakItem(item)) + Number(hasSuspectedKey(item));
  return [...items].sort((first, second) => getUrgency(second) - getUrgency(first));
}
