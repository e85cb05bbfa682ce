import { View } from 'react-native';
import { formatJoinCode } from '../../domain/classroom/joinCode';
import { buildPublicUrl, formatPublicUrl } from '../../domain/classroom/links';
import { useBaseServices } from '../../hooks/useBaseServices';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { QrCode } from '../QrCode';

/** The address at which students type a code. */
export function useJoinAddress(): string {
  return formatPublicUrl(useBaseServices().platform.serverUrl, { page: 'join' });
}

export function JoinQrCode({ qrToken, size }: { qrToken: string; size: number }) {
  const { t } = useLocale();
  const { serverUrl } = useBaseServices().platform;
  const url = buildPublicUrl(serverUrl, { page: 'join', code: qrToken });
  return <QrCode value={url} size={size} label={t('classroom.qrLabel')} />;
}

export function JoinCodeText({ code, fontSize }: { code: string; fontSize: number }) {
  const { t } = useLocale();
  // The label separates the characters, so that a screen reader spells the code.
  const label = `${t('classroom.joinCode')}: ${[...code].join(' ')}`;
  return (
    <View accessible role="group" aria-label={label}>
      <AppText
        variant="custom"
        allowFontScaling={false}
        className="font-display"
        style={{ fontSize, lineHeight: 1.2 * fontSize }}
      >
        {formatJoinCode(code)}
      </AppText>
    </View>
  );
}
