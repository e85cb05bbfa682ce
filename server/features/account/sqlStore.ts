import type { Plan } from '../../../src/domain/plan/plan';
import type { Database } from '../../database/database';
import type { AccountStore } from './store';

const toOptionalDate = (timestamp: number | null) =>
  timestamp === null ? null : new Date(timestamp);

export function createSqlAccountStore(db: Database): AccountStore {
  return {
    async extendPro(accountId, expiresAt) {
      await db.execute(
        `UPDATE accounts SET plan_tier = 'pro', plan_expires_at = $2
         WHERE id = $1
           AND (plan_tier = 'free' OR plan_expires_at < coalesce($2::timestamptz, 'infinity'))`,
        [accountId, toOptionalDate(expiresAt)],
      );
    },

    async deleteAccount(accountId) {
      await db.execute(
        `WITH deleted AS (DELETE FROM accounts WHERE id = $1 RETURNING address)
         DELETE FROM sign_in_codes WHERE address IN (SELECT address FROM deleted)`,
        [accountId],
      );
    },
  };
}

/** Replaces the plan of the account with `address`. Returns false when there is no such account. */
export async function setPlanByAddress(db: Database, address: string, plan: Plan) {
  const rowCount = await db.execute(
    'UPDATE accounts SET plan_tier = $2, plan_expires_at = $3 WHERE address = $1',
    [address, plan.tier, toOptionalDate(plan.expiresAt)],
  );
  return rowCount > 0;
}
