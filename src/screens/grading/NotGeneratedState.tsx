import FilePlus from 'lucide-react-native/icons/file-plus';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageScroll } from '../../components/PageScroll';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';

export function NotGeneratedState({ examId }: { examId: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <PageScroll>
      <EmptyState
        icon={FilePlus}
        title={t('grading.notGenerated.title')}
        message={t('grading.notGenerated.message')}
      >
        <Button
          label={t('grading.backToExam')}
          onPress={() => navigation.popTo('Exam', { examId })}
        />
      </EmptyState>
    </PageScroll>
  );
}
