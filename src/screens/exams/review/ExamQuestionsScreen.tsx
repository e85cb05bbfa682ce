import FilePen from 'lucide-react-native/icons/file-pen';
import { DetailPage } from '../../../components/DetailPage';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { isKeyOnly } from '../../../domain/exam/items';
import { useEditableExam } from '../../../hooks/queries/exams';
import { useLocale } from '../../../hooks/useLocale';
import type { ScreenProps } from '../../../navigation/params';
import { ExamReview } from './ExamReview';

export function ExamQuestionsScreen({ route }: ScreenProps<'ExamQuestions'>) {
  const { t } = useLocale();
  const examQuery = useEditableExam(route.params.examId);
  const generation = examQuery.data?.generation;
  return (
    <DetailPage
      title={t(
        generation && isKeyOnly(generation) ? 'exams.review.keyOnlyTitle' : 'exams.review.title',
      )}
    >
      <QueryView query={examQuery}>
        {editable =>
          generation ? (
            <ExamReview editable={editable} generation={generation} />
          ) : (
            <EmptyState
              icon={FilePen}
              title={t('exams.draft.title')}
              message={t('exams.draft.message')}
            />
          )
        }
      </QueryView>
    </DetailPage>
  );
}
