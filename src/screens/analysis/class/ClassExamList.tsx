import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { ClassReport } from '../../../domain/analysis/classReport';
import { getMeanRatio } from '../../../domain/analysis/rankExam';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { formatPercent, formatRatio } from '../../../i18n/formatNumbers';
import { ExamWeightsDialog } from './ExamWeightsDialog';

export function ClassExamList({ report }: { report: ClassReport }) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-2.5">
          <AppText variant="label" headingLevel={2}>
            {t('analysis.class.exams')}
          </AppText>
          <Button
            variant="gold"
            size="compact"
            label={t('analysis.weights.edit')}
            onPress={() => setIsEditing(true)}
          />
        </View>
        {report.exams.map(({ exam, share, ranking }) => {
          const incompleteCount = ranking.gradedExam.gradedResults.length - ranking.ranked.length;
          return (
            <ListRow
              key={exam.id}
              variant="flat"
              title={exam.name}
              subtitle={t('analysis.class.examSummary', {
                share: formatPercent(share, language),
                graded: ranking.ranked.length,
              })}
              trailing={
                <View className="items-end">
                  <AppText variant="heading">
                    {formatRatio(getMeanRatio(ranking), language)}
                  </AppText>
                  <AppText variant="caption" color="muted">
                    {t('results.average')}
                  </AppText>
                </View>
              }
              onPress={() => navigation.navigate('Analysis', { examId: exam.id })}
            >
              {incompleteCount > 0 && (
                <AppText variant="small" color="caution">
                  {t('analysis.class.incompleteCount', { count: incompleteCount })}
                </AppText>
              )}
            </ListRow>
          );
        })}
      </RowGroup>
      {isEditing && (
        <ExamWeightsDialog initialWeights={report.weights} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
