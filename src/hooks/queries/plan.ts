import { useQuery } from '@tanstack/react-query';
import { FREE_PLAN, isProActive, LIMITED_RESOURCES } from '../../domain/plan/plan';
import type { Billing } from '../../platform/types/billing';
import { redeemPurchase, refreshPlan } from '../../services/plan/purchases';
import { useAccountServices } from '../useAccountServices';
import { useAppServices, useSessionState } from '../useAppServices';
import { useAction } from './useAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useCurrentPlan() {
  const { clock } = useAccountServices().workspace;
  const plan = useSessionState().account?.plan ?? FREE_PLAN;
  return { plan, isPro: isProActive(plan, clock.now()) };
}

/** Fetches the plan when the caller mounts. Offline, the stored plan stays. */
export function usePlanRefresh(): void {
  const { session, platform } = useAppServices();
  useQuery({ queryKey: ['plan'], queryFn: () => refreshPlan(session, platform.billing) });
}

export function usePlanUsage() {
  return useWorkspaceQuery({
    key: ['plan', 'usage'],
    kinds: ['course', 'question', 'scanUsage'],
    load: workspace =>
      Promise.all(
        LIMITED_RESOURCES.map(async resource => ({
          resource,
          usedCount: await workspace.getUsedCount(resource),
        })),
      ),
  });
}

/** Resolves true when the account is on Pro as a result. */
export function useRedeemPurchase(billing: Billing, method: 'purchase' | 'restore') {
  const { session } = useAppServices();
  const { clock } = useAccountServices().workspace;
  return useAction(async () => {
    const plan = await redeemPurchase(session, billing, method);
    return plan !== null && isProActive(plan, clock.now());
  });
}
