import Library from 'lucide-react-native/icons/library';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { EmptyState } from '../../components/EmptyState';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { useQuestionPool } from '../../hooks/queries/exams';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/params';
import { ExamBuilder } from './builder/ExamBuilder';

export function NewExamScreen({ route, navigation }: ScreenProps<'NewExam'>) {
  const { t } = useLocale();
  const { courseId } = route.params;
  const emptyBankState = (
    <PageScroll>
      <EmptyState
        icon={Library}
        title={t('bank.empty.title')}
        message={t('exams.builder.emptyBank')}
      >
        <Button
          label={t('exams.builder.writeQuestion')}
          onPress={() => navigation.navigate('NewQuestion', { courseId })}
        />
        <Button
          variant="gold"
          label={t('exams.builder.importQuestions')}
          onPress={() => navigation.navigate('ImportBank', { courseId })}
        />
        <Button
          variant="outline"
          label={t('exams.keyOnly.action')}
          onPress={() => navigation.replace('NewKeyOnlyExam', { courseId })}
        />
      </EmptyState>
    </PageScroll>
  );
  return (
    <DetailPage title={t('exams.newExam')}>
      <QueryView query={useQuestionPool(courseId)}>
        {pool => (pool.questions.length > 0 ? <ExamBuilder pool={pool} /> : emptyBankState)}
      </QueryView>
    </DetailPage>
  );
}
