import { useFeedback } from './useFeedback';
import { useLocale } from './useLocale';

/** Returns a function that asks whether unsaved changes may be discarded. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.unsaved.discard'),
      cancelLabel: t('common.unsaved.keepEditing'),
      isDestructive: true,
    });
}
