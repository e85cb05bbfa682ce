import type { PurchaseVerifier } from '../../server/features/account/purchaseVerifier';

export function createFakeReceipt(accountId: string, expiresAt: number): string {
  return `fake:${accountId}:${expiresAt}`;
}

export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt, accountId) {
    const expiresAt = Number(receipt.split(':')[2]);
    return expiresAt && receipt === createFakeReceipt(accountId, expiresAt) ? { expiresAt } : null;
  },
};
