import { Button } from '../../components/Button';
import { useDeleteServerCopy, useTurnOnSync } from '../../hooks/queries/sync';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { JoinSyncDialog } from './JoinSyncDialog';
import { NewCodeDialog } from './recoveryCode/NewCodeDialog';

/** Turns sync on, first making or asking for a recovery code if this device needs one. */
export function TurnOnSyncButton() {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const turnOn = useTurnOnSync();
  const deleteServerCopy = useDeleteServerCopy();

  async function confirmStartOver() {
    const isConfirmed = await requestConfirmation({
      title: t('sync.lostCode.title'),
      message: t('sync.lostCode.message'),
      confirmLabel: t('common.delete'),
      requiredText: t('settings.deletion.confirmationWord'),
      isDestructive: true,
    });
    if (isConfirmed) deleteServerCopy.mutate(undefined, { onSuccess: () => turnOn.mutate() });
  }

  return (
    <>
      <Button label={t('sync.turnOn')} isLoading={turnOn.isPending} onPress={turnOn.mutate} />
      {turnOn.data === 'needsNewCode' && (
        <NewCodeDialog onConfirmed={() => turnOn.mutate()} onClose={turnOn.reset} />
      )}
      {turnOn.data === 'needsExistingCode' && (
        <JoinSyncDialog onClose={turnOn.reset}>
          <Button
            variant="plain"
            size="compact"
            label={t('sync.lostCode.action')}
            onPress={confirmStartOver}
          />
        </JoinSyncDialog>
      )}
    </>
  );
}
