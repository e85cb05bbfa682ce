import { createAccountRoutes } from '../../../server/features/account/routes';
import type { AccountStore } from '../../../server/features/account/store';
import type { Feature, ServerContext } from '../../../server/context';
import { createSyncRoutes } from '../../../server/features/sync/routes';
import { expiresAfterPlan, type Plan } from '../../../src/domain/plan/plan';
import type { MemoryAccounts } from './auth';
import { createMemorySyncStore } from './sync';

export function createMemoryAccountFeatures(
  context: ServerContext,
  accountsById: MemoryAccounts,
): Feature[] {
  const syncStore = createMemorySyncStore(accountsById);
  const accountStore: AccountStore = {
    async extendPro(accountId, expiresAt) {
      const account = accountsById.get(accountId);
      const plan: Plan = { tier: 'pro', expiresAt };
      if (account && expiresAfterPlan(plan, account.plan)) account.plan = plan;
    },
    async deleteAccount(accountId) {
      accountsById.delete(accountId);
      await syncStore.deleteWorkspace(accountId);
    },
  };
  return [
    { routes: createAccountRoutes(context, accountStore) },
    { routes: createSyncRoutes(context, syncStore) },
  ];
}
