import { DAY_MS } from '../../src/domain/common/time';
import { FREE_PLAN } from '../../src/domain/plan/plan';
import type { AppPlatform } from '../../src/platform/types';
import type { KeyValueStore } from '../../src/platform/types/base';
import type { Billing } from '../../src/platform/types/billing';
import { createFakeReceipt, fakePurchaseVerifier } from './fakeReceipts';

const SUBSCRIPTION_MS = 365 * DAY_MS;

const getReceiptKey = (accountId: string) => `fakeReceipt.${accountId}`;

/** A store that sells a year of Pro at once and for nothing. */
export function createFakeBilling(storage: KeyValueStore): Billing {
  const restore = (accountId: string) => storage.getItem(getReceiptKey(accountId));
  return {
    restore,
    async purchase(accountId) {
      const receipt = createFakeReceipt(accountId, Date.now() + SUBSCRIPTION_MS);
      await storage.setItem(getReceiptKey(accountId), receipt);
      return receipt;
    },
    async getPlan(accountId) {
      const receipt = await restore(accountId);
      const purchase = await fakePurchaseVerifier.verifyReceipt(receipt ?? '', accountId);
      return purchase ? { tier: 'pro', ...purchase } : FREE_PLAN;
    },
  };
}

export function addFakeBilling(platform: AppPlatform): AppPlatform {
  return { ...platform, billing: createFakeBilling(platform.preferences) };
}
