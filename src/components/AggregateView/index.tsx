import clsx from 'clsx';
import type { ItemAggregate } from '../../domain/live/aggregateAnswers';
import { useLocale } from '../../hooks/useLocale';
import { buildAggregateBars } from '../../i18n/buildAggregateBars';
import { AppText } from '../AppText';
import { BarChart } from '../BarChart';
import type { ResultsSize } from '../FullScoreCard/medalLayout';
import { WordCloud } from './WordCloud';

interface AggregateViewProps {
  aggregate: ItemAggregate;
  optionLabels: readonly string[];
  cloudHeight: number;
  size?: ResultsSize;
}

/** A poll's bar chart, a word cloud, or a ranking's mean rank order. */
export function AggregateView({
  aggregate,
  optionLabels,
  cloudHeight,
  size = 'regular',
}: AggregateViewProps) {
  const locale = useLocale();
  const entryCount = aggregate.kind === 'words' ? aggregate.words.length : aggregate.answeredCount;
  if (entryCount === 0) {
    return (
      <AppText
        variant="custom"
        color="muted"
        className={clsx(
          'py-6 text-center font-regular',
          size === 'projector' ? 'text-[32px]' : 'text-[16px]',
        )}
      >
        {locale.t('classroom.aggregate.noAnswers')}
      </AppText>
    );
  }
  if (aggregate.kind === 'words') return <WordCloud words={aggregate.words} height={cloudHeight} />;

  const bars = buildAggregateBars(aggregate, optionLabels, locale);
  const topRatio = Math.max(...bars.map(bar => bar.ratio));
  return (
    <BarChart
      size={size}
      rows={bars.map((bar, index) => ({
        ...bar,
        key: String(index),
        color: bar.ratio === topRatio ? 'gold' : 'action',
      }))}
    />
  );
}
