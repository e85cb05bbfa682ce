import type { Language } from '../domain/common/language';
import { type Points, toDecimal } from '../domain/common/points';

/** Stands for a figure that does not exist, where there is no room for its reason. */
export const NO_VALUE = '–';

// Constructing an Intl.NumberFormat is slow on Hermes, so each one is built once.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(language: Language, options: Intl.NumberFormatOptions) {
  const key = `${language}:${options.style}:${options.minimumFractionDigits}:${options.maximumFractionDigits}`;
  const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(language, options);
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

/** Formats `value` with at most `maxDecimals` decimals: 2.5 and 3. */
export function formatNumber(value: number, language: Language, maxDecimals = 1): string {
  return getNumberFormat(language, { maximumFractionDigits: maxDecimals }).format(value);
}

/** Formats `value` with exactly `decimals` decimals: 0.70. */
export function formatFixed(value: number, language: Language, decimals = 2): string {
  const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  return getNumberFormat(language, options).format(value);
}

export function formatPoints(points: Points, language: Language): string {
  return formatNumber(toDecimal(points), language, 2);
}

/** Formats a statistic of scores, such as their mean, to one decimal. */
export function formatMeanPoints(points: Points, language: Language): string {
  return formatNumber(toDecimal(points), language);
}

export function formatScore(
  score: { points: Points; maxPoints: Points },
  language: Language,
): string {
  return `${formatPoints(score.points, language)}/${formatPoints(score.maxPoints, language)}`;
}

/** Formats a `ratio` of 0.78 as "78%" in English and "%78" in Turkish. */
export function formatPercent(ratio: number, language: Language, maxDecimals = 0): string {
  const options = { style: 'percent', maximumFractionDigits: maxDecimals } as const;
  return getNumberFormat(language, options).format(ratio);
}

/** For scores, attainment and attendance. One decimal keeps 69.6% from reading as a target of 70%. */
export function formatRatio(ratio: number | null, language: Language): string {
  return ratio === null ? NO_VALUE : formatPercent(ratio, language, 1);
}
