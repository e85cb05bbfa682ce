import clsx from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TONES } from '../../../components/Tag';

interface DoubtPanelProps {
  title: string;
  isResolved?: boolean;
  action?: ReactNode;
}

export function DoubtPanel({
  title,
  isResolved = false,
  action,
  children,
}: PropsWithChildren<DoubtPanelProps>) {
  const { className, textColor } = TONES[isResolved ? 'good' : 'caution'];
  return (
    <View role="group" aria-label={title} className={clsx('rounded-xl px-3 pb-3 pt-1', className)}>
      <View className="min-h-11 flex-row items-center gap-2">
        <Icon icon={isResolved ? CircleCheck : Flag} size={16} color={textColor} />
        <AppText variant="smallStrong" color={textColor} className="flex-1 py-1">
          {title}
        </AppText>
        {action}
      </View>
      <View className="gap-2">{children}</View>
    </View>
  );
}
