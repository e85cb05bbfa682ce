import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { paperFormSchema } from '../../../domain/exam/examForm';
import type { PaperSettings } from '../../../domain/exam/records';
import { useSavePaperSettings } from '../../../hooks/queries/exams';
import { useLocale } from '../../../hooks/useLocale';
import { getStandardInstructions } from '../../../i18n/describeExam';

interface PaperLayoutDialogProps {
  examId: string;
  bookletCount: number;
  settings: PaperSettings;
  onClose(): void;
}

export function PaperLayoutDialog({
  examId,
  bookletCount,
  settings,
  onClose,
}: PaperLayoutDialogProps) {
  const { t } = useLocale();
  const saveSettings = useSavePaperSettings();
  const standardInstructions = getStandardInstructions(t, bookletCount);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(paperFormSchema),
    defaultValues: {
      durationMinutes: String(settings.durationMinutes ?? ''),
      instructions: settings.instructions ?? standardInstructions,
      columnCount: settings.columnCount,
    },
  });
  const columnCount = useController({ control, name: 'columnCount' }).field;

  const submitForm = handleSubmit(values => {
    const instructions = values.instructions === standardInstructions ? null : values.instructions;
    saveSettings.mutate({ examId, settings: { ...values, instructions } }, { onSuccess: onClose });
  });

  return (
    <Dialog
      title={t('exams.layout.title')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      actions={<Button className="grow" label={t('common.save')} onPress={submitForm} />}
    >
      <Field label={t('exams.layout.columns')}>
        <SegmentedControl
          label={t('exams.layout.columns')}
          options={[1, 2].map(count => ({
            value: count,
            label: t('exams.layout.columnCount', { count }),
          }))}
          value={columnCount.value}
          onChange={columnCount.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="durationMinutes"
        label={t('exams.layout.duration')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('exams.layout.instructions')}
        font="question"
        multiline
        numberOfLines={7}
      />
      <AppText variant="small" color="muted">
        {t('exams.layout.settingsHint')}
      </AppText>
    </Dialog>
  );
}
