import type { Account } from '../../../src/contract/auth';

interface TokenRotation {
  tokenHash: string;
  /** The old token stops working at this time, unless it already expires earlier. */
  graceEndsAt: number;
  successorHash: string;
  successorExpiresAt: number;
}

export interface AuthStore {
  /** Replaces any earlier code for `address`. */
  saveCode(address: string, codeHash: string, expiresAt: number): Promise<void>;
  /** Atomically counts an attempt, and consumes the code when `codeHash` matches. */
  redeemCode(address: string, codeHash: string, now: number): Promise<boolean>;
  findOrCreateAccount(address: string): Promise<Account>;
  findAccount(accountId: string): Promise<Account | null>;
  createSession(accountId: string, tokenHash: string, expiresAt: number): Promise<void>;
  /** Returns the session's account id, or null when the token is unknown or expired. */
  rotateRefreshToken(rotation: TokenRotation, now: number): Promise<string | null>;
  deleteSession(tokenHash: string): Promise<void>;
}
