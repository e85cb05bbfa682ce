import { sumBy } from '../common/collections';

const BIN_COUNT = 10;
/** Absorbs floating-point error when a figure is compared with a threshold. */
export const TOLERANCE = 1e-9;

export interface Summary {
  mean: number;
  median: number;
  /** Of the population. */
  standardDeviation: number;
  min: number;
  max: number;
}

export function computeMean(values: readonly number[]): number {
  return sumBy(values, value => value) / values.length;
}

export function computeVariance(values: readonly number[]): number {
  const mean = computeMean(values);
  return sumBy(values, value => (value - mean) ** 2) / values.length;
}

/** Returns null when `values` is empty. */
export function summarizeValues(values: readonly number[]): Summary | null {
  if (values.length === 0) return null;
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return {
    mean: computeMean(sorted),
    median: (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2,
    standardDeviation: Math.sqrt(computeVariance(sorted)),
    min: sorted[0],
    max: sorted[sorted.length - 1],
  };
}

export interface HistogramBin {
  /** Inclusive. */
  startPercent: number;
  /** Exclusive, except for 100. */
  endPercent: number;
  count: number;
  containsMean: boolean;
}

function getBinIndex(ratio: number): number {
  return Math.min(BIN_COUNT - 1, Math.floor(ratio * BIN_COUNT + TOLERANCE));
}

/** Counts `ratios`, each from 0 to 1, in ten bins of equal width. */
export function buildHistogram(ratios: readonly number[]): HistogramBin[] {
  const counts = new Array<number>(BIN_COUNT).fill(0);
  for (const ratio of ratios) counts[getBinIndex(ratio)]++;
  const meanIndex = getBinIndex(computeMean(ratios));
  return counts.map((count, index) => ({
    startPercent: (100 * index) / BIN_COUNT,
    endPercent: (100 * (index + 1)) / BIN_COUNT,
    count,
    containsMean: index === meanIndex,
  }));
}
