import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale';
import { translateKey } from '../../i18n/translateKey';
import { TextField, type TextFieldProps } from '../TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. Its validation message is a translation key. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const messageKey = fieldState.error?.message;
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={messageKey && translateKey(t, messageKey)}
    />
  );
}
