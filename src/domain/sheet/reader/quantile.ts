/** For each fraction, the value below which it lies, rounding the rank down; 0 for no values. */
export function computeQuantiles(values: readonly number[], fractions: number[]): number[] {
  const sorted = new Float64Array(values).sort();
  return fractions.map(fraction => sorted[Math.floor((sorted.length - 1) * fraction)] ?? 0);
}

export function computeMedian(values: readonly number[]): number {
  return computeQuantiles(values, [0.5])[0];
}
