import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useCurrentPlan } from '../../hooks/queries/plan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSessionState } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';

export function AccountCard() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { account } = useSessionState();
  const { isPro } = useCurrentPlan();
  return (
    <Card variant="feature" className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <AppText variant="title">{t(isPro ? 'plan.tiers.pro' : 'plan.tiers.free')}</AppText>
        <AppText variant="small" color="muted">
          {account?.address}
        </AppText>
      </View>
      <Button
        size="compact"
        variant={isPro ? 'primary' : 'gold'}
        label={t(isPro ? 'plan.view' : 'plan.upgrade')}
        onPress={() => navigation.navigate('Plan')}
      />
    </Card>
  );
}
