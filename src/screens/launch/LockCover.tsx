import Lock from 'lucide-react-native/icons/lock';
import { useLayoutEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ModalLayer } from '../../components/ModalLayer';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useBaseServices } from '../../hooks/useBaseServices';
import { useLocale } from '../../hooks/useLocale';
import { CenteredPage } from './CenteredPage';
import { LaunchScreen } from './LaunchScreen';

function UnlockModal() {
  const { t } = useLocale();
  const { appLock } = useAccountServices();
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <ModalLayer label={t('settings.lock.title')} onClose={BackHandler.exitApp}>
      <CenteredPage>
        <EmptyState
          icon={Lock}
          title={t('settings.lock.title')}
          message={t('settings.lock.message')}
        >
          <Button label={t('settings.lock.unlock')} onPress={appLock.unlock} />
        </EmptyState>
      </CenteredPage>
    </ModalLayer>
  );
}

/**
 * Hides the app. The plain view appears in time for the app switcher's snapshot; the modal also
 * keeps screen readers and the keyboard away from what is underneath.
 */
export function LockCover({ isLocked }: { isLocked: boolean }) {
  const { toastStore } = useBaseServices();
  // The toast is drawn above every overlay, this one included.
  useLayoutEffect(() => toastStore.setState({ toast: null }), [toastStore]);
  return (
    <View className="absolute inset-0">
      <LaunchScreen />
      {isLocked && <UnlockModal />}
    </View>
  );
}
