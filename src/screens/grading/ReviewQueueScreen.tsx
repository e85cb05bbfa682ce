import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailPage } from '../../components/DetailPage';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { findNextToReview, needsReview } from '../../domain/grading/doubts';
import type { GradedExam } from '../../domain/grading/gradeExam';
import { useGradedExam } from '../../hooks/queries/gradedExams';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/params';
import { PendingWorkRows } from './PendingWorkRows';
import { RepeatedScansNotice } from './RepeatedScansNotice';
import { ResultHeader } from './sheet/ResultHeader';
import { SheetDoubts } from './sheet/SheetDoubts';
import { useSavedSheet } from './sheet/useSavedSheet';
import { useSheetDeletion } from './sheet/useSheetDeletion';

interface SheetReviewProps {
  gradedExam: GradedExam;
  resultId: string;
  /** `currentResultId` differs from `resultId` after a change of student number. */
  onNext(currentResultId: string): void;
}

function SheetReview({ gradedExam, resultId, onNext }: SheetReviewProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const sheet = useSavedSheet(gradedExam, resultId);
  const currentId = sheet?.result.id ?? resultId;
  const deleteSheet = useSheetDeletion(() => onNext(currentId));
  const remainingCount = gradedExam.gradedResults.filter(needsReview).length;
  const isResolved = !sheet || !needsReview(sheet);
  const nextLabel = t(remainingCount > 0 ? 'grading.review.next' : 'common.done');
  return (
    <>
      <PageScroll>
        <RepeatedScansNotice gradedExam={gradedExam} />
        {sheet && (
          <Card className="gap-3">
            <ResultHeader gradedResult={sheet} />
            <SheetDoubts sheet={sheet} />
            <View className="-mx-4 -mb-2 flex-row flex-wrap justify-between">
              <Button
                variant="plain"
                size="compact"
                label={t('grading.review.openSheet')}
                onPress={() =>
                  navigation.navigate('SheetResult', {
                    examId: gradedExam.exam.id,
                    resultId: currentId,
                  })
                }
              />
              <Button
                variant="plain"
                size="compact"
                icon={Trash}
                label={t('grading.delete.action')}
                onPress={() => deleteSheet(currentId)}
              />
            </View>
          </Card>
        )}
      </PageScroll>
      <Dock
        title={
          remainingCount > 0
            ? t('grading.review.remaining', { count: remainingCount })
            : t('grading.review.allReviewed')
        }
        subtitle={gradedExam.exam.name}
      >
        <Button
          variant={isResolved ? 'gold' : 'outlineOnDock'}
          label={isResolved ? nextLabel : t('grading.review.skip')}
          onPress={() => onNext(currentId)}
        />
      </Dock>
    </>
  );
}

function ReviewQueue({ gradedExam }: { gradedExam: GradedExam }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const findPosition = (visitedIds: string[]) => ({
    visitedIds,
    resultId: findNextToReview(gradedExam.gradedResults, visitedIds)?.result.id,
  });
  const [{ visitedIds, resultId }, setPosition] = useState(() => findPosition([]));

  if (resultId !== undefined) {
    return (
      <SheetReview
        key={visitedIds.length}
        gradedExam={gradedExam}
        resultId={resultId}
        onNext={currentResultId => setPosition(findPosition([...visitedIds, currentResultId]))}
      />
    );
  }
  const skippedCount = gradedExam.gradedResults.filter(needsReview).length;
  return (
    <PageScroll>
      <EmptyState
        icon={CircleCheck}
        title={
          skippedCount > 0
            ? t('grading.review.remaining', { count: skippedCount })
            : t(visitedIds.length > 0 ? 'grading.review.allReviewed' : 'grading.review.emptyTitle')
        }
        message={t(
          skippedCount > 0 ? 'grading.review.skippedMessage' : 'grading.review.emptyMessage',
        )}
      >
        {skippedCount > 0 && (
          <Button
            label={t('grading.review.restart')}
            onPress={() => setPosition(findPosition([]))}
          />
        )}
        <Button
          variant="outline"
          label={t('grading.backToExam')}
          onPress={() => navigation.popTo('Exam', { examId: gradedExam.exam.id })}
        />
      </EmptyState>
      {skippedCount === 0 && <PendingWorkRows gradedExam={gradedExam} />}
    </PageScroll>
  );
}

export function ReviewQueueScreen({ route }: ScreenProps<'ReviewQueue'>) {
  const { t } = useLocale();
  return (
    <DetailPage title={t('grading.review.title')}>
      <QueryView query={useGradedExam(route.params.examId)}>
        {gradedExam => <ReviewQueue gradedExam={gradedExam} />}
      </QueryView>
    </DetailPage>
  );
}
