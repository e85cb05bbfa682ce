import Copy from 'lucide-react-native/icons/copy';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { GradedExam } from '../../domain/grading/gradeExam';
import { listRepeatedScans } from '../../domain/grading/repeatedScans';
import { useDeleteRepeatedScans } from '../../hooks/queries/grading';
import { useLocale } from '../../hooks/useLocale';

/** Fewer are quick to compare by name, which is safer. */
const MIN_REPEAT_COUNT = 3;

export function RepeatedScansNotice({ gradedExam: { exam, results } }: { gradedExam: GradedExam }) {
  const { t } = useLocale();
  const deleteRepeatedScans = useDeleteRepeatedScans();
  const total = listRepeatedScans(results).length;
  if (total < MIN_REPEAT_COUNT) return null;
  return (
    <Notice
      tone="surface"
      icon={Copy}
      title={t('grading.repeats.title', { total })}
      message={t('grading.repeats.message')}
    >
      <Button
        size="compact"
        label={t('grading.repeats.action')}
        isLoading={deleteRepeatedScans.isPending}
        onPress={() => deleteRepeatedScans.mutate(exam.id)}
      />
    </Notice>
  );
}
