import path from 'node:path';
import Postgrator from 'postgrator';
import type { Database } from './database';

const MIGRATION_LOCK_ID = 7_301_001;

/** Applies pending migrations in one transaction. Concurrent processes wait on an advisory lock. */
export async function migrateDatabase(db: Database, migrationsDirectory: string): Promise<void> {
  const client = await db.pool.connect();
  try {
    await client.query('BEGIN');
    await client.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_ID]);
    const postgrator = new Postgrator({
      driver: 'pg',
      migrationPattern: path.posix.join(migrationsDirectory.replaceAll(path.sep, '/'), '*.sql'),
      newline: 'LF',
      execQuery: sql => client.query(sql),
    });
    await postgrator.migrate();
    await client.query('COMMIT');
  } finally {
    // Destroying the connection rolls back a transaction that did not commit.
    client.release(true);
  }
}
