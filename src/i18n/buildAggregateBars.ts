import type { ItemAggregate } from '../domain/live/aggregateAnswers';
import { formatFixed, formatNumber, formatPercent } from './formatNumbers';
import type { Locale } from './types';

/** The bars of one item, for a screen or a PDF. */
export function buildAggregateBars(
  aggregate: ItemAggregate,
  optionLabels: readonly string[],
  { t, language }: Locale,
): { label: string; ratio: number; valueText: string }[] {
  function buildCountBar(label: string, count: number) {
    const ratio = count / Math.max(1, aggregate.answeredCount);
    const valueText = `${formatNumber(count, language)} · ${formatPercent(ratio, language)}`;
    return { label, ratio, valueText };
  }

  switch (aggregate.kind) {
    case 'choices':
      return aggregate.counts.map((count, index) => buildCountBar(optionLabels[index], count));
    case 'words':
      return aggregate.words.map(({ text, count }) => buildCountBar(text, count));
    case 'order':
      return aggregate.entries.map(({ optionIndex, meanRank }, index, { length }) => ({
        label: `${index + 1}. ${optionLabels[optionIndex]}`,
        ratio: (length + 1 - meanRank) / length,
        valueText: t('classroom.aggregate.meanRank', { rank: formatFixed(meanRank, language) }),
      }));
  }
}
