import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { Chip } from '../Chip';
import { OptionDialog, type SelectOption } from '../OptionDialog';

interface SelectChipProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  isHighlighted?: boolean;
}

/** A chip that shows the chosen option, or `label` while the value is null. */
export function SelectChip<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  isHighlighted,
}: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = value === null ? undefined : options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={selected?.label ?? label}
        accessibilityLabel={selected && `${label}: ${selected.label}`}
        isSelected={isHighlighted}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A SelectChip with an "All" option, whose value is null. */
export function FilterChip<Value extends string | number>(props: SelectChipProps<Value | null>) {
  const { t } = useLocale();
  const options = [{ value: null, label: t('common.all') }, ...props.options];
  return <SelectChip {...props} options={options} isHighlighted={props.value !== null} />;
}
