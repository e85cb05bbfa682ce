/** The value below which `fraction` of `values` lie, rounding the rank down; 0 for no values. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  if (values.length === 0) return 0;
  return new Float64Array(values).sort()[Math.floor((values.length - 1) * fraction)];
}
