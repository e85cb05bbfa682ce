import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Stepper } from '../../components/Stepper';
import { useLocale } from '../../hooks/useLocale';

interface StepperDialogProps {
  title: string;
  label: string;
  hint?: string;
  initialValue: number;
  range: { min: number; max: number; step?: number };
  isSaving: boolean;
  onSave(value: number): void;
  onClose(): void;
}

export function StepperDialog({
  title,
  label,
  hint,
  initialValue,
  range,
  isSaving,
  onSave,
  onClose,
}: StepperDialogProps) {
  const { t } = useLocale();
  const [value, setValue] = useState(initialValue);
  return (
    <Dialog
      title={title}
      onClose={onClose}
      hasUnsavedChanges={value !== initialValue}
      actions={
        <Button
          className="grow"
          label={t('common.save')}
          isLoading={isSaving}
          onPress={() => onSave(value)}
        />
      }
    >
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="bodyStrong" className="shrink">
          {label}
        </AppText>
        <Stepper {...range} label={label} value={value} onChange={setValue} />
      </View>
      {hint ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Dialog>
  );
}
