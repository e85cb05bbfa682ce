import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Field, type FieldProps, getFieldBoxClassName } from '../Field';
import { Icon } from '../Icon';
import { OptionDialog, type SelectOption } from '../OptionDialog';
import { Touchable } from '../Touchable';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  const valueLabel = selected?.label ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        className={getFieldBoxClassName(Boolean(fieldProps.error))}
      >
        <AppText color={selected ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
          {valueLabel}
        </AppText>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      {isOpen && (
        <OptionDialog
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
