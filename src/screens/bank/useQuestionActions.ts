import { useAssertQuestionCapacity, useDeleteQuestions } from '../../hooks/queries/bank';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';

/** At the plan's limit, each `open` function shows the upgrade prompt before any work is done. */
export function useQuestionActions() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { requestConfirmation, showSuccess } = useFeedback();
  const assertCapacity = useAssertQuestionCapacity();
  const deleteQuestions = useDeleteQuestions();
  const runWithCapacity = (onSuccess: () => void) =>
    assertCapacity.mutate(undefined, { onSuccess });

  return {
    openNewQuestion: (courseId: string) =>
      runWithCapacity(() => navigation.navigate('NewQuestion', { courseId })),
    openImport: (courseId: string) =>
      runWithCapacity(() => navigation.navigate('ImportBank', { courseId })),
    openDuplicate: (questionId: string) =>
      runWithCapacity(() => navigation.replace('DuplicateQuestion', { questionId })),

    async confirmDeletion(questionIds: string[], onDeleted: () => void) {
      const count = questionIds.length;
      const isConfirmed = await requestConfirmation({
        title: t('bank.delete.title', { count }),
        message: t('bank.delete.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      deleteQuestions.mutate(questionIds, {
        onSuccess() {
          showSuccess(t('bank.delete.done', { count }));
          onDeleted();
        },
      });
    },
  };
}
