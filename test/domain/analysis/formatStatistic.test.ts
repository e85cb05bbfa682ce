import { expect, test } from 'vitest';
import { formatStatistic } from '../../../src/i18n/describeItemAnalysis';

test.each([
  [0.7, '0.70'],
  [0.9, '0.90'],
  [0.6 - 0.4, '0.20'],
  [46 / 51, '0.902'],
  [0.196, '0.196'],
  [-0.001, '0.00'],
])('%f is formatted as %s', (value, expected) => {
  expect(formatStatistic({ ok: true, value }, 'en')).toBe(expected);
});
