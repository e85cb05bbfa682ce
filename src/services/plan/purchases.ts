import { accountEndpoints } from '../../contract/account';
import { expiresAfterPlan, type Plan } from '../../domain/plan/plan';
import type { Billing } from '../../platform/types/billing';
import type { Session } from '../backend/createSession';

/** Gets a receipt from the store and has the server verify it. Resolves null without a receipt. */
export async function redeemPurchase(
  session: Session,
  billing: Billing,
  method: 'purchase' | 'restore',
): Promise<Plan | null> {
  // Fails before the store charges anyone if the server cannot be reached.
  const account = await session.reloadAccount();
  const receipt = await billing[method](account.id);
  if (receipt === null) return null;
  await session.callEndpoint(accountEndpoints.redeemReceipt, { receipt });
  return (await session.reloadAccount()).plan;
}

/** Fetches the plan, and passes on a renewal or an interrupted purchase that the store knows of. */
export async function refreshPlan(session: Session, billing: Billing | undefined): Promise<Plan> {
  const { id, plan } = await session.reloadAccount();
  if (!billing || !expiresAfterPlan(await billing.getPlan(id), plan)) return plan;
  return (await redeemPurchase(session, billing, 'restore')) ?? plan;
}
