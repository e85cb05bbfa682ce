import type { SqlDatabase } from '../../platform/types/storage';
import { UserFacingError } from '../userFacingError';

/** Entry N upgrades format version N to N + 1. A released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    // `push_rank` orders the sync queue, so that the server never holds a live record under a
    // deleted parent between two pages: parents are created first and deleted last.
    `CREATE TABLE records (
       kind TEXT NOT NULL,
       id TEXT NOT NULL,
       course_id TEXT,
       exam_id TEXT,
       updated_at INTEGER NOT NULL,
       version TEXT NOT NULL,
       state TEXT NOT NULL DEFAULT 'live',
       is_queued INTEGER NOT NULL DEFAULT 1,
       push_rank INTEGER AS (
         CASE kind WHEN 'course' THEN 3 WHEN 'exam' THEN 2 ELSE 1 END
           * CASE state WHEN 'live' THEN -1 ELSE 1 END
       ),
       body TEXT,
       PRIMARY KEY (kind, id)
     )`,
    // Covers the listing query, so that finding what changed decrypts no record bodies.
    'CREATE INDEX records_by_scope ON records (kind, state, course_id, exam_id, id, updated_at)',
    'CREATE INDEX sync_queue ON records (push_rank) WHERE is_queued',
    `CREATE INDEX unpurged_tombstones ON records (kind) WHERE state <> 'live' AND body IS NOT NULL`,
    'CREATE TABLE file_contents (id TEXT PRIMARY KEY, bytes BLOB NOT NULL)',
    `CREATE TABLE downloaded_chunks (
       file_id TEXT NOT NULL,
       chunk_index INTEGER NOT NULL,
       bytes BLOB NOT NULL,
       PRIMARY KEY (file_id, chunk_index)
     )`,
    // The files whose content is needed: live ones, and those that the conflict log can restore.
    `CREATE VIEW retained_files (id, body) AS
       SELECT id, body FROM records WHERE kind = 'file' AND state = 'live'
       UNION ALL
       SELECT json_extract(body, '$.discarded.id'), json_extract(body, '$.discarded.body')
       FROM records WHERE kind = 'syncConflict' AND state = 'live' AND id GLOB 'file:*'`,
    'CREATE TABLE local_state (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
];

const WORKSPACE_FORMAT_VERSION = MIGRATIONS.length;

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
