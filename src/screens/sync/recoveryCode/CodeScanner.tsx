import { useState } from 'react';
import { View } from 'react-native';
import { CameraDenied } from '../../../components/CameraDenied';
import { FieldError } from '../../../components/Field';
import { parseRecoveryCode } from '../../../domain/sync/recoveryCode';
import { useBaseServices } from '../../../hooks/useBaseServices';
import { useLocale } from '../../../hooks/useLocale';
import type { CameraFailure } from '../../../platform/types/base';

export function CodeScanner({ onScan }: { onScan(code: string): void }) {
  const { t } = useLocale();
  const { QrScanner } = useBaseServices().platform;
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleScan(text: string) {
    const code = parseRecoveryCode(text);
    if (code) onScan(code);
    else setHasSeenOtherCode(true);
  }

  if (failure) {
    return (
      <CameraDenied
        failure={failure}
        purpose={t('sync.code.cameraPurpose')}
        onRetry={() => setFailure(null)}
      />
    );
  }
  return (
    <>
      <View className="h-64 overflow-hidden rounded-2xl bg-camera">
        <QrScanner onScan={handleScan} onFailure={setFailure} />
      </View>
      {hasSeenOtherCode && <FieldError message={t('sync.code.otherQrCode')} />}
    </>
  );
}
