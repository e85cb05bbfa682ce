import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import {
  encodeRecoveryCode,
  isCodeConfirmed,
  RECOVERY_CODE_BYTE_COUNT,
} from '../../../domain/sync/recoveryCode';
import { useSaveRecoveryCode } from '../../../hooks/queries/backup';
import { useBaseServices } from '../../../hooks/useBaseServices';
import { useLocale } from '../../../hooks/useLocale';
import { RecoveryCodeView } from './RecoveryCodeView';

interface NewCodeDialogProps {
  onConfirmed(code: string): void;
  onClose(): void;
}

/** Shows a new recovery code, and saves it once the user has typed part of it back. */
export function NewCodeDialog({ onConfirmed, onClose }: NewCodeDialogProps) {
  const { t } = useLocale();
  const { getRandomBytes } = useBaseServices().platform;
  const saveCode = useSaveRecoveryCode();
  const [code] = useState(() => encodeRecoveryCode(getRandomBytes(RECOVERY_CODE_BYTE_COUNT)));
  const [isConfirming, setIsConfirming] = useState(false);
  const [typedText, setTypedText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function confirmCode() {
    if (isCodeConfirmed(code, typedText))
      saveCode.mutate(code, { onSuccess: () => onConfirmed(code) });
    else setRejectedText(typedText);
  }

  if (!isConfirming) {
    return (
      <Dialog
        title={t('sync.code.newTitle')}
        onClose={onClose}
        actions={
          <Button
            className="grow"
            label={t('sync.code.saved')}
            onPress={() => setIsConfirming(true)}
          />
        }
      >
        <AppText color="muted">{t('sync.code.newMessage')}</AppText>
        <RecoveryCodeView code={code} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('sync.code.confirmTitle')}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="outline"
            className="grow"
            label={t('sync.code.showAgain')}
            onPress={() => setIsConfirming(false)}
          />
          <Button className="grow" label={t('sync.code.confirm')} onPress={confirmCode} />
        </>
      }
    >
      <AppText color="muted">{t('sync.code.confirmMessage')}</AppText>
      <TextField
        autoFocus
        label={t('sync.code.confirmLabel')}
        value={typedText}
        error={typedText === rejectedText ? t('sync.code.confirmMismatch') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setTypedText}
        onSubmitEditing={confirmCode}
      />
    </Dialog>
  );
}
