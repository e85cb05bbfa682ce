import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { FormTextField } from '../../../components/FormTextField';
import { rosterEntrySchema } from '../../../domain/course/roster';
import { hasClearNumber } from '../../../domain/grading/joinResults';
import { useAddToRoster } from '../../../hooks/queries/grading';
import { useLocale } from '../../../hooks/useLocale';
import type { SheetProps } from './editableSheet';
import { FieldCrop } from './SheetCrop';

export function AddToRosterDialog({ sheet, onClose }: SheetProps & { onClose(): void }) {
  const { t } = useLocale();
  const { result, pictures } = sheet;
  const addToRoster = useAddToRoster(result.courseId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(rosterEntrySchema),
    defaultValues: { number: hasClearNumber(result) ? result.studentNumber : '', name: '' },
  });
  const submitForm = handleSubmit(entry =>
    addToRoster.mutate(entry, {
      onSuccess() {
        onClose();
        sheet.applyEdit({ kind: 'number', studentNumber: entry.number });
      },
    }),
  );
  return (
    <Dialog
      title={t('grading.student.addToRoster')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      actions={
        <Button
          className="grow"
          label={t('common.add')}
          isLoading={addToRoster.isPending}
          onPress={submitForm}
        />
      }
    >
      <FieldCrop picture={pictures[0]} field="nameBox" />
      <FormTextField
        control={control}
        name="name"
        label={t('grading.student.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="number"
        label={t('grading.student.number')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
