import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useRestoreBackup } from '../../hooks/queries/backup';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
import type { InputFile } from '../../platform/types/largeFiles';
import { EnterCodeDialog } from './recoveryCode/EnterCodeDialog';

interface RestoreBackupDialogProps {
  input: InputFile;
  /** Null when the user must enter the code. */
  knownCode: string | null;
  onRestored(): void;
  onClose(): void;
}

export function RestoreBackupDialog({
  input,
  knownCode,
  onRestored,
  onClose,
}: RestoreBackupDialogProps) {
  const { t } = useLocale();
  const [progress, setProgress] = useState(0);
  const restore = useRestoreBackup(input, setProgress);
  const startRestore = (code: string) => restore.mutate(code, { onSuccess: onRestored });
  const closeUnlessRestoring = () => (restore.isPending ? undefined : onClose());
  const progressBar = restore.isPending && (
    <ProgressBar label={t('sync.restore.inProgress')} ratio={progress} />
  );

  if (knownCode === null) {
    return (
      <EnterCodeDialog
        message={t('sync.restore.codeMessage', { name: input.name })}
        submitLabel={t('sync.restore.action')}
        submission={restore}
        onSubmit={startRestore}
        onClose={closeUnlessRestoring}
      >
        {progressBar}
      </EnterCodeDialog>
    );
  }
  return (
    <Dialog
      title={t('sync.restore.confirmTitle')}
      onClose={closeUnlessRestoring}
      actions={
        <Button
          className="grow"
          label={t('sync.restore.action')}
          isLoading={restore.isPending}
          onPress={() => startRestore(knownCode)}
        />
      }
    >
      <AppText variant="bodyStrong">{input.name}</AppText>
      <AppText color="muted">{t('sync.restore.confirmMessage')}</AppText>
      {restore.isError && <Notice tone="bad" message={describeError(restore.error, t)} />}
      {progressBar}
    </Dialog>
  );
}
