import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase, MIGRATIONS_DIRECTORY } from '../../dev/server/localDatabase';
import { connectDatabase } from '../../server/database/database';
import { migrateDatabase } from '../../server/database/migrateDatabase';

test('servers that start together apply each migration once', async () => {
  const databaseName = `marksheaf_test_${randomBytes(6).toString('hex')}`;
  const db = connectDatabase(await ensureDatabase(databaseName), pino({ enabled: false }));
  onTestFinished(() => db.close().then(() => dropDatabase(databaseName)));

  await Promise.all([1, 2, 3].map(() => migrateDatabase(db, MIGRATIONS_DIRECTORY)));

  const appliedCount = await db.execute('SELECT FROM schemaversion WHERE version > 0');
  expect(appliedCount).toBe(readdirSync(MIGRATIONS_DIRECTORY).length);
});
