import { accountEndpoints, accountRefusals } from '../../../src/contract/account';
import type { ServerContext } from '../../context';
import { createRoute, RefusalError, type Route } from '../../http/route';
import type { AccountStore } from './store';

export function createAccountRoutes({ purchases }: ServerContext, store: AccountStore): Route[] {
  return [
    createRoute(accountEndpoints.redeemReceipt, async ({ receipt }, { claims }) => {
      if (!purchases) throw new RefusalError(accountRefusals.purchasesUnavailable);
      const purchase = await purchases.verifyReceipt(receipt, claims.subject);
      if (!purchase) throw new RefusalError(accountRefusals.receiptRejected);
      await store.extendPro(claims.subject, purchase.expiresAt);
      return {};
    }),
    createRoute(accountEndpoints.deleteAccount, async (_input, { claims }) => {
      await store.deleteAccount(claims.subject);
      return {};
    }),
  ];
}
