import * as z from 'zod';
import type { Database, Queryable } from '../../database/database';
import { timestampColumn } from './sqlColumns';
import type { SessionStore } from './store';

const SELECT_SESSIONS = `
  SELECT id, kind, title, account_id AS "accountId", course_id AS "courseId",
    join_code AS "joinCode", roster_size AS "rosterSize", started_at AS "startedAt",
    ended_at AS "endedAt", copy_confirmed_at AS "copyConfirmedAt"
  FROM classroom_sessions`;

const sessionRow = z.object({
  id: z.string(),
  kind: z.enum(['live', 'attendance']),
  title: z.string(),
  accountId: z.string(),
  courseId: z.string(),
  joinCode: z.string(),
  rosterSize: z.number(),
  startedAt: timestampColumn,
  endedAt: timestampColumn.nullable(),
  copyConfirmedAt: timestampColumn.nullable(),
});

async function writeRoster(transaction: Queryable, sessionId: string, numberHashes: string[]) {
  // Updating the session first locks its row, which serializes concurrent replacements.
  const updatedCount = await transaction.execute(
    'UPDATE classroom_sessions SET roster_size = $2 WHERE id = $1',
    [sessionId, numberHashes.length],
  );
  if (updatedCount === 0) return;
  await transaction.execute('DELETE FROM classroom_rosters WHERE session_id = $1', [sessionId]);
  await transaction.execute(
    'INSERT INTO classroom_rosters (session_id, number_hash) SELECT $1, unnest($2::text[])',
    [sessionId, numberHashes],
  );
}

export function createSqlSessionStore(db: Database): SessionStore {
  return {
    insertSession: ({ id, accountId, courseId, kind, title, joinCode, startedAt }, numberHashes) =>
      db.runTransaction(async transaction => {
        const insertedCount = await transaction.execute(
          `INSERT INTO classroom_sessions
             (id, account_id, course_id, kind, title, join_code, started_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
          [id, accountId, courseId, kind, title, joinCode, new Date(startedAt)],
        );
        if (insertedCount === 1) await writeRoster(transaction, id, numberHashes);
      }),

    findSession: sessionId =>
      db.queryOptional(sessionRow, `${SELECT_SESSIONS} WHERE id = $1`, [sessionId]),

    findSessionByCode: joinCode =>
      db.queryOptional(
        sessionRow,
        `${SELECT_SESSIONS} WHERE join_code = $1 ORDER BY ended_at DESC NULLS FIRST LIMIT 1`,
        [joinCode],
      ),

    listSessions: accountId =>
      db.queryRows(sessionRow, `${SELECT_SESSIONS} WHERE account_id = $1`, [accountId]),

    listOpenSessions: kind =>
      db.queryRows(sessionRow, `${SELECT_SESSIONS} WHERE ended_at IS NULL AND kind = $1`, [kind]),

    replaceRoster: (sessionId, numberHashes) =>
      db.runTransaction(transaction => writeRoster(transaction, sessionId, numberHashes)),

    async hasRosterEntry(sessionId, numberHash) {
      const rowCount = await db.execute(
        'SELECT FROM classroom_rosters WHERE session_id = $1 AND number_hash = $2',
        [sessionId, numberHash],
      );
      return rowCount > 0;
    },

    async confirmCopy(sessionId, now) {
      await db.execute(
        `UPDATE classroom_sessions SET copy_confirmed_at = $2
         WHERE id = $1 AND ended_at IS NOT NULL AND copy_confirmed_at IS NULL`,
        [sessionId, new Date(now)],
      );
    },

    async deleteSession(sessionId) {
      await db.execute('DELETE FROM classroom_sessions WHERE id = $1', [sessionId]);
    },

    async deleteSessionsConfirmedBefore(time) {
      await db.execute('DELETE FROM classroom_sessions WHERE copy_confirmed_at <= $1', [
        new Date(time),
      ]);
    },
  };
}
