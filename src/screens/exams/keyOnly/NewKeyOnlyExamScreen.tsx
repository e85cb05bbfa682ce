import { DetailPage } from '../../../components/DetailPage';
import { QueryView } from '../../../components/QueryView';
import { useQuestionPool } from '../../../hooks/queries/exams';
import { useLocale } from '../../../hooks/useLocale';
import type { ScreenProps } from '../../../navigation/params';
import { KeyOnlyForm } from './KeyOnlyForm';

export function NewKeyOnlyExamScreen({ route }: ScreenProps<'NewKeyOnlyExam'>) {
  const { t } = useLocale();
  return (
    <DetailPage title={t('exams.keyOnly.title')}>
      <QueryView query={useQuestionPool(route.params.courseId)}>
        {pool => <KeyOnlyForm pool={pool} />}
      </QueryView>
    </DetailPage>
  );
}
