import {
  type AnswerTally,
  computeDifficulty,
  type ItemStatistics,
  type Statistic,
} from '../domain/analysis/itemStatistics';
import type { AnswerKeyEntry } from '../domain/grading/answerKey';
import { listOptionMarkups } from './listOptionMarkups';
import { type Figure, formatStatistic } from './describeItemAnalysis';
import { getBubbleLabels } from './formatAnswers';
import { formatPercent, formatRatio } from './formatNumbers';
import type { Locale } from './types';

interface Response {
  label: string;
  /** The option's rich text. Empty when there is none. */
  markup: string;
  isKey: boolean;
  getCount(tally: AnswerTally): number;
}

interface DistributionRow extends Omit<Response, 'getCount'> {
  /** The share of everyone who was given the question. */
  ratio: number;
  valueText: string;
  /** The shares of the top and bottom groups. Null without D, or when nobody gave the answer. */
  groupText: string | null;
}

function listResponses(entry: AnswerKeyEntry, all: AnswerTally, locale: Locale): Response[] {
  const { t } = locale;
  if (entry.item.type === 'short') {
    return (['right', 'partial', 'wrong'] as const).map(status => ({
      label: t(`analysis.item.written.${status}`),
      markup: '',
      isKey: status === 'right',
      getCount: tally => tally.statusCounts[status],
    }));
  }
  const letters = getBubbleLabels(entry.item, t);
  const options = entry.optionOrder.map((optionIndex, printedIndex): Response => {
    const letter = letters[printedIndex];
    const isKey = entry.acceptedOptionIndexes.includes(optionIndex);
    return {
      label: isKey ? t('analysis.item.keyOption', { letter }) : letter,
      markup: listOptionMarkups(entry.item, t)[optionIndex] ?? '',
      isKey,
      getCount: tally => tally.optionCounts[optionIndex],
    };
  });
  const nonAnswers = (['blank', 'double'] as const)
    .filter(status => status === 'blank' || all.statusCounts[status] > 0)
    .map((status): Response => ({
      label: t(`grading.status.${status}`),
      markup: '',
      isKey: false,
      getCount: tally => tally.statusCounts[status],
    }));
  return [...options, ...nonAnswers];
}

/** One row for each option, in the printed order of `entry`, and then blanks and doubles. */
export function listDistributionRows(
  entry: AnswerKeyEntry,
  { all, top, bottom, discrimination }: ItemStatistics,
  locale: Locale,
): DistributionRow[] {
  const { t, language } = locale;
  return listResponses(entry, all, locale).map(({ getCount, ...response }) => {
    const formatShare = (tally: AnswerTally) =>
      formatPercent(getCount(tally) / tally.studentCount, language);
    return {
      ...response,
      ratio: getCount(all) / all.studentCount,
      valueText: `${formatShare(all)} (${getCount(all)})`,
      groupText:
        discrimination.ok && getCount(all) > 0
          ? t('analysis.item.groupShares', { top: formatShare(top), bottom: formatShare(bottom) })
          : null,
    };
  });
}

/** p, D and the item-rest correlation, each with its basis or with why it is not computable. */
export function listItemFigures(statistics: ItemStatistics, { t, language }: Locale): Figure[] {
  const { all, top, bottom } = statistics;
  const formatRightShare = (tally: AnswerTally) => {
    const difficulty = computeDifficulty(tally);
    return formatRatio(difficulty.ok ? difficulty.value : null, language);
  };
  const describeFigure = (label: string, statistic: Statistic, note: string): Figure =>
    statistic.ok
      ? { label, value: formatStatistic(statistic, language), note }
      : {
          label,
          value: t('analysis.notComputable'),
          note: t(`analysis.causes.${statistic.cause}`),
        };

  return [
    describeFigure(
      t('analysis.item.difficulty'),
      statistics.difficulty,
      t('analysis.item.difficultyNote', {
        right: all.statusCounts.right,
        answered: all.answeredCount,
        blank: all.statusCounts.blank,
      }),
    ),
    describeFigure(
      t('analysis.item.discrimination'),
      statistics.discrimination,
      t('analysis.item.discriminationNote', {
        top: formatRightShare(top),
        bottom: formatRightShare(bottom),
      }),
    ),
    describeFigure(
      t('analysis.item.correlation'),
      statistics.itemRestCorrelation,
      t('analysis.item.correlationNote'),
    ),
  ];
}
