import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Histogram } from '../../../components/Histogram';
import { Notice } from '../../../components/Notice';
import { ResponsiveGrid } from '../../../components/ResponsiveGrid';
import type { ExamAnalysis } from '../../../domain/analysis/analyzeExam';
import type { VersionAnalysis } from '../../../domain/analysis/analyzeVersions';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useLocale } from '../../../hooks/useLocale';
import {
  describeReliability,
  getHistogramCaption,
  listBookletFigures,
  listHeadlineFigures,
  listReliabilityFigures,
  listSpreadFigures,
} from '../../../i18n/describeExamAnalysis';
import { ChartCard } from '../ChartCard';
import { FigureList, FigureTiles } from '../FigureList';
import { Disclosure } from './Disclosure';

interface ExamOverviewProps {
  analysis: ExamAnalysis;
  /** The version whose reliability is shown. */
  version: VersionAnalysis;
}

export function ExamOverview({ analysis, version }: ExamOverviewProps) {
  const locale = useLocale();
  const { t } = locale;
  const isWide = useIsWideLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const reliability = describeReliability(version, locale);
  const caption = getHistogramCaption(analysis, locale);
  const figureList = (
    <FigureList
      figures={[
        ...listSpreadFigures(analysis, locale),
        ...listReliabilityFigures(version, locale),
        ...listBookletFigures(analysis, locale),
      ]}
    />
  );

  return (
    <>
      <FigureTiles figures={[...listHeadlineFigures(analysis, locale), reliability]} />
      {!version.reliability.ok && (
        <Notice tone="surface" message={`${reliability.label}: ${reliability.note}`} />
      )}
      {isWide ? (
        <ResponsiveGrid>
          <ChartCard title={t('analysis.scores')} caption={caption}>
            <Histogram bins={analysis.histogram} height={230} />
          </ChartCard>
          <ChartCard title={t('analysis.moreFigures')}>{figureList}</ChartCard>
        </ResponsiveGrid>
      ) : (
        <ChartCard title={t('analysis.scores')} caption={isExpanded ? caption : undefined}>
          <Histogram bins={analysis.histogram} />
          <View className="-mb-3 border-t border-divider">
            <Disclosure isExpanded={isExpanded} onToggle={() => setIsExpanded(!isExpanded)}>
              <AppText variant="smallStrong">{t('analysis.moreFigures')}</AppText>
            </Disclosure>
          </View>
          {isExpanded && figureList}
        </ChartCard>
      )}
    </>
  );
}
