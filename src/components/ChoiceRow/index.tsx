import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { ControlLabel, type ControlLabelProps } from '../ControlLabel';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ChoiceIndicatorProps {
  kind: 'checkbox' | 'radio';
  isChecked: boolean;
}

/** The drawn box or ring alone, for a row that has its own content. */
export function ChoiceIndicator({ kind, isChecked }: ChoiceIndicatorProps) {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center border-[1.5px]',
        kind === 'radio' ? 'rounded-full' : 'rounded-md',
        isChecked ? 'border-action bg-action' : 'border-outline bg-surface',
      )}
    >
      {isChecked && <Icon icon={Check} size={16} color="on-action" />}
    </View>
  );
}

interface ChoiceRowProps extends ChoiceIndicatorProps, ControlLabelProps {
  onPress(): unknown;
  isDisabled?: boolean;
  className?: string;
}

export function ChoiceRow({
  kind,
  isChecked,
  onPress,
  isDisabled,
  className,
  ...labelProps
}: ChoiceRowProps) {
  return (
    <Touchable
      role={kind}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('min-h-12 flex-row items-center gap-3 py-2', className)}
    >
      <ChoiceIndicator kind={kind} isChecked={isChecked} />
      <ControlLabel {...labelProps} />
    </Touchable>
  );
}
