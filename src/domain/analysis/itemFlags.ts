import type { AnswerKeyEntry } from '../grading/answerKey';
import { TOLERANCE } from './descriptiveStatistics';
import { type ItemStatistics, MIN_SAMPLE_SIZE } from './itemStatistics';

const MIN_DIFFICULTY = 0.2;
const MAX_DIFFICULTY = 0.9;
const MIN_DISCRIMINATION = 0.2;

export type ItemFlagKind =
  'checkKey' | 'tooHard' | 'tooEasy' | 'lowDiscrimination' | 'unusedDistractor';

export interface ItemFlag {
  kind: ItemFlagKind;
  /** The options that the flag is about, as indexes into the item's own options. */
  optionIndexes: number[];
}

/** The distractor that the top group preferred to the key, and chose more than the bottom group. */
function findSuspectedKey(distractors: number[], { top, bottom }: ItemStatistics): number[] {
  return distractors
    .filter(
      index =>
        top.optionCounts[index] >
        Math.max(top.statusCounts.right, bottom.optionCounts[index]) + TOLERANCE,
    )
    .sort((first, second) => top.optionCounts[second] - top.optionCounts[first])
    .slice(0, 1);
}

/** Returns the item's flags, the most urgent first. */
export function findItemFlags(entry: AnswerKeyEntry, statistics: ItemStatistics): ItemFlag[] {
  const { all, difficulty, discrimination } = statistics;
  const distractors = entry.optionOrder.filter(
    index => !entry.acceptedOptionIndexes.includes(index),
  );
  const hasLowDiscrimination =
    discrimination.ok && discrimination.value < MIN_DISCRIMINATION - TOLERANCE;
  const suspectedKeys = hasLowDiscrimination ? findSuspectedKey(distractors, statistics) : [];
  const unusedDistractors =
    entry.item.optionCount > 2 && all.answeredCount >= MIN_SAMPLE_SIZE
      ? distractors.filter(index => all.optionCounts[index] === 0)
      : [];

  const flags: ItemFlag[] = [];
  const addFlag = (kind: ItemFlagKind, optionIndexes: number[] = []) =>
    flags.push({ kind, optionIndexes });
  if (suspectedKeys.length > 0) addFlag('checkKey', suspectedKeys);
  if (difficulty.ok && difficulty.value < MIN_DIFFICULTY) addFlag('tooHard');
  if (difficulty.ok && difficulty.value > MAX_DIFFICULTY) addFlag('tooEasy');
  if (hasLowDiscrimination) addFlag('lowDiscrimination');
  if (unusedDistractors.length > 0) addFlag('unusedDistractor', unusedDistractors);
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
