import { createRange, sumBy } from '../common/collections';

/**
 * Splits the integer `total` in proportion to `weights` by the largest-remainder method. The shares
 * sum to exactly `total`, and each is at least 1, so `total` must be at least `weights.length`.
 */
export function apportionTotal(weights: readonly number[], total: number): number[] {
  const weightSum = sumBy(weights, weight => weight);
  const shares = weights.map(weight => Math.floor((weight * total) / weightSum));
  const getRemainder = (index: number) => (weights[index] * total) % weightSum;
  const roundedUpIndexes = createRange(weights.length)
    .sort((first, second) => getRemainder(second) - getRemainder(first) || first - second)
    .slice(0, total - sumBy(shares, share => share));
  for (const index of roundedUpIndexes) shares[index]++;

  shares.forEach((share, index) => {
    if (share > 0) return;
    shares[shares.indexOf(Math.max(...shares))]--;
    shares[index] = 1;
  });
  return shares;
}
