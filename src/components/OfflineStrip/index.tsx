import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function OfflineStrip() {
  const { t } = useLocale();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      className="my-1 flex-row items-center gap-2 self-center rounded-full bg-dock px-3 py-1.5"
    >
      <Icon icon={WifiOff} size={14} color="gold" />
      <AppText variant="captionStrong" color="on-dock" className="shrink">
        {t('common.offline')}
      </AppText>
    </View>
  );
}
