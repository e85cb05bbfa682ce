import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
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
    <Dialog
      title={t('auth.expired.title')}
      onClose={dismissPrompt}
      actions={
        <>
          <Button
            variant="outline"
            className="grow"
            label={t('common.notNow')}
            onPress={dismissPrompt}
          />
          <Button className="grow" label={t('auth.signIn')} onPress={openSignIn} />
        </>
      }
    >
      <AppText color="muted">{t('auth.expired.message')}</AppText>
    </Dialog>
  );
}
