import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';

/** Returns a function that asks before it calls `removeItem`. */
export function useConfirmRemoval(removeItem: (index: number) => void) {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  return async (index: number) => {
    const isConfirmed = await requestConfirmation({
      title: t('live.editor.removeTitle', { number: index + 1 }),
      message: t('live.editor.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeItem(index);
  };
}
