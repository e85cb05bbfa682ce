import clsx from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface TitleBarProps {
  title: string;
  onBack?(): unknown;
  /** At most two IconButtons. */
  actions?: ReactNode;
}

export function TitleBar({ title, onBack, actions }: TitleBarProps) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-title-bar" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 justify-center">
        <View className="absolute left-1.5 z-10">
          {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
        </View>
        <AppText
          variant="heading"
          headingLevel={1}
          numberOfLines={2}
          className={clsx('py-1 text-center', actions ? 'mx-[92px]' : 'mx-14')}
        >
          {title}
        </AppText>
        <View className="absolute right-1.5 flex-row">{actions}</View>
      </View>
    </View>
  );
}
