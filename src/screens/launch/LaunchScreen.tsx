import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { Page } from '../../components/Page';
import { useLocale } from '../../hooks/useLocale';

export function LaunchScreen() {
  const { t } = useLocale();
  return (
    <Page>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="flex-1 items-center justify-center"
      >
        <Illustration icon={Check} />
      </View>
    </Page>
  );
}
