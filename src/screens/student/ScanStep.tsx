import { useRef, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CameraDenied } from '../../components/CameraDenied';
import { Notice } from '../../components/Notice';
import { parseScannedLink } from '../../domain/classroom/links';
import { useBaseServices } from '../../hooks/useBaseServices';
import { useLocale } from '../../hooks/useLocale';
import type { CameraFailure } from '../../platform/types/base';
import { StudentPage, useStudentNavigation } from './StudentPage';

export function ScanStep({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const { QrScanner } = useBaseServices().platform;
  const { openCode } = useStudentNavigation();
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  const hasScanned = useRef(false);

  function handleScan(text: string) {
    const code = parseScannedLink(text);
    if (code === null) setHasSeenOtherCode(true);
    else if (!hasScanned.current) {
      hasScanned.current = true;
      openCode(code);
    }
  }

  const typeButton = (
    <Button variant="outline" label={t('student.scan.typeInstead')} onPress={onClose} />
  );
  return (
    <StudentPage title={t('student.scan.title')} onBack={onClose}>
      {failure ? (
        <CameraDenied
          failure={failure}
          purpose={t('student.scan.purpose')}
          onRetry={() => setFailure(null)}
        >
          {typeButton}
        </CameraDenied>
      ) : (
        <View className="w-full max-w-[400px] gap-4 self-center">
          <View className="aspect-square overflow-hidden rounded-2xl bg-camera">
            <QrScanner onScan={handleScan} onFailure={setFailure} />
            <View className="pointer-events-none absolute inset-10 rounded-2xl border-4 border-gold" />
          </View>
          <AppText color="muted" className="text-center">
            {t('student.scan.hint')}
          </AppText>
          {hasSeenOtherCode && <Notice tone="bad" message={t('student.scan.otherCode')} />}
          {typeButton}
        </View>
      )}
    </StudentPage>
  );
}
