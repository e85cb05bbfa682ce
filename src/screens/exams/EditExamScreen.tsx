import { DetailPage } from '../../components/DetailPage';
import { QueryView } from '../../components/QueryView';
import { isKeyOnly } from '../../domain/exam/items';
import { useEditableExam } from '../../hooks/queries/exams';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/params';
import { ExamBuilder } from './builder/ExamBuilder';
import { KeyOnlyForm } from './keyOnly/KeyOnlyForm';

export function EditExamScreen({ route }: ScreenProps<'EditExam'>) {
  const { t } = useLocale();
  return (
    <DetailPage title={t('exams.edit')}>
      <QueryView query={useEditableExam(route.params.examId)}>
        {existing => {
          const Form =
            existing.generation && isKeyOnly(existing.generation) ? KeyOnlyForm : ExamBuilder;
          return <Form pool={existing.pool} existing={existing} />;
        }}
      </QueryView>
    </DetailPage>
  );
}
