import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FormTextField } from '../../components/FormTextField';
import {
  createOutcomeFormSchema,
  type OutcomeFormValues,
  suggestOutcomeCode,
} from '../../domain/outcomes/outcomeForm';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';

type Outcome = OutcomeFormValues & { id: string };

interface OutcomeFormDialogProps {
  kind: 'learning' | 'program';
  /** Omitted for a new outcome. */
  outcome?: Outcome;
  /** Every outcome of the list, since codes are unique within it. */
  outcomes: readonly Outcome[];
  hasOtherChanges?: boolean;
  onSave(values: OutcomeFormValues): void;
  onDelete(): void;
  onClose(): void;
}

/** The code and text of an outcome of either kind. `children` are further fields. */
export function OutcomeFormDialog({
  kind,
  outcome,
  outcomes,
  hasOtherChanges = false,
  onSave,
  onDelete,
  onClose,
  children,
}: PropsWithChildren<OutcomeFormDialogProps>) {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const usedCodes = outcomes.filter(({ id }) => id !== outcome?.id).map(({ code }) => code);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createOutcomeFormSchema(usedCodes)),
    defaultValues: {
      code: outcome?.code ?? suggestOutcomeCode(t(`outcomes.${kind}.codePrefix`), usedCodes),
      text: outcome?.text ?? '',
    },
  });

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('outcomes.deleteTitle', { code: outcome?.code }),
      message: t(`outcomes.${kind}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <Dialog
      title={t(`outcomes.${kind}.title`)}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty || hasOtherChanges}
      actions={
        <>
          {outcome && (
            <Button variant="danger" label={t('common.delete')} onPress={confirmDelete} />
          )}
          <Button className="grow" label={t('common.save')} onPress={handleSubmit(onSave)} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="code"
        label={t('outcomes.form.code')}
        autoCapitalize="characters"
      />
      <FormTextField
        control={control}
        name="text"
        label={t(`outcomes.${kind}.textLabel`)}
        multiline
      />
      {children}
    </Dialog>
  );
}
