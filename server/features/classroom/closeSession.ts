import type { Database, Queryable } from '../../database/database';

/**
 * Closes the session unless it is closed, and runs `finalize` in the same transaction. It first
 * waits for every write that is guarded by the SQL function hold_session_open.
 */
export function closeSession(
  db: Database,
  sessionId: string,
  now: number,
  finalize?: (transaction: Queryable) => Promise<void>,
): Promise<void> {
  return db.runTransaction(async transaction => {
    await transaction.execute('SELECT pg_advisory_xact_lock(uuid_hash_extended($1, 0))', [
      sessionId,
    ]);
    const closedCount = await transaction.execute(
      'UPDATE classroom_sessions SET ended_at = $2 WHERE id = $1 AND ended_at IS NULL',
      [sessionId, new Date(now)],
    );
    if (closedCount === 1) await finalize?.(transaction);
  });
}
