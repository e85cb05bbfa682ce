import { DetailPage } from '../../components/DetailPage';
import { Notice } from '../../components/Notice';
import { PageScroll } from '../../components/PageScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { Tag } from '../../components/Tag';
import { useCurrentPlan, usePlanRefresh } from '../../hooks/queries/plan';
import { useAppServices, useSessionState } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import { formatDay } from '../../i18n/formatDates';
import { ProCard } from './ProCard';
import { PurchaseButtons } from './PurchaseButtons';
import { UsageCard } from './UsageCard';

function UpgradeOptions() {
  const { t } = useLocale();
  const { billing } = useAppServices().platform;
  const address = useSessionState().account?.address;
  if (billing) return <PurchaseButtons billing={billing} />;
  return (
    <Notice
      tone="surface"
      title={t('plan.noBilling.title')}
      message={t('plan.noBilling.message', { address })}
    />
  );
}

export function PlanScreen() {
  const { t, language } = useLocale();
  const { plan, isPro } = useCurrentPlan();
  usePlanRefresh();
  return (
    <DetailPage title={t('plan.title')}>
      <PageScroll>
        {!isPro && plan.expiresAt !== null && (
          <Notice
            tone="caution"
            title={t('plan.expired.title', { date: formatDay(plan.expiresAt, language) })}
            message={t('plan.expired.message')}
          />
        )}
        <ProCard />
        {!isPro && <UpgradeOptions />}
        <SectionHeading
          title={t('plan.usage.title')}
          trailing={!isPro && <Tag tone="surface" label={t('plan.tiers.free')} />}
        />
        <UsageCard />
      </PageScroll>
    </DetailPage>
  );
}
