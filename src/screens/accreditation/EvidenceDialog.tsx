import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import {
  evidenceFormSchema,
  type EvidenceFormValues,
} from '../../domain/accreditation/evidenceFiles';
import { toggleItem } from '../../domain/common/collections';
import type { LearningOutcome } from '../../domain/outcomes/records';
import { useLocale } from '../../hooks/useLocale';
import { translateKey } from '../../i18n/translateKey';

interface EvidenceDialogProps {
  defaultValues: EvidenceFormValues;
  outcomes: readonly LearningOutcome[];
  isSaving: boolean;
  onSave(values: EvidenceFormValues): void;
  onClose(): void;
}

export function EvidenceDialog({
  defaultValues,
  outcomes,
  isSaving,
  onSave,
  onClose,
}: EvidenceDialogProps) {
  const { t } = useLocale();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(evidenceFormSchema),
    defaultValues,
  });
  const { field, fieldState } = useController({ control, name: 'outcomeIds' });
  const errorKey = fieldState.error?.message;
  return (
    <Dialog
      title={t('accreditation.evidence.dialogTitle')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      actions={
        <Button
          className="grow"
          label={t('common.save')}
          isLoading={isSaving}
          onPress={handleSubmit(onSave)}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('accreditation.evidence.titleLabel')}
      />
      <Field
        label={t('accreditation.evidence.outcomesLabel')}
        error={errorKey && translateKey(t, errorKey)}
      >
        <View>
          {outcomes.map(({ id, code, text }) => (
            <ChoiceRow
              key={id}
              kind="checkbox"
              label={code}
              description={text}
              isChecked={field.value.includes(id)}
              onPress={() => field.onChange(toggleItem(field.value, id))}
            />
          ))}
        </View>
      </Field>
    </Dialog>
  );
}
