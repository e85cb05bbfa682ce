import { randomBytes } from 'node:crypto';
import type { Logger } from 'pino';
import { dropDatabase, ensureDatabase, MIGRATIONS_DIRECTORY } from '../../dev/server/localDatabase';
import { createApp } from '../../server/app';
import type { ServerOptions } from '../../server/context';
import { connectDatabase } from '../../server/database/database';
import { migrateDatabase } from '../../server/database/migrateDatabase';
import { purgeExpiredData, startServer } from '../../server/startServer';
import { createBackend } from '../../src/services/backend/createBackend';
import { createServerOptions } from './createServerOptions';

export async function createTestDatabase(logger: Logger) {
  const databaseName = `marksheaf_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const db = connectDatabase(databaseUrl, logger);
  await migrateDatabase(db, MIGRATIONS_DIRECTORY);
  return {
    db,
    databaseUrl,
    async destroyDatabase() {
      await db.close();
      await dropDatabase(databaseName);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a new PostgreSQL database and a free loopback port. */
export async function startTestServer(overrides: Partial<Omit<ServerOptions, 'clock'>> = {}) {
  const options = { ...createServerOptions(), ...overrides };
  const { db, databaseUrl, destroyDatabase } = await createTestDatabase(options.logger);
  const app = createApp({ ...options, db });
  const server = await startServer(app, { host: '127.0.0.1', port: 0 });
  const serverUrl = `http://127.0.0.1:${server.port}`;
  return {
    ...options,
    app,
    db,
    databaseUrl,
    serverUrl,
    backend: createBackend({ serverUrl, getLanguage: () => 'en' }),
    purgeExpired: () => purgeExpiredData(app),
    async stop() {
      await server.stop();
      await destroyDatabase();
    },
  };
}
