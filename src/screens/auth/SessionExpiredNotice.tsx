import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSessionState } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';

/** Keeps the way back to signing in visible after the prompt was dismissed. */
export function SessionExpiredNotice() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  if (!useSessionState().isExpired) return null;
  return (
    <Notice tone="caution" title={t('auth.expired.title')} message={t('auth.expired.message')}>
      <Button
        size="compact"
        label={t('auth.signIn')}
        onPress={() => navigation.navigate('SignInAgain')}
      />
    </Notice>
  );
}
