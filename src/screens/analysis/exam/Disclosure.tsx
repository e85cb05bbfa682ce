import clsx from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';

export interface DisclosureProps {
  isExpanded: boolean;
  onToggle(): void;
  className?: string;
}

/** A button that shows or hides the content after it. `children` are its label. */
export function Disclosure({
  isExpanded,
  onToggle,
  className,
  children,
}: PropsWithChildren<DisclosureProps>) {
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onToggle}
      className={clsx('min-h-11 flex-row items-center gap-2', className)}
    >
      <View className="flex-1 gap-1">{children}</View>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted" />
    </Touchable>
  );
}
