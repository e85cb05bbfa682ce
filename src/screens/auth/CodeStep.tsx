import { useRef } from 'react';
import { Button } from '../../components/Button';
import { CodeInput, type CodeInputHandle } from '../../components/CodeInput';
import type { SignInAddress } from '../../domain/account/signIn';
import { useRedeemSignInCode, useRequestSignInCode } from '../../hooks/queries/auth';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  recipient: SignInAddress;
  onChangeAddress(): void;
  onSignedIn?(): void;
}

export function CodeStep({ recipient, onChangeAddress, onSignedIn }: CodeStepProps) {
  const { t } = useLocale();
  const { showSuccess } = useFeedback();
  const codeInputRef = useRef<CodeInputHandle>(null);
  const redeemCode = useRedeemSignInCode(recipient);
  const requestCode = useRequestSignInCode();
  const error = redeemCode.error ?? requestCode.error;

  function submitCode(code: string) {
    redeemCode.mutate(code, {
      onSuccess: onSignedIn,
      onError: () => codeInputRef.current?.clear(),
    });
  }

  function resendCode() {
    redeemCode.reset();
    requestCode.mutate(recipient, { onSuccess: () => showSuccess(t('auth.codeResent')) });
  }

  return (
    <>
      <StepHeading
        title={t('auth.codeTitle')}
        message={t('auth.codeMessage', { address: recipient.address })}
      />
      <CodeInput
        ref={codeInputRef}
        label={t('auth.codeLabel')}
        characters="numeric"
        onComplete={submitCode}
        error={error ? describeError(error, t) : undefined}
      />
      <Button
        variant="outline"
        className="mt-4"
        label={t(redeemCode.isPending ? 'auth.signingIn' : 'auth.resendCode')}
        isLoading={redeemCode.isPending || requestCode.isPending}
        onPress={resendCode}
      />
      <Button variant="plain" label={t('auth.changeAddress')} onPress={onChangeAddress} />
    </>
  );
}
