import * as z from 'zod';
import { MAX_CODE_ATTEMPTS } from '../../../src/domain/account/signIn';
import { planSchema } from '../../../src/domain/plan/plan';
import type { Database } from '../../database/database';
import type { AuthStore } from './store';

const ACCOUNT_COLUMNS = 'id, address, plan_tier, plan_expires_at';

const accountRow = z
  .object({
    id: z.string(),
    address: z.string(),
    plan_tier: planSchema.shape.tier,
    plan_expires_at: z.date().nullable(),
  })
  .transform(row => ({
    id: row.id,
    address: row.address,
    plan: { tier: row.plan_tier, expiresAt: row.plan_expires_at?.getTime() ?? null },
  }));
const redemptionRow = z.object({ is_redeemed: z.boolean() });
const accountIdRow = z.object({ account_id: z.string() });

export function createSqlAuthStore(db: Database): AuthStore {
  return {
    async saveCode(address, codeHash, expiresAt) {
      await db.execute(
        `INSERT INTO sign_in_codes (address, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (address) DO UPDATE
         SET code_hash = $2, expires_at = $3, attempt_count = 0, is_redeemed = false`,
        [address, codeHash, new Date(expiresAt)],
      );
    },

    async redeemCode(address, codeHash, now) {
      const row = await db.queryOptional(
        redemptionRow,
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_redeemed = (code_hash = $2)
         WHERE address = $1 AND NOT is_redeemed AND expires_at > $3 AND attempt_count < $4
         RETURNING is_redeemed`,
        [address, codeHash, new Date(now), MAX_CODE_ATTEMPTS],
      );
      return row?.is_redeemed ?? false;
    },

    findOrCreateAccount: address =>
      db.queryOne(
        accountRow,
        `INSERT INTO accounts (address) VALUES ($1)
         ON CONFLICT (address) DO UPDATE SET address = $1 RETURNING ${ACCOUNT_COLUMNS}`,
        [address],
      ),

    findAccount: accountId =>
      db.queryOptional(accountRow, `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = $1`, [
        accountId,
      ]),

    async createSession(accountId, tokenHash, expiresAt) {
      await db.execute(
        'INSERT INTO refresh_tokens (token_hash, account_id, expires_at) VALUES ($1, $2, $3)',
        [tokenHash, accountId, new Date(expiresAt)],
      );
    },

    async rotateRefreshToken({ tokenHash, graceEndsAt, successorHash, successorExpiresAt }, now) {
      const row = await db.queryOptional(
        accountIdRow,
        `WITH used AS (
           UPDATE refresh_tokens SET expires_at = LEAST(expires_at, $3)
           WHERE token_hash = $1 AND expires_at > $2
           RETURNING session_id, account_id
         ), successor AS (
           INSERT INTO refresh_tokens (token_hash, session_id, account_id, expires_at)
           SELECT $4, session_id, account_id, $5 FROM used
           ON CONFLICT DO NOTHING
         )
         SELECT account_id FROM used`,
        [
          tokenHash,
          new Date(now),
          new Date(graceEndsAt),
          successorHash,
          new Date(successorExpiresAt),
        ],
      );
      return row?.account_id ?? null;
    },

    async deleteSession(tokenHash) {
      await db.execute(
        `DELETE FROM refresh_tokens
         WHERE session_id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)`,
        [tokenHash],
      );
    },
  };
}

export async function purgeExpiredCredentials(db: Database, now: number): Promise<void> {
  await db.execute('DELETE FROM sign_in_codes WHERE expires_at <= $1', [new Date(now)]);
  await db.execute('DELETE FROM refresh_tokens WHERE expires_at <= $1', [new Date(now)]);
}
