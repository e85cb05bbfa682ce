import clsx from 'clsx';
import { View } from 'react-native';
import { ControlLabel, type ControlLabelProps } from '../ControlLabel';
import { Touchable } from '../Touchable';

interface SwitchRowProps extends ControlLabelProps {
  value: boolean;
  onChange(value: boolean): unknown;
  isDisabled?: boolean;
  className?: string;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  className,
  ...labelProps
}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={clsx('min-h-11 flex-row items-center gap-4', className)}
    >
      <ControlLabel {...labelProps} />
      <View
        className={clsx(
          'h-[30px] w-[52px] justify-center rounded-full border px-[3px]',
          value ? 'items-end border-gold bg-gold' : 'items-start border-outline bg-raised',
        )}
      >
        <View
          className={clsx('h-[22px] w-[22px] rounded-full', value ? 'bg-on-gold' : 'bg-outline')}
        />
      </View>
    </Touchable>
  );
}
