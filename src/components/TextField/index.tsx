import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { usePalette } from '../../theme';
import { Field, type FieldProps, getFieldBoxClassName } from '../Field';
import { Icon } from '../Icon';

export type TextFieldHandle = TextInput;

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextFieldHandle>;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** `question` has Greek letters and maths signs. */
  font?: 'regular' | 'question';
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  icon,
  trailing,
  font = 'regular',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const focusRing = { boxShadow: `0 0 0 1.5px ${error ? palette.bad : palette.action}` };
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      className={className}
    >
      <View className={getFieldBoxClassName(Boolean(error))} style={isFocused && focusRing}>
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'w-0 flex-1 self-stretch py-3 text-[16px] text-ink web:leading-[22px] web:outline-none',
            font === 'question' ? 'font-question' : 'font-regular',
            inputProps.multiline && 'min-h-28',
          )}
        />
        {trailing}
      </View>
    </Field>
  );
}
