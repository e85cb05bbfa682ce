import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '../../theme';
import { AppText } from '../AppText';
import { Icon, IconBadge } from '../Icon';
import { Touchable } from '../Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Must hold no control when the row itself can be pressed. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?(): unknown;
  /** `card` stands alone on the page; `flat` goes inside a RowGroup or a dialog. */
  variant?: 'card' | 'flat';
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  onPress,
  variant = 'card',
}: ListRowProps) {
  const containerProps = {
    className: clsx(
      'min-h-14 flex-row items-center gap-3 px-4 py-3',
      variant === 'card' && 'rounded-xl bg-surface',
    ),
    style: variant === 'card' ? shadows.card : undefined,
  };
  const content = (
    <>
      {icon && <IconBadge icon={icon} />}
      {leading}
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View {...containerProps}>{content}</View>;
  return (
    <Touchable {...containerProps} onPress={() => onPress()}>
      {content}
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}
