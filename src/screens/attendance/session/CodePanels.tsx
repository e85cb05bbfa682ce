import Presentation from 'lucide-react-native/icons/presentation';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CountdownRing } from '../../../components/CountdownRing';
import { Icon } from '../../../components/Icon';
import { JoinCodeText, JoinQrCode, useJoinAddress } from '../../../components/JoinCode';
import { RefusedCallError } from '../../../contract/errors';
import type { useSessionMonitor } from '../../../hooks/queries/attendance';
import { useLocale } from '../../../hooks/useLocale';
import { useRotatingCode } from '../../../hooks/useRotatingCode';
import { ProjectorDialog } from '../../classroom/ProjectorDialog';

/** The widest code and the ring, in multiples of the code's font size. */
const CODE_ROW_EM_WIDTH = 8;
const MIN_FONT_SIZE = 30;

type MonitorQuery = ReturnType<typeof useSessionMonitor>;

function UnavailableCode({ query }: { query: MonitorQuery }) {
  const { t } = useLocale();
  const { error } = query;
  return (
    <>
      <Icon icon={WifiOff} size={48} color="bad" />
      <AppText role="alert" variant="title" className="text-center">
        {error instanceof RefusedCallError ? error.message : t('common.errors.connectionNeeded')}
      </AppText>
      <AppText color="muted" className="max-w-[400px] text-center">
        {t('attendance.open.unavailable')}
      </AppText>
      <Button
        variant="outline"
        size="compact"
        label={t('common.tryAgain')}
        onPress={query.refetch}
      />
    </>
  );
}

export function RotatingQrCode({ query, size }: { query: MonitorQuery; size: number }) {
  const code = useRotatingCode(query);
  if (code) return <JoinQrCode qrToken={code.qrToken} size={size} />;
  const isLoading = !query.data && !query.error;
  return (
    <Card
      aria-busy={isLoading}
      className="items-center justify-center gap-3"
      style={{ width: size, minHeight: size }}
    >
      {isLoading ? (
        <Icon icon={QrCode} size={size / 3} color="divider" />
      ) : (
        <UnavailableCode query={query} />
      )}
    </Card>
  );
}

export function TypedCodeCard({ sessionId, query }: { sessionId: string; query: MonitorQuery }) {
  const { t } = useLocale();
  const code = useRotatingCode(query);
  const joinAddress = useJoinAddress();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [fontSize, setFontSize] = useState(MIN_FONT_SIZE);
  if (!code || !query.data) return null;
  return (
    <Card variant="feature" className="gap-2">
      <View
        className="flex-row items-center justify-between gap-2"
        onLayout={({ nativeEvent }) =>
          setFontSize(Math.max(MIN_FONT_SIZE, nativeEvent.layout.width / CODE_ROW_EM_WIDTH))
        }
      >
        <JoinCodeText code={code.joinCode} fontSize={fontSize} />
        <CountdownRing clockOffsetMs={query.data.clockOffsetMs} size={1.25 * fontSize} />
      </View>
      <View>
        <AppText variant="small" color="muted">
          {t('classroom.scanOrEnter')}
        </AppText>
        <AppText variant="bodyStrong" selectable>
          {joinAddress}
        </AppText>
      </View>
      <Button
        size="compact"
        icon={Presentation}
        label={t('classroom.projector.title')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ProjectorDialog sessionId={sessionId} onClose={() => setIsDialogOpen(false)} />
      )}
    </Card>
  );
}
