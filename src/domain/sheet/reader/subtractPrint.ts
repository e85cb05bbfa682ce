import { groupBy } from '../../common/collections';
import type { BubbleGraph } from './bubbleGraph';
import type { BubbleMeasurement } from './measureBubble';
import { computeMedian, computeQuantiles } from './quantile';
import type { InkThresholds } from './thresholds';

/** Even with two options, more than this share of a page's bubbles is empty. */
const EMPTY_QUANTILE = 0.25;
const MAX_EMPTY_EXCESS = 0.12;
/** Caps a letter's level, so that light marks on every A are not taken for the printed A. */
const MAX_LETTER_RATIO = 1.3;
const ONE_DEVIATION_QUANTILE = 0.16;
const TRACE_DEVIATIONS = 3.5;
/** The rim has fewer samples than the whole bubble, and lies next to the ring. */
const RIM_NOISE_RATIO = 1.5;
/** The light estimate can hide this much ink for each unit of a shadow's depth. */
const SHADOW_INK_LOSS = 0.06;
const PALE_DEFICIT_RATIO = 0.3;
const MIN_PALE_DEFICIT = 0.035;
const MIN_WASHED_OUT_COUNT = 2;

export interface BubbleInk {
  /** The fraction of an empty bubble's light that the student's mark takes away. */
  ink: number;
  /** True when the bubble differs from an empty one by more than this image's noise. */
  hasTrace: boolean;
  /** True when the bubble is much paler than its tint and letter should make it. */
  isPrintMissing: boolean;
  /** True inside a patch of glare or overexposure, where marks look paler than they are. */
  isWashedOut: boolean;
}

/** Takes the noise from the paler half of `emptyValues`, which light marks cannot have joined. */
function computeTraceThreshold(
  emptyValues: number[],
  { minTraceInk, maxTraceInk }: InkThresholds,
  noiseRatio: number,
): number {
  const [low, median] = computeQuantiles(emptyValues, [ONE_DEVIATION_QUANTILE, 0.5]);
  const margin = Math.min(maxTraceInk, Math.max(minTraceInk, TRACE_DEVIATIONS * (median - low)));
  return median + noiseRatio * margin;
}

/** The absorption that each bubble would have if it were empty, which depends on its letter. */
function estimatePrintLevels(
  { bubbles }: BubbleGraph,
  absorptions: number[],
  emptyIndexes: number[],
): number[] {
  const commonLevel = computeMedian(emptyIndexes.map(index => absorptions[index]));
  const levelsByValue = new Map<string, number>();
  for (const [value, indexes] of groupBy(emptyIndexes, index => bubbles[index].value)) {
    const level = computeMedian([commonLevel, ...indexes.map(index => absorptions[index])]);
    levelsByValue.set(value, Math.min(level, commonLevel * MAX_LETTER_RATIO));
  }
  return bubbles.map(({ value }) => levelsByValue.get(value) ?? commonLevel);
}

/** For each bubble, counts those in its neighbourhood that are paler than their print. */
function countPaleBubbles(
  { neighbourIndexes }: BubbleGraph,
  absorptions: number[],
  printLevels: number[],
): Uint8Array {
  const counts = new Uint8Array(absorptions.length);
  printLevels.forEach((level, index) => {
    if (level - absorptions[index] < Math.max(MIN_PALE_DEFICIT, PALE_DEFICIT_RATIO * level)) return;
    for (const member of [index, ...neighbourIndexes[index]]) counts[member]++;
  });
  return counts;
}

/** Separates the student's ink from the tint and the letter, using the page's own empty bubbles. */
export function subtractPrint(
  graph: BubbleGraph,
  measurements: BubbleMeasurement[],
  thresholds: InkThresholds,
): BubbleInk[] {
  const absorptions = measurements.map(measurement => measurement.absorption);
  const [emptyAbsorption] = computeQuantiles(absorptions, [EMPTY_QUANTILE]);
  const emptyIndexes: number[] = [];
  for (let index = 0; index < absorptions.length; index++) {
    if (absorptions[index] < emptyAbsorption + MAX_EMPTY_EXCESS) emptyIndexes.push(index);
  }
  const printLevels = estimatePrintLevels(graph, absorptions, emptyIndexes);
  const inks = printLevels.map((level, index) => (absorptions[index] - level) / (1 - level));
  const paleCounts = countPaleBubbles(graph, absorptions, printLevels);

  const emptyInks = emptyIndexes.map(index => inks[index]);
  const emptyRims = emptyIndexes.map(index => measurements[index].rimAbsorption);
  const inkThreshold = computeTraceThreshold(emptyInks, thresholds, 1);
  const rimThreshold = computeTraceThreshold(emptyRims, thresholds, RIM_NOISE_RATIO);
  return measurements.map(({ absorption, rimAbsorption, lightVariation, isCircled }, index) => ({
    ink: inks[index],
    hasTrace:
      inks[index] + SHADOW_INK_LOSS * lightVariation > inkThreshold ||
      rimAbsorption > rimThreshold ||
      isCircled,
    isPrintMissing: absorption < printLevels[index] / 2,
    isWashedOut: paleCounts[index] >= MIN_WASHED_OUT_COUNT,
  }));
}
