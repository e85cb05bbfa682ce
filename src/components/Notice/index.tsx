import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TONES } from '../Tag';

const DEFAULT_ICONS = {
  neutral: Info,
  surface: Info,
  good: CircleCheck,
  bad: CircleAlert,
  caution: TriangleAlert,
};

interface NoticeProps {
  /** `surface` suits the page, and `neutral` the inside of a card or dialog. */
  tone: keyof typeof DEFAULT_ICONS;
  title?: string;
  message?: string;
  icon?: LucideIcon;
}

/** A tinted message. `children` are its actions. */
export function Notice({ tone, title, message, icon, children }: PropsWithChildren<NoticeProps>) {
  const { className, textColor } = TONES[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      className={clsx('gap-3 rounded-xl p-3', className)}
    >
      <View className="flex-row gap-2.5">
        <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={textColor} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <AppText variant="smallStrong" color={textColor}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="small" color={textColor}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}
