import * as z from 'zod';
import type { Database } from '../../database/database';
import { timestampColumn } from './sqlColumns';
import type { ProjectorLinkStore } from './store';

const LINK_COLUMNS = `code, session_id AS "sessionId", device_id AS "deviceId",
  expires_at AS "expiresAt"`;

const linkRow = z.object({
  code: z.string(),
  sessionId: z.string(),
  deviceId: z.string().nullable(),
  expiresAt: timestampColumn,
});

export function createSqlProjectorLinkStore(db: Database): ProjectorLinkStore {
  return {
    async insertLink({ code, sessionId, expiresAt }) {
      const insertedCount = await db.execute(
        `INSERT INTO projector_links (code, session_id, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [code, sessionId, new Date(expiresAt)],
      );
      return insertedCount === 1;
    },

    listLinks: sessionId =>
      db.queryRows(linkRow, `SELECT ${LINK_COLUMNS} FROM projector_links WHERE session_id = $1`, [
        sessionId,
      ]),

    claimLink: (code, deviceId, now) =>
      db.queryOptional(
        linkRow,
        `UPDATE projector_links SET device_id = $2
         WHERE code = $1 AND (device_id = $2 OR (device_id IS NULL AND expires_at > $3))
         RETURNING ${LINK_COLUMNS}`,
        [code, deviceId, new Date(now)],
      ),

    async deleteLinks(sessionId) {
      await db.execute('DELETE FROM projector_links WHERE session_id = $1', [sessionId]);
    },
  };
}
