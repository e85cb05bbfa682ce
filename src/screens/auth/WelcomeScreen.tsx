import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import QrCode from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { OfflineStrip } from '../../components/OfflineStrip';
import { Page } from '../../components/Page';
import { PageScroll } from '../../components/PageScroll';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/params';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <Page>
      <PageScroll>
        <View
          className="grow items-center justify-center gap-2 pb-6"
          style={{ paddingTop: insets.top }}
        >
          <Illustration icon={Check} width={300} />
          <AppText
            variant="custom"
            headingLevel={1}
            className="mt-8 font-display text-[34px] leading-[42px]"
          >
            {t('common.appName')}
          </AppText>
          <AppText color="muted" className="max-w-[280px] text-center">
            {t('auth.tagline')}
          </AppText>
        </View>
        <View className="w-full max-w-[400px] gap-3 self-center pb-6">
          <OfflineStrip />
          <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <Button
            variant="gold"
            icon={QrCode}
            label={t('auth.joinAsStudent')}
            onPress={() => navigation.navigate('Join')}
          />
          <View className="flex-row items-center justify-center gap-1.5">
            <Icon icon={Lock} size={14} color="muted" />
            <AppText variant="caption" color="muted" className="shrink">
              {t('auth.encryptedNote')}
            </AppText>
          </View>
        </View>
      </PageScroll>
    </Page>
  );
}
