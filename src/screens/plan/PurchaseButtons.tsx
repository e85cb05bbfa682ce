import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useRedeemPurchase } from '../../hooks/queries/plan';
import { useLocale } from '../../hooks/useLocale';
import type { Billing } from '../../platform/types/billing';

export function PurchaseButtons({ billing }: { billing: Billing }) {
  const { t } = useLocale();
  const purchase = useRedeemPurchase(billing, 'purchase');
  const restore = useRedeemPurchase(billing, 'restore');
  return (
    <>
      <Button label={t('plan.purchase')} isLoading={purchase.isPending} onPress={purchase.mutate} />
      <Button
        variant="outline"
        size="compact"
        label={t('plan.restore')}
        isLoading={restore.isPending}
        onPress={restore.mutate}
      />
      {restore.data === false && <Notice tone="caution" message={t('plan.nothingToRestore')} />}
    </>
  );
}
