import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  onPress(): unknown;
  isSelected?: boolean;
  /** `checkbox` and `radio` announce `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  trailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const contentColor = isSelected ? 'on-action' : 'ink';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full shrink justify-center rounded-full"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-action bg-action' : 'border-divider bg-surface',
        )}
      >
        <AppText variant="smallStrong" color={contentColor} numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={contentColor} />}
      </View>
    </Touchable>
  );
}
