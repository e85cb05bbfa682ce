import type { SyncCursor } from '../../contract/sync';
import type { DeviceSettings } from '../../domain/settings/deviceSettings';
import type { SqlDatabase, SqlStatement } from '../../platform/types/storage';

export interface SyncLink {
  workspaceId: string;
  syncKeyHex: string;
}

/** Values that are encrypted with the workspace, and are neither synced nor backed up. */
export interface LocalState {
  replicaId: string;
  deviceSettings: DeviceSettings;
  /** The current code first. Earlier codes still open the backups that were made under them. */
  recoveryCodes: string[];
  lastBackupAt: number;
  /** Present while sync is on. */
  syncLink: SyncLink;
  syncCursor: SyncCursor;
  lastSyncedAt: number;
  pendingUploadCount: number;
  unreadableBlobIds: string[];
  /** Sync turned itself off because the server no longer has the workspace. */
  isRemovedFromServer: boolean;
}

/** Null removes a value. */
export type LocalStateUpdate = { [Name in keyof LocalState]?: LocalState[Name] | null };

export async function readLocalState<Name extends keyof LocalState>(
  database: SqlDatabase,
  name: Name,
): Promise<LocalState[Name] | null> {
  const [row] = await database.queryRows<{ value: string }>(
    'SELECT value FROM local_state WHERE name = ?',
    [name],
  );
  return row ? JSON.parse(row.value) : null;
}

export function buildLocalStateStatements(update: LocalStateUpdate): SqlStatement[] {
  return Object.entries(update).map(([name, value]) =>
    value === null
      ? { sql: 'DELETE FROM local_state WHERE name = ?', parameters: [name] }
      : {
          sql: 'INSERT OR REPLACE INTO local_state (name, value) VALUES (?, ?)',
          parameters: [name, JSON.stringify(value)],
        },
  );
}
