import type { SqlDatabase } from '../../platform/types/storage';
import { UserFacingError } from '../userFacingError';

/** Entry N upgrades format version N to N + 1. A released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE records (
       kind TEXT NOT NULL,
       id TEXT NOT NULL,
       course_id TEXT,
       exam_id TEXT,
       updated_at INTEGER NOT NULL,
       is_deleted INTEGER NOT NULL DEFAULT 0,
       body TEXT,
       PRIMARY KEY (kind, id)
     )`,
    // Covers the listing query, so that finding what changed decrypts no record bodies.
    'CREATE INDEX records_by_scope ON records (kind, is_deleted, course_id, exam_id, id, updated_at)',
    'CREATE TABLE file_contents (id TEXT PRIMARY KEY, bytes BLOB NOT NULL)',
    'CREATE TABLE sync_queue (kind TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (kind, id))',
  ],
];

export const WORKSPACE_FORMAT_VERSION = MIGRATIONS.length;

export async function migrateWorkspace(database: SqlDatabase): Promise<void> {
  const [{ user_version: storedVersion }] = await database.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > WORKSPACE_FORMAT_VERSION) throw new UserFacingError('workspace.newerFormat');
  if (storedVersion === WORKSPACE_FORMAT_VERSION) return;

  const statements = [
    ...MIGRATIONS.slice(storedVersion).flat(),
    `PRAGMA user_version = ${WORKSPACE_FORMAT_VERSION}`,
  ];
  await database.executeBatch(statements.map(sql => ({ sql })));
}
