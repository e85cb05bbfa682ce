import type { Plan } from '../../domain/plan/plan';

/** The app store. A receipt is opaque to the app: only the server turns it into a plan. */
export interface Billing {
  /** The plan according to the store, which learns of a renewal before the server does. */
  getPlan(accountId: string): Promise<Plan>;
  /** Resolves the receipt, or null when the user cancels. */
  purchase(accountId: string): Promise<string | null>;
  /** Resolves the receipt of an earlier purchase, or null when there is none. */
  restore(accountId: string): Promise<string | null>;
}
