import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type PropsWithChildren, useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import {
  formatRecoveryCode,
  parseRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from '../../../domain/sync/recoveryCode';
import { useLocale } from '../../../hooks/useLocale';
import { describeError } from '../../../i18n/describeError';
import { CodeScanner } from './CodeScanner';

interface EnterCodeDialogProps {
  message: string;
  submitLabel: string;
  submission: { isPending: boolean; error: unknown; reset(): void };
  onSubmit(code: string): void;
  onClose(): void;
}

export function EnterCodeDialog({
  message,
  submitLabel,
  submission,
  onSubmit,
  onClose,
  children,
}: PropsWithChildren<EnterCodeDialogProps>) {
  const { t } = useLocale();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const [isScanning, setIsScanning] = useState(false);
  const submissionError = submission.error ? describeError(submission.error, t) : undefined;

  function changeText(newText: string) {
    setText(newText);
    setIsMalformed(false);
    if (submission.error) submission.reset();
  }

  function submitText() {
    const code = parseRecoveryCode(text);
    setIsMalformed(code === null);
    if (code) onSubmit(code);
  }

  function submitScannedCode(code: string) {
    setIsScanning(false);
    changeText(formatRecoveryCode(code));
    onSubmit(code);
  }

  return (
    <Dialog
      title={t('sync.code.enterTitle')}
      hasUnsavedChanges={text !== ''}
      onClose={onClose}
      actions={
        <Button
          className="grow"
          label={submitLabel}
          isLoading={submission.isPending}
          onPress={submitText}
        />
      }
    >
      <AppText color="muted">{message}</AppText>
      {isScanning && <CodeScanner onScan={submitScannedCode} />}
      <TextField
        multiline
        label={t('sync.code.title')}
        value={text}
        error={
          isMalformed ? t('sync.code.malformed', { length: RECOVERY_CODE_LENGTH }) : submissionError
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        onChangeText={changeText}
      />
      {!isScanning && (
        <Button
          variant="gold"
          icon={ScanQrCode}
          label={t('sync.code.scan')}
          onPress={() => setIsScanning(true)}
        />
      )}
      {children}
    </Dialog>
  );
}
