import * as z from 'zod';
import type { Database, Queryable } from '../../database/database';
import { createBlobQueries } from './blobQueries';
import { createChunkQueries } from './chunkQueries';
import type { LockedWorkspace, StoredWorkspace, SyncStore } from './store';

const workspaceRow = z.object({
  workspaceId: z.string(),
  formatVersion: z.number(),
  wrappedKey: z.string(),
  revision: z.coerce.number(),
  usedBytes: z.coerce.number(),
});
const epochRow = z.object({ epoch: z.string() }).transform(row => row.epoch);

const SELECT_WORKSPACE_SQL = `
  SELECT workspace_id AS "workspaceId", format_version AS "formatVersion",
         wrapped_key AS "wrappedKey", revision, used_bytes AS "usedBytes"
  FROM sync_workspaces WHERE account_id = $1`;

function bindWorkspace(db: Queryable, accountId: string, stored: StoredWorkspace): LockedWorkspace {
  return {
    ...stored,
    ...createBlobQueries(db, accountId),
    ...createChunkQueries(db, accountId),

    findEpoch: revision =>
      db.queryOptional(
        epochRow,
        `SELECT epoch FROM sync_epochs WHERE account_id = $1 AND last_revision >= $2
         ORDER BY last_revision LIMIT 1`,
        [accountId, revision],
      ),

    async advanceCursor({ revision, epoch }, oldestRevision) {
      await db.execute(
        `WITH added AS (INSERT INTO sync_epochs (account_id, last_revision, epoch) VALUES ($1, $2, $3)),
              pruned AS (DELETE FROM sync_epochs WHERE account_id = $1 AND last_revision < $4)
         UPDATE sync_workspaces SET revision = $2 WHERE account_id = $1`,
        [accountId, revision, epoch, oldestRevision],
      );
    },

    async setUsedBytes(usedBytes) {
      await db.execute('UPDATE sync_workspaces SET used_bytes = $2 WHERE account_id = $1', [
        accountId,
        usedBytes,
      ]);
    },
  };
}

export function createSqlSyncStore(db: Database): SyncStore {
  return {
    findWorkspace: accountId => db.queryOptional(workspaceRow, SELECT_WORKSPACE_SQL, [accountId]),

    async createWorkspace(accountId, { workspaceId, formatVersion, wrappedKey }) {
      await db.execute(
        `INSERT INTO sync_workspaces (account_id, workspace_id, format_version, wrapped_key)
         SELECT id, $2, $3, $4 FROM accounts WHERE id = $1
         ON CONFLICT DO NOTHING`,
        [accountId, workspaceId, formatVersion, wrappedKey],
      );
    },

    async deleteWorkspace(accountId) {
      await db.execute('DELETE FROM sync_workspaces WHERE account_id = $1', [accountId]);
    },

    lockWorkspace: (accountId, work) =>
      db.runTransaction(async transaction => {
        const stored = await transaction.queryOptional(
          workspaceRow,
          `${SELECT_WORKSPACE_SQL} FOR UPDATE`,
          [accountId],
        );
        return work(stored && bindWorkspace(transaction, accountId, stored));
      }),
  };
}
