import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryView } from '../../components/QueryView';
import { FREE_LIMITS, type LimitedResource } from '../../domain/plan/plan';
import { useCurrentPlan, usePlanUsage } from '../../hooks/queries/plan';
import { useLocale } from '../../hooks/useLocale';
import { formatNumber } from '../../i18n/formatNumbers';

function UsageRow({ resource, usedCount }: { resource: LimitedResource; usedCount: number }) {
  const { t, language } = useLocale();
  const { isPro } = useCurrentPlan();
  const label = t(`plan.usage.${resource}`);
  const limit = FREE_LIMITS[resource];
  const used = formatNumber(usedCount, language);
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-3">
        <AppText className="flex-1">{label}</AppText>
        <AppText variant="label">{isPro ? used : t('plan.usage.ofLimit', { used, limit })}</AppText>
      </View>
      {!isPro && (
        <ProgressBar
          label={label}
          ratio={usedCount / limit}
          color={usedCount >= limit ? 'bad' : 'action'}
        />
      )}
    </View>
  );
}

export function UsageCard() {
  const { t } = useLocale();
  return (
    <QueryView query={usePlanUsage()} isInline>
      {usages => (
        <Card className="gap-4">
          {usages.map(usage => (
            <UsageRow key={usage.resource} {...usage} />
          ))}
          <AppText variant="small" color="muted">
            {t('plan.usage.note')}
          </AppText>
        </Card>
      )}
    </QueryView>
  );
}
