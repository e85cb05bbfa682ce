import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value> {
  /** For screen readers. Wrap the control in a Field to show a label. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
  /** `tabs` switch the content below; a `choice` is a form value. */
  purpose?: 'tabs' | 'choice';
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  purpose = 'choice',
  isDisabled,
}: SegmentedControlProps<Value>) {
  const isTabList = purpose === 'tabs';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-xl border border-divider bg-surface p-0.5"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={isTabList ? 'tab' : 'radio'}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 shrink grow items-center justify-center rounded-[10px] px-1.5',
              isSelected ? 'bg-action' : 'bg-surface',
            )}
          >
            <AppText
              variant="smallStrong"
              color={isSelected ? 'on-action' : 'ink'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
