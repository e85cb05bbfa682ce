import clsx from 'clsx';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { JoinCodeText, JoinQrCode, useJoinAddress } from '../../components/JoinCode';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLocale } from '../../hooks/useLocale';
import { ProjectorText } from './ProjectorPage';

interface JoinPanelProps {
  title: string;
  joinCode: string;
  qrToken: string;
  /** As in "41 of 60 submitted". */
  countText: string;
}

/** The QR code, the typed code and the count, sized to the screen. `children` follow the code. */
export function JoinPanel({
  title,
  joinCode,
  qrToken,
  countText,
  children,
}: PropsWithChildren<JoinPanelProps>) {
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const joinAddress = useJoinAddress();
  const qrSize = isWide ? Math.min(0.44 * width, 0.84 * height, 860) : width - 32;
  return (
    <View className={clsx('items-center justify-center', isWide ? 'flex-row gap-12' : 'gap-6')}>
      <JoinQrCode qrToken={qrToken} size={qrSize} />
      <View className="max-w-full shrink gap-5">
        <ProjectorText variant="title" headingLevel={1} numberOfLines={3}>
          {title}
        </ProjectorText>
        <View>
          <ProjectorText color="muted">{t('classroom.scanOrEnter')}</ProjectorText>
          <ProjectorText variant="strong">{joinAddress}</ProjectorText>
        </View>
        <JoinCodeText code={joinCode} fontSize={qrSize / 5.4} />
        {children}
        <View role="status" className="flex-row items-center gap-4">
          <View className="h-16 w-16 items-center justify-center rounded-full bg-action">
            <Icon icon={Users} size={32} color="on-action" />
          </View>
          <ProjectorText variant="strong" className="shrink">
            {countText}
          </ProjectorText>
        </View>
      </View>
    </View>
  );
}
