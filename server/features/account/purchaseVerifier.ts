/** Asks the app store about a receipt. An entry point hands one in to sell Pro. */
export interface PurchaseVerifier {
  /** Resolves null unless `receipt` is a genuine purchase of Pro that was made for `accountId`. */
  verifyReceipt(receipt: string, accountId: string): Promise<{ expiresAt: number | null } | null>;
}
