import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DetailPage } from '../../../components/DetailPage';
import { ListRow } from '../../../components/ListRow';
import { PageList } from '../../../components/PageList';
import { QueryView } from '../../../components/QueryView';
import { RichText } from '../../../components/RichText';
import { SectionHeading } from '../../../components/SectionHeading';
import { Tag } from '../../../components/Tag';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { listKeyQuestions } from '../../../domain/grading/listKeyQuestions';
import { useGradedExam } from '../../../hooks/queries/gradedExams';
import { useLocale } from '../../../hooks/useLocale';
import { describeKey } from '../../../i18n/formatAnswers';
import type { ScreenProps } from '../../../navigation/params';
import { NotGeneratedState } from '../NotGeneratedState';
import { CorrectionHistory } from './CorrectionHistory';
import { describeQuestion } from './describeQuestion';
import { KeyChangeDialog } from './KeyChangeDialog';
import { NegativeMarkingRow } from './NegativeMarkingRow';

interface KeyQuestionListProps {
  gradedExam: GradedExam;
  openItemId: string | undefined;
  onOpenItem(itemId: string | undefined): void;
}

function KeyQuestionList({ gradedExam, openItemId, onOpenItem }: KeyQuestionListProps) {
  const { t } = useLocale();
  const questions = useMemo(() => listKeyQuestions(gradedExam), [gradedExam]);
  const openQuestion = questions.find(({ entry }) => entry.item.id === openItemId);
  const correctedItemIds = new Set(
    gradedExam.corrections.filter(({ undoneAt }) => undoneAt === null).map(({ itemId }) => itemId),
  );
  if (questions.length === 0) return <NotGeneratedState examId={gradedExam.exam.id} />;

  return (
    <>
      <PageList
        items={questions}
        getKey={({ entry }) => entry.item.id}
        renderItem={question => {
          const { item } = question.entry;
          const keyTag = (
            <View className="max-w-[40%]">
              <Tag
                tone={correctedItemIds.has(item.id) ? 'gold' : 'neutral'}
                label={describeKey(question.entry, t)}
              />
            </View>
          );
          return (
            <ListRow
              title={describeQuestion(question, t)}
              trailing={keyTag}
              onPress={() => onOpenItem(item.id)}
            >
              {item.stem !== '' && (
                <RichText markup={item.stem} isExcerpt fontSize={14} color="muted" />
              )}
            </ListRow>
          );
        }}
        header={
          <>
            <NegativeMarkingRow gradedExam={gradedExam} />
            <CorrectionHistory gradedExam={gradedExam} questions={questions} />
            <SectionHeading title={t('grading.regrade.questions')} />
            <AppText variant="small" color="muted">
              {t(
                gradedExam.exam.bookletCount > 1
                  ? 'grading.regrade.bookletsHint'
                  : 'grading.regrade.hint',
              )}
            </AppText>
          </>
        }
      />
      {openQuestion && (
        <KeyChangeDialog
          gradedExam={gradedExam}
          question={openQuestion}
          onClose={() => onOpenItem(undefined)}
        />
      )}
    </>
  );
}

export function RegradeScreen({ route, navigation }: ScreenProps<'Regrade'>) {
  const { t } = useLocale();
  return (
    <DetailPage title={t('grading.regrade.title')}>
      <QueryView query={useGradedExam(route.params.examId)}>
        {gradedExam => (
          <KeyQuestionList
            gradedExam={gradedExam}
            openItemId={route.params.itemId}
            onOpenItem={itemId => navigation.setParams({ itemId })}
          />
        )}
      </QueryView>
    </DetailPage>
  );
}
