import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailPage } from '../../../components/DetailPage';
import { Dock } from '../../../components/Dock';
import { Notice } from '../../../components/Notice';
import { PageScroll } from '../../../components/PageScroll';
import { QueryView } from '../../../components/QueryView';
import { ResponsiveGrid } from '../../../components/ResponsiveGrid';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { useGradedExam } from '../../../hooks/queries/gradedExams';
import { useExportMarkedCopy } from '../../../hooks/queries/grading';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { formatDay } from '../../../i18n/formatDates';
import { formatPoints } from '../../../i18n/formatNumbers';
import type { ScreenProps } from '../../../navigation/params';
import { AnswerGrid } from '../sheet/AnswerGrid';
import type { SheetProps } from '../sheet/editableSheet';
import { IdentityButtons } from '../sheet/IdentityButtons';
import { ResultHeader } from '../sheet/ResultHeader';
import { SheetDoubts } from '../sheet/SheetDoubts';
import { StatusCounts } from '../sheet/StatusCounts';
import { useSavedSheet } from '../sheet/useSavedSheet';
import { useSheetDeletion } from '../sheet/useSheetDeletion';
import { SheetHistory } from './SheetHistory';
import { SheetPages } from './SheetPages';

function SummaryCard({ sheet }: SheetProps) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const { result, score } = sheet;
  return (
    <Card className="gap-3">
      <ResultHeader gradedResult={sheet} />
      <StatusCounts score={score} />
      {score.penaltyPoints > 0 && (
        <AppText variant="small" color="muted">
          {t('grading.penaltyNote', { points: formatPoints(score.penaltyPoints, language) })}
        </AppText>
      )}
      <SheetDoubts sheet={sheet} />
      {score.incompleteReasons.includes('missingPage') && (
        <Notice tone="caution" message={t('grading.result.missingPage')}>
          <Button
            size="compact"
            label={t('grading.result.scanMissingPage')}
            onPress={() => navigation.navigate('Scanner', { examId: result.examId }, { pop: true })}
          />
        </Notice>
      )}
      <IdentityButtons sheet={sheet} />
    </Card>
  );
}

function SheetDetails({ sheet }: SheetProps) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const exportMarkedCopy = useExportMarkedCopy();
  const deleteSheet = useSheetDeletion(navigation.goBack);
  const { exam } = sheet.gradedExam;
  const resultId = sheet.result.id;
  // Keeps the URL valid when a new student number changes the id.
  useEffect(() => navigation.setParams({ resultId }), [navigation, resultId]);

  return (
    <>
      <PageScroll>
        <ResponsiveGrid>
          <View className="gap-3">
            <SummaryCard sheet={sheet} />
            <Card className="gap-3">
              <AppText variant="small" color="muted">
                {t('grading.result.answersHint')}
              </AppText>
              <AnswerGrid sheet={sheet} />
            </Card>
          </View>
          <View className="gap-3">
            <SheetPages sheet={sheet} />
            <SheetHistory sheet={sheet} />
            <Button
              variant="danger"
              icon={Trash}
              label={t('grading.delete.action')}
              onPress={() => deleteSheet(resultId)}
            />
          </View>
        </ResponsiveGrid>
      </PageScroll>
      <Dock title={exam.name} subtitle={formatDay(exam.date, language)}>
        <Button
          variant="gold"
          icon={FileText}
          label={t('grading.markedCopy.title')}
          onPress={() => exportMarkedCopy(exam, sheet)}
        />
      </Dock>
    </>
  );
}

function SavedSheet({
  gradedExam,
  resultId,
  refetch,
}: {
  gradedExam: GradedExam;
  resultId: string;
  refetch(): unknown;
}) {
  const data = useSavedSheet(gradedExam, resultId);
  return (
    <QueryView query={{ data, error: null, refetch }}>
      {sheet => <SheetDetails sheet={sheet} />}
    </QueryView>
  );
}

export function SheetResultScreen({ route }: ScreenProps<'SheetResult'>) {
  const { t } = useLocale();
  const query = useGradedExam(route.params.examId);
  return (
    <DetailPage title={t('grading.result.title')} width="wide">
      <QueryView query={query}>
        {gradedExam => (
          <SavedSheet
            gradedExam={gradedExam}
            resultId={route.params.resultId}
            refetch={query.refetch}
          />
        )}
      </QueryView>
    </DetailPage>
  );
}
