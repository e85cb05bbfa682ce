import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { isKeyUnavailable } from '../../hooks/queries/account';
import { useAppServices } from '../../hooks/useAppServices';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { CenteredPage } from './CenteredPage';

/** Shown when the workspace cannot be opened, or a screen throws while rendering. */
export function FailureScreen({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t } = useLocale();
  const { session, launcher } = useAppServices();
  const { requestConfirmation } = useFeedback();

  async function confirmStartOver() {
    const isConfirmed = await requestConfirmation({
      title: t('workspace.startOver.title'),
      message: t('workspace.startOver.message'),
      confirmLabel: t('common.delete'),
      requiredText: t('settings.deletion.confirmationWord'),
      isDestructive: true,
    });
    if (isConfirmed) await launcher.deleteLocalWorkspace();
  }

  return (
    <CenteredPage>
      <ErrorState error={error} onRetry={onRetry}>
        <Button
          variant="plain"
          label={t('auth.signOut')}
          onPress={() => session.signOut().then(onRetry)}
        />
        {isKeyUnavailable(error) && (
          <Button
            variant="plain"
            label={t('workspace.startOver.action')}
            onPress={confirmStartOver}
          />
        )}
      </ErrorState>
    </CenteredPage>
  );
}
