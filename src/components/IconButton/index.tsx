import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const VARIANTS = {
  plain: { className: '', iconColor: 'ink' },
  primary: { className: 'bg-action', iconColor: 'on-action' },
  raised: { className: 'bg-raised', iconColor: 'ink' },
  gold: { className: 'bg-gold', iconColor: 'on-gold' },
  onDock: { className: '', iconColor: 'on-dock' },
} satisfies Record<string, { className: string; iconColor: ColorName }>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps) {
  const { className, iconColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('h-11 w-11 items-center justify-center rounded-full', className)}
    >
      <Icon icon={icon} size={22} color={iconColor} />
    </Touchable>
  );
}
