import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { MenuButton } from '../../../components/ActionMenu';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { useDeleteExam } from '../../../hooks/queries/exams';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';

export function ExamMenu({ gradedExam: { exam, results } }: { gradedExam: GradedExam }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const deleteExam = useDeleteExam();

  async function confirmDelete() {
    const hasResults = results.length > 0;
    const isConfirmed = await requestConfirmation({
      title: t('exams.delete.title', { name: exam.name }),
      message: hasResults
        ? t('exams.delete.gradedMessage', { count: results.length })
        : t('exams.delete.message'),
      confirmLabel: t('exams.delete.action'),
      requiredText: hasResults ? exam.name : undefined,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteExam.mutate(exam.id, {
      onSuccess: () => navigation.popTo('Course', { courseId: exam.courseId }),
    });
  }

  return (
    <MenuButton
      actions={[
        {
          icon: Pencil,
          label: t('exams.edit'),
          onPress: () => navigation.navigate('EditExam', { examId: exam.id }),
        },
        {
          icon: Trash,
          label: t('exams.delete.action'),
          isDestructive: true,
          onPress: confirmDelete,
        },
      ]}
    />
  );
}
