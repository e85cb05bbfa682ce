import { useState } from 'react';
import { useStore } from 'zustand';
import { foldText } from '../../domain/common/text';
import { useBaseServices } from '../../hooks/useBaseServices';
import { useLocale } from '../../hooks/useLocale';
import type { ConfirmationRequest } from '../../store/confirmationStore';
import { AppText } from '../AppText';
import { PromptDialog } from '../PromptDialog';
import { TextField } from '../TextField';

interface ConfirmationFormProps {
  request: ConfirmationRequest;
  onAnswer(isConfirmed: boolean): void;
}

function ConfirmationForm({ request, onAnswer }: ConfirmationFormProps) {
  const { t } = useLocale();
  const [typedText, setTypedText] = useState('');
  const { requiredText } = request;
  const canConfirm = !requiredText || foldText(typedText.trim()) === foldText(requiredText);
  return (
    <PromptDialog
      title={request.title}
      cancelLabel={request.cancelLabel ?? t('common.cancel')}
      confirmButton={{
        variant: request.isDestructive ? 'danger' : 'primary',
        label: request.confirmLabel,
        isDisabled: !canConfirm,
        onPress: () => onAnswer(true),
      }}
      onCancel={() => onAnswer(false)}
    >
      <AppText color="muted">{request.message}</AppText>
      {requiredText ? (
        <TextField
          label={t('common.typeToConfirm', { text: requiredText })}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : null}
    </PromptDialog>
  );
}

/** Shows the question that `requestConfirmation` asked. */
export function ConfirmationDialog() {
  const { confirmationStore } = useBaseServices();
  const pending = useStore(confirmationStore, state => state.pending);
  if (!pending) return null;
  return (
    <ConfirmationForm
      key={pending.title}
      request={pending}
      onAnswer={isConfirmed => {
        confirmationStore.setState({ pending: null });
        pending.resolve(isConfirmed);
      }}
    />
  );
}
