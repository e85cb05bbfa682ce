import type { TFunction } from 'i18next';
import type { ItemAnalysis } from '../domain/analysis/analyzeVersions';
import { TOLERANCE } from '../domain/analysis/descriptiveStatistics';
import { FLAG_THRESHOLDS, type ItemFlag } from '../domain/analysis/itemFlags';
import type { ItemStatistics, Statistic } from '../domain/analysis/itemStatistics';
import type { Language } from '../domain/common/language';
import type { AnswerKeyEntry } from '../domain/grading/answerKey';
import { formatBubbles } from './formatAnswers';
import { formatFixed, NO_VALUE } from './formatNumbers';
import type { Locale } from './types';

const MAX_ROUNDING_ERROR = 0.005;

export interface Figure {
  label: string;
  value: string;
  /** Follows `value` in a tile, as in "/100". */
  suffix?: string;
  note?: string;
  /** True when `value` is words, such as "not computable". */
  isPhrase?: boolean;
}

/** Shows a third decimal where two would round a figure onto a flag's threshold: 0.902. */
export function formatStatistic(statistic: Statistic, language: Language): string {
  if (!statistic.ok) return NO_VALUE;
  const isRoundedTo = (target: number) => {
    const distance = Math.abs(statistic.value - target);
    return distance > TOLERANCE && distance <= MAX_ROUNDING_ERROR + TOLERANCE;
  };
  // A tiny negative value would be formatted as "-0.00".
  const value = Math.abs(statistic.value) < MAX_ROUNDING_ERROR ? 0 : statistic.value;
  return formatFixed(value, language, FLAG_THRESHOLDS.some(isRoundedTo) ? 3 : 2);
}

/** As in "p 0.70 · D 0.44". */
export function formatItemFigures(statistics: ItemStatistics, { t, language }: Locale): string {
  return t('analysis.item.figures', {
    difficulty: formatStatistic(statistics.difficulty, language),
    discrimination: formatStatistic(statistics.discrimination, language),
  });
}

/** The one word for an item: its most urgent flag, or why it has none. */
export function getItemVerdict({ entry, statistics, flags }: ItemAnalysis) {
  if (!statistics) return entry.isVoided ? 'voided' : 'creditedToAll';
  if (flags.length > 0) return flags[0].kind;
  return statistics.discrimination.ok ? 'good' : 'fewAnswers';
}

export function describeFlag(flag: ItemFlag, entry: AnswerKeyEntry, t: TFunction) {
  const printedIndexes = flag.optionIndexes.map(index => entry.optionOrder.indexOf(index));
  const letters = formatBubbles(entry.item, printedIndexes, t);
  return {
    finding: t(`analysis.flags.${flag.kind}.finding`, { letters }),
    advice: t(`analysis.flags.${flag.kind}.advice`),
  };
}
