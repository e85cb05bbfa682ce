import { randomUUID } from 'node:crypto';
import type { AuthStore } from '../../../server/features/auth/store';
import type { Account } from '../../../src/contract/auth';
import { MAX_CODE_ATTEMPTS } from '../../../src/domain/account/signIn';
import { FREE_PLAN } from '../../../src/domain/plan/plan';

export type MemoryAccounts = Map<string, Account>;

export function createMemoryAuthStore(accountsById: MemoryAccounts): AuthStore {
  const codesByAddress = new Map<
    string,
    { codeHash: string; expiresAt: number; attemptCount: number }
  >();
  const tokensByHash = new Map<
    string,
    { sessionId: string; accountId: string; expiresAt: number }
  >();

  return {
    async saveCode(address, codeHash, expiresAt) {
      codesByAddress.set(address, { codeHash, expiresAt, attemptCount: 0 });
    },
    async redeemCode(address, codeHash, now) {
      const code = codesByAddress.get(address);
      if (!code || code.expiresAt <= now || code.attemptCount >= MAX_CODE_ATTEMPTS) return false;
      code.attemptCount++;
      return code.codeHash === codeHash && codesByAddress.delete(address);
    },
    async findOrCreateAccount(address) {
      const existing = [...accountsById.values()].find(account => account.address === address);
      const account = existing ?? { id: randomUUID(), address, plan: FREE_PLAN };
      accountsById.set(account.id, account);
      return account;
    },
    findAccount: async accountId => accountsById.get(accountId) ?? null,
    async createSession(accountId, tokenHash, expiresAt) {
      tokensByHash.set(tokenHash, { sessionId: randomUUID(), accountId, expiresAt });
    },
    async rotateRefreshToken({ tokenHash, graceEndsAt, successorHash, successorExpiresAt }, now) {
      const token = tokensByHash.get(tokenHash);
      if (!token || token.expiresAt <= now) return null;
      token.expiresAt = Math.min(token.expiresAt, graceEndsAt);
      if (!tokensByHash.has(successorHash)) {
        tokensByHash.set(successorHash, { ...token, expiresAt: successorExpiresAt });
      }
      return token.accountId;
    },
    async deleteSession(tokenHash) {
      const sessionId = tokensByHash.get(tokenHash)?.sessionId;
      for (const [hash, token] of tokensByHash) {
        if (token.sessionId === sessionId) tokensByHash.delete(hash);
      }
    },
  };
}
