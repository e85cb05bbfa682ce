import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { activityFormSchema, toActivityFormValues } from '../../../domain/live/activityForm';
import type { ActivityDefinition, LiveActivity } from '../../../domain/live/records';
import { useOverwriteConfirmation } from '../../../hooks/useOverwriteConfirmation';

function hasSameContent(first: ActivityDefinition, second: ActivityDefinition): boolean {
  return (
    JSON.stringify(toActivityFormValues(first)) === JSON.stringify(toActivityFormValues(second))
  );
}

/**
 * The form follows `current` unless that would discard unsaved changes, as a sync could.
 * `submitted` is what the form last sent to be saved.
 */
export function useActivityForm(
  current: ActivityDefinition | LiveActivity,
  submitted: ActivityDefinition | undefined,
) {
  const [base, setBase] = useState(current);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(activityFormSchema),
    values: toActivityFormValues(base),
  });
  const { isDirty } = formState;
  const confirmOverwrite = useOverwriteConfirmation('updatedAt' in current ? [current] : []);

  const isOutdated = !hasSameContent(base, current);
  const isOwnSave = submitted !== undefined && hasSameContent(submitted, current);
  if (isOutdated && (!isDirty || isOwnSave)) setBase(current);

  return {
    control,
    isDirty,
    createSubmitHandler: (saveDefinition: (definition: ActivityDefinition) => void) =>
      handleSubmit(async definition => {
        if (!isOutdated || (await confirmOverwrite())) saveDefinition(definition);
      }),
  };
}
