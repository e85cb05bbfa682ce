import Presentation from 'lucide-react-native/icons/presentation';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { JoinCodeText, JoinQrCode, useJoinAddress } from '../../components/JoinCode';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLocale } from '../../hooks/useLocale';
import { ProjectorDialog } from './ProjectorDialog';

const LAYOUTS = {
  narrow: { cardClass: 'items-center gap-3', textClass: 'items-center', qrSize: 200, codeSize: 44 },
  wide: {
    cardClass: 'flex-row items-center gap-6',
    textClass: 'flex-1',
    qrSize: 290,
    codeSize: 52,
  },
};

interface JoinCardProps {
  sessionId: string;
  joinCode: string;
  qrToken: string;
}

/** How students join, on the instructor's own screen. */
export function JoinCard({ sessionId, joinCode, qrToken }: JoinCardProps) {
  const { t } = useLocale();
  const joinAddress = useJoinAddress();
  const { cardClass, textClass, qrSize, codeSize } = LAYOUTS[useIsWideLayout() ? 'wide' : 'narrow'];
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Card variant="feature" className={cardClass}>
      <JoinQrCode qrToken={qrToken} size={qrSize} />
      <View className={textClass}>
        <AppText color="muted">{t('classroom.scanOrEnter')}</AppText>
        <AppText variant="bodyStrong" selectable className="mb-1">
          {joinAddress}
        </AppText>
        <JoinCodeText code={joinCode} fontSize={codeSize} />
        <Button
          size="compact"
          className="mt-2"
          icon={Presentation}
          label={t('classroom.projector.title')}
          onPress={() => setIsDialogOpen(true)}
        />
      </View>
      {isDialogOpen && (
        <ProjectorDialog sessionId={sessionId} onClose={() => setIsDialogOpen(false)} />
      )}
    </Card>
  );
}
