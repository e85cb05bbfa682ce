import { AppText } from '../../components/AppText';
import { PromptDialog } from '../../components/PromptDialog';
import { useAppServices, useSessionState } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import { navigationRef } from '../../navigation/navigationRef';

export function SessionExpiredPrompt() {
  const { t } = useLocale();
  const { session } = useAppServices();
  const { isExpired, isExpiryAcknowledged } = useSessionState();
  if (!isExpired || isExpiryAcknowledged) return null;

  const dismissPrompt = () => session.store.setState({ isExpiryAcknowledged: true });
  function openSignIn() {
    dismissPrompt();
    navigationRef.navigate('SignInAgain');
  }

  return (
    <PromptDialog
      title={t('auth.expired.title')}
      cancelLabel={t('common.notNow')}
      confirmButton={{ label: t('auth.signIn'), onPress: openSignIn }}
      onCancel={dismissPrompt}
    >
      <AppText color="muted">{t('auth.expired.message')}</AppText>
    </PromptDialog>
  );
}
