import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { DetailPage } from '../../../components/DetailPage';
import { Dock } from '../../../components/Dock';
import { EmptyState } from '../../../components/EmptyState';
import { PageScroll } from '../../../components/PageScroll';
import { QueryView } from '../../../components/QueryView';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { listWrittenQuestions } from '../../../domain/grading/writtenAnswers';
import { useGradedExam } from '../../../hooks/queries/gradedExams';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import type { ScreenProps } from '../../../navigation/params';
import { QuestionMarking } from './QuestionMarking';

function WrittenMarking({ gradedExam }: { gradedExam: GradedExam }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const questions = useMemo(() => listWrittenQuestions(gradedExam), [gradedExam]);
  const unfinishedQuestions = questions.filter(({ unmarkedCount }) => unmarkedCount > 0);
  const [itemId, setItemId] = useState(unfinishedQuestions.at(0)?.item.id);
  const question = questions.find(({ item }) => item.id === itemId) ?? questions.at(0);
  const nextQuestion = unfinishedQuestions.find(other => other !== question);

  if (!question) {
    return (
      <PageScroll>
        <EmptyState
          icon={PenLine}
          title={t('grading.marking.emptyTitle')}
          message={t('grading.marking.emptyMessage')}
        >
          <Button
            label={t('grading.backToExam')}
            onPress={() => navigation.popTo('Exam', { examId: gradedExam.exam.id })}
          />
        </EmptyState>
      </PageScroll>
    );
  }
  const total = question.answers.length;
  const questionChips = (
    <View
      role="radiogroup"
      aria-label={t('grading.marking.title')}
      className="-my-1 flex-row flex-wrap gap-x-2"
    >
      {questions.map(({ item, unmarkedCount }, index) => (
        <Chip
          key={item.id}
          role="radio"
          label={t('grading.marking.question', { number: index + 1 })}
          trailingIcon={unmarkedCount === 0 ? Check : undefined}
          isSelected={item.id === question.item.id}
          onPress={() => setItemId(item.id)}
        />
      ))}
    </View>
  );
  return (
    <>
      <QuestionMarking
        key={question.item.id}
        question={question}
        header={questions.length > 1 && questionChips}
      />
      <Dock
        title={t('grading.marking.progress', { marked: total - question.unmarkedCount, total })}
        subtitle={gradedExam.exam.name}
      >
        <Button
          variant={question.unmarkedCount === 0 ? 'gold' : 'outlineOnDock'}
          label={t(nextQuestion ? 'grading.marking.nextQuestion' : 'common.done')}
          onPress={() => (nextQuestion ? setItemId(nextQuestion.item.id) : navigation.goBack())}
        />
      </Dock>
    </>
  );
}

export function WrittenMarkingScreen({ route }: ScreenProps<'WrittenMarking'>) {
  const { t } = useLocale();
  return (
    <DetailPage title={t('grading.marking.title')} width="wide">
      <QueryView query={useGradedExam(route.params.examId)}>
        {gradedExam => <WrittenMarking gradedExam={gradedExam} />}
      </QueryView>
    </DetailPage>
  );
}
