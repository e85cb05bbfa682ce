import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { useOverwriteConfirmation } from '../../hooks/useOverwriteConfirmation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { EditableExam } from '../../services/exams/loadEditableExam';

/** What the builder, the key-only form and the review share before and after they save. */
export function useExamEditing(existing: EditableExam | undefined, hasUnsavedChanges: boolean) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const { allowLeaving } = useUnsavedChangesGuard(hasUnsavedChanges);
  const confirmOverwrite = useOverwriteConfirmation(
    existing ? [existing.exam, ...existing.corrections] : [],
  );

  return {
    confirmOverwrite,

    /** Resolves true at once unless the current generation has been printed or graded. */
    async confirmNewVersion(): Promise<boolean> {
      if (!existing?.isFrozen) return true;
      return requestConfirmation({
        title: t('exams.newVersion.title'),
        message: t('exams.newVersion.message'),
        confirmLabel: t('exams.newVersion.action'),
      });
    },

    showSavedExam(examId: string): void {
      allowLeaving();
      // An exam with results would otherwise open on them, although its paper has just changed.
      navigation.popTo('Exam', existing?.isFrozen ? { examId, segment: 'paper' } : { examId });
    },
  };
}
