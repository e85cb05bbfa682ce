import type { TFunction } from 'i18next';
import type { ItemAnalysis } from '../domain/analysis/analyzeVersions';
import type { ItemFlag } from '../domain/analysis/itemFlags';
import type { ItemStatistics, Statistic } from '../domain/analysis/itemStatistics';
import type { Language } from '../domain/common/language';
import type { AnswerKeyEntry } from '../domain/grading/answerKey';
import { formatBubbles } from './formatAnswers';
import { formatFixed, formatPercent } from './formatNumbers';

export interface Locale {
  t: TFunction;
  language: Language;
}

/** Stands for a figure that does not exist, where there is no room for its reason. */
export const NO_VALUE = '–';

export interface Figure {
  label: string;
  value: string;
  /** Follows `value` in a tile, as in "/100". */
  suffix?: string;
  note?: string;
  /** True when `value` is words, such as "not computable". */
  isPhrase?: boolean;
}

export function formatRatio(ratio: number | null, language: Language): string {
  return ratio === null ? NO_VALUE : formatPercent(ratio, language);
}

export function formatStatistic(statistic: Statistic, language: Language): string {
  if (!statistic.ok) return NO_VALUE;
  // A tiny negative value would be formatted as "-0.00".
  return formatFixed(Math.abs(statistic.value) < 0.005 ? 0 : statistic.value, language);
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
