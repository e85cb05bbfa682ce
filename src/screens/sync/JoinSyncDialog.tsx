import type { PropsWithChildren } from 'react';
import { useTurnOnSyncWithCode } from '../../hooks/queries/sync';
import { useLocale } from '../../hooks/useLocale';
import { EnterCodeDialog } from './recoveryCode/EnterCodeDialog';

/** Joins the workspace that another device has synced. */
export function JoinSyncDialog({ onClose, children }: PropsWithChildren<{ onClose(): void }>) {
  const { t } = useLocale();
  const turnOn = useTurnOnSyncWithCode();
  return (
    <EnterCodeDialog
      message={t('sync.join.message')}
      submitLabel={t('sync.join.action')}
      submission={turnOn}
      onSubmit={code => turnOn.mutate(code, { onSuccess: onClose })}
      onClose={onClose}
    >
      {children}
    </EnterCodeDialog>
  );
}
