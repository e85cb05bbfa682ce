import { useDeleteResult } from '../../../hooks/queries/grading';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';

/** Returns a function that deletes a result after asking. */
export function useSheetDeletion(onDeleted: () => void): (resultId: string) => Promise<void> {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const deleteResult = useDeleteResult();
  return async resultId => {
    const isConfirmed = await requestConfirmation({
      title: t('grading.delete.title'),
      message: t('grading.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteResult.mutate(resultId, { onSuccess: () => onDeleted() });
  };
}
