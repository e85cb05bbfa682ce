import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { LIMITED_RESOURCES } from '../../domain/plan/plan';
import { useCurrentPlan } from '../../hooks/queries/plan';
import { useLocale } from '../../hooks/useLocale';
import { formatDay } from '../../i18n/formatDates';

export function ProCard() {
  const { t, language } = useLocale();
  const { plan, isPro } = useCurrentPlan();
  const duration =
    plan.expiresAt === null
      ? t('plan.pro.noEndDate')
      : t('plan.pro.until', { date: formatDay(plan.expiresAt, language) });
  return (
    <Card variant="medal" className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="title" color="on-gold" headingLevel={2}>
            {t(isPro ? 'plan.pro.active' : 'plan.pro.name')}
          </AppText>
          <AppText variant="small" color="on-gold">
            {isPro ? duration : t('plan.pro.tagline')}
          </AppText>
        </View>
        <Illustration icon={Crown} width={112} />
      </View>
      {LIMITED_RESOURCES.map(resource => (
        <View key={resource} className="flex-row items-center gap-2">
          <Icon icon={Check} color="on-gold" />
          <AppText variant="bodyStrong" color="on-gold" className="flex-1">
            {t(`plan.pro.benefits.${resource}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
