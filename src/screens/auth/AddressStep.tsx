import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { type SignInAddress, signInAddressSchema } from '../../domain/account/signIn';
import { useRequestSignInCode, useSignInChannels } from '../../hooks/queries/auth';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
import { StepHeading } from './StepHeading';

interface AddressStepProps {
  initialRecipient: SignInAddress;
  onCodeSent(recipient: SignInAddress): void;
}

export function AddressStep({ initialRecipient, onCodeSent }: AddressStepProps) {
  const { t } = useLocale();
  const channels = useSignInChannels().data ?? [];
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit, reset } = useForm<SignInAddress>({
    resolver: zodResolver(signInAddressSchema),
    defaultValues: initialRecipient,
  });
  const channel = useWatch({ control, name: 'channel' });
  const inputKind = channel === 'email' ? 'email' : 'tel';
  const submitForm = handleSubmit(recipient =>
    requestCode.mutate(recipient, { onSuccess: () => onCodeSent(recipient) }),
  );

  return (
    <>
      <StepHeading title={t('auth.addressTitle')} message={t('auth.addressMessage')} />
      {channels.length > 1 && (
        <SegmentedControl
          label={t('auth.channel')}
          options={channels.map(value => ({ value, label: t(`auth.channels.${value}`) }))}
          value={channel}
          onChange={selected => reset({ channel: selected, address: '' })}
        />
      )}
      <FormTextField
        control={control}
        name="address"
        label={t(`auth.addressLabels.${channel}`)}
        inputMode={inputKind}
        autoComplete={inputKind}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      {requestCode.error && <Notice tone="bad" message={describeError(requestCode.error, t)} />}
      <Button
        className="mt-2"
        label={t('auth.sendCode')}
        isLoading={requestCode.isPending}
        onPress={submitForm}
      />
    </>
  );
}
