import { utf8ToBytes } from '@noble/hashes/utils.js';
import Download from 'lucide-react-native/icons/download';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { QrCode } from '../../../components/QrCode';
import { formatRecoveryCode } from '../../../domain/sync/recoveryCode';
import { useSessionState } from '../../../hooks/useAppServices';
import { useExportFile } from '../../../hooks/useExportFile';
import { useLocale } from '../../../hooks/useLocale';

export function RecoveryCodeText({ code }: { code: string }) {
  return (
    <AppText
      selectable
      variant="custom"
      className="self-stretch rounded-xl bg-highlight p-3 text-center font-code text-[20px] leading-[30px]"
    >
      {formatRecoveryCode(code)}
    </AppText>
  );
}

/** The code as a QR code and as text, with a way to keep it. */
export function RecoveryCodeView({ code }: { code: string }) {
  const { t } = useLocale();
  const exportFile = useExportFile();
  const address = useSessionState().account?.address;
  const saveAsFile = () =>
    exportFile({
      title: t('sync.code.fileTitle'),
      extension: 'txt',
      buildBytes: () =>
        utf8ToBytes(`${formatRecoveryCode(code)}\n\n${t('sync.code.fileText', { address })}\n`),
    });
  return (
    <View className="items-center gap-3">
      <QrCode value={code} size={168} label={t('sync.code.qrLabel')} />
      <RecoveryCodeText code={code} />
      <Button
        variant="outline"
        size="compact"
        className="self-stretch"
        icon={Download}
        label={t('sync.code.saveAsFile')}
        onPress={saveAsFile}
      />
    </View>
  );
}
