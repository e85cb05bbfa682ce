import quickselect from 'quickselect';

/** For each fraction, the value below which it lies, rounding the rank down; 0 for no values. */
export function computeQuantiles(values: readonly number[], fractions: number[]): number[] {
  if (values.length === 0) return fractions.map(() => 0);
  const partitioned = values.slice();
  return fractions.map(fraction => {
    const rank = Math.floor((values.length - 1) * fraction);
    quickselect(partitioned, rank);
    return partitioned[rank];
  });
}

export function computeMedian(values: readonly number[]): number {
  return computeQuantiles(values, [0.5])[0];
}
