import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FormTextField } from '../../components/FormTextField';
import type { Student } from '../../domain/course/records';
import { type RosterEntry, rosterEntrySchema } from '../../domain/course/roster';
import { useRemoveStudent, useSaveStudent } from '../../hooks/queries/roster';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
import { FieldError } from '../../components/Field';

interface StudentDialogProps {
  courseId: string;
  /** Omitted for a new student. */
  student?: Student;
  onClose(): void;
}

export function StudentDialog({ courseId, student, onClose }: StudentDialogProps) {
  const { t } = useLocale();
  const { requestConfirmation, showSuccess } = useFeedback();
  const saveStudent = useSaveStudent(courseId, student);
  const removeStudent = useRemoveStudent();
  const { control, handleSubmit, formState, reset, setFocus } = useForm({
    resolver: zodResolver(rosterEntrySchema),
    defaultValues: { number: student?.number ?? '', name: student?.name ?? '' },
  });

  function startNextStudent({ name }: RosterEntry) {
    showSuccess(t('roster.form.added', { name }));
    setFocus('number');
    reset();
  }
  const saveAndClose = handleSubmit(entry => saveStudent.mutate(entry, { onSuccess: onClose }));
  const saveAndContinue = handleSubmit(entry =>
    saveStudent.mutate(entry, { onSuccess: () => startNextStudent(entry) }),
  );

  async function confirmRemoval(leavingStudent: Student) {
    const isConfirmed = await requestConfirmation({
      title: t('roster.remove.title', { name: leavingStudent.name }),
      message: t('roster.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeStudent.mutate(leavingStudent, { onSuccess: onClose });
  }

  return (
    <Dialog
      title={t(student ? 'roster.form.editTitle' : 'roster.addStudent')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      actions={
        <>
          {student ? (
            <Button
              variant="danger"
              label={t('common.remove')}
              onPress={() => confirmRemoval(student)}
            />
          ) : (
            <Button
              variant="outline"
              className="grow"
              label={t('roster.form.saveAndContinue')}
              onPress={saveAndContinue}
            />
          )}
          <Button className="grow" label={t('common.save')} onPress={saveAndClose} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="number"
        label={t('roster.form.number')}
        hint={student && t('roster.form.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => setFocus('name')}
      />
      {saveStudent.error && <FieldError message={describeError(saveStudent.error, t)} />}
      <FormTextField
        control={control}
        name="name"
        label={t('roster.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={saveAndClose}
      />
    </Dialog>
  );
}
