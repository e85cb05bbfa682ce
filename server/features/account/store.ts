export interface AccountStore {
  /** Makes the account Pro until `expiresAt` (null for no end), unless it is Pro for longer. */
  extendPro(accountId: string, expiresAt: number | null): Promise<void>;
  /** Also deletes everything that the server holds for the account. */
  deleteAccount(accountId: string): Promise<void>;
}
