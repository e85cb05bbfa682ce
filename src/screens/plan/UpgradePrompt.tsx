import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { PromptDialog } from '../../components/PromptDialog';
import { FREE_LIMITS } from '../../domain/plan/plan';
import { useBaseServices } from '../../hooks/useBaseServices';
import { useLocale } from '../../hooks/useLocale';
import { navigationRef } from '../../navigation/navigationRef';

export function UpgradePrompt() {
  const { t } = useLocale();
  const { upgradePromptStore } = useBaseServices();
  const exceededLimit = useStore(upgradePromptStore, state => state.exceededLimit);
  if (!exceededLimit) return null;

  const { resource, usedCount, requestedCount } = exceededLimit;
  const dismissPrompt = () => upgradePromptStore.setState({ exceededLimit: null });
  function openPlan() {
    dismissPrompt();
    navigationRef.navigate('Plan');
  }

  return (
    <PromptDialog
      title={t('plan.prompt.title')}
      cancelLabel={t('common.notNow')}
      confirmButton={{ variant: 'gold', label: t('plan.prompt.seePro'), onPress: openPlan }}
      onCancel={dismissPrompt}
    >
      <AppText variant="bodyStrong">
        {t(`plan.prompt.limits.${resource}`, { limit: FREE_LIMITS[resource] })}
      </AppText>
      <AppText color="muted">{t('plan.prompt.message', { usedCount, requestedCount })}</AppText>
    </PromptDialog>
  );
}
