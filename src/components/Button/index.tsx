import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { type ColorName, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const VARIANTS = {
  primary: { className: 'bg-action', contentColor: 'on-action' },
  gold: { className: 'bg-gold', contentColor: 'on-gold' },
  outline: { className: 'border border-action', contentColor: 'ink' },
  outlineOnDock: { className: 'border border-on-dock-muted', contentColor: 'on-dock' },
  plain: { className: '', contentColor: 'ink' },
  danger: { className: 'border border-bad bg-bad-tint', contentColor: 'bad' },
} satisfies Record<string, { className: string; contentColor: ColorName }>;

const DISABLED_GOLD = { className: 'bg-on-dock-muted', contentColor: 'on-gold' } as const;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const palette = usePalette();
  // Dimmed gold turns muddy on the dock.
  const { className: variantClassName, contentColor } =
    variant === 'gold' && isDisabled ? DISABLED_GOLD : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl py-2',
        size === 'regular' ? 'min-h-[50px] px-5' : 'min-h-11 px-4',
        variantClassName,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[contentColor]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={contentColor} />}
      <AppText
        variant={size === 'regular' ? 'label' : 'smallStrong'}
        color={contentColor}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
