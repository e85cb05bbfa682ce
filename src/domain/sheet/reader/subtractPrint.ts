import { groupBy } from '../../common/collections';
import type { BubbleGraph } from './bubbleGraph';
import type { BubbleMeasurement } from './measureBubble';
import { computeQuantile } from './quantile';
import type { InkThresholds } from './thresholds';

/** Even with two options, more than this share of a page's bubbles is empty. */
const EMPTY_QUANTILE = 0.25;
const MAX_EMPTY_EXCESS = 0.12;
/** Caps a letter's level, so that light marks on every A are not taken for the printed A. */
const MAX_LETTER_RATIO = 1.3;
const TRACE_DEVIATIONS = 3.5;
/** The rim has fewer samples than the whole bubble, and lies next to the ring. */
const RIM_NOISE_RATIO = 1.5;

export interface BubbleInk {
  /** The fraction of an empty bubble's light that the student's mark takes away. */
  ink: number;
  /** True when the bubble differs from an empty one by more than this image's noise. */
  hasTrace: boolean;
  /** True when the bubble is much paler than its tint and letter should make it. */
  isPrintMissing: boolean;
}

function computeTraceThreshold(
  emptyValues: number[],
  { minTraceInk, maxTraceInk }: InkThresholds,
): number {
  const deviation = computeQuantile(emptyValues, 0.5) - computeQuantile(emptyValues, 0.16);
  return Math.min(maxTraceInk, Math.max(minTraceInk, TRACE_DEVIATIONS * deviation));
}

/** Separates the student's ink from the tint and the letter, using the page's own empty bubbles. */
export function subtractPrint(
  { bubbles }: BubbleGraph,
  measurements: BubbleMeasurement[],
  thresholds: InkThresholds,
): BubbleInk[] {
  const absorptions = measurements.map(measurement => measurement.absorption);
  const maxEmptyAbsorption = computeQuantile(absorptions, EMPTY_QUANTILE) + MAX_EMPTY_EXCESS;
  const emptyIndexes = [...bubbles.keys()].filter(index => absorptions[index] < maxEmptyAbsorption);
  const selectEmpty = (values: number[]) => emptyIndexes.map(index => values[index]);

  const emptyLevel = computeQuantile(selectEmpty(absorptions), 0.5);
  const levelsByValue = new Map<string, number>();
  for (const [value, indexes] of groupBy(emptyIndexes, index => bubbles[index].value)) {
    const level = computeQuantile([emptyLevel, ...indexes.map(index => absorptions[index])], 0.5);
    levelsByValue.set(value, Math.min(level, emptyLevel * MAX_LETTER_RATIO));
  }
  const inks = bubbles.map(({ value }, index) => {
    const level = levelsByValue.get(value) ?? emptyLevel;
    return (absorptions[index] - level) / (1 - level);
  });

  const emptyRims = selectEmpty(measurements.map(measurement => measurement.rimAbsorption));
  const rimThreshold =
    computeQuantile(emptyRims, 0.5) +
    RIM_NOISE_RATIO * computeTraceThreshold(emptyRims, thresholds);
  const inkThreshold = computeTraceThreshold(selectEmpty(inks), thresholds);
  return measurements.map(({ absorption, rimAbsorption }, index) => ({
    ink: inks[index],
    hasTrace: inks[index] > inkThreshold || rimAbsorption > rimThreshold,
    isPrintMissing: absorption < emptyLevel / 2,
  }));
}
