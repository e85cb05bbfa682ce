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

/** The toast and the confirmation dialog are drawn above every overlay, this one included. */
function useSuspendedFeedback(): void {
  const { confirmationStore, toastStore } = useBaseServices();
  useLayoutEffect(() => {
    const { pending } = confirmationStore.getState();
    confirmationStore.setState({ pending: null });
    toastStore.setState({ toast: null });
    return () => confirmationStore.setState(current => ({ pending: current.pending ?? pending }));
  }, [confirmationStore, toastStore]);
}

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
  useSuspendedFeedback();
  return (
    <View className="absolute inset-0">
      <LaunchScreen />
      {isLocked && <UnlockModal />}
    </View>
  );
}
