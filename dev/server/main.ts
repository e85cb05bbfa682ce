import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { connectDatabase } from '../../server/database/database';
import { migrateDatabase } from '../../server/database/migrateDatabase';
import { startServer } from '../../server/startServer';
import { DEMO_ADDRESS } from '../demo/demoAccount';
import { MAILBOX_PATH } from '../mailbox/fetchMailbox';
import { createDevApp } from './createDevApp';
import { dropDatabase, ensureDatabase, MIGRATIONS_DIRECTORY } from './localDatabase';
import { startWebServer, webModeSchema } from './startWebServer';

const { values: options } = parseArgs({
  options: {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '5173' },
    web: { type: 'string', default: 'watch' },
    'temporary-database': { type: 'boolean', default: false },
  },
});

async function prepareDatabase(): Promise<string> {
  const isTemporary = options['temporary-database'];
  const databaseName = isTemporary ? `marksheaf_temporary_${options.port}` : 'marksheaf_dev';
  try {
    if (isTemporary) {
      await dropDatabase(databaseName);
      for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => dropDatabase(databaseName).finally(() => process.exit()));
      }
    }
    return await ensureDatabase(databaseName);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot use PostgreSQL (${message || code}): start it, or set DATABASE_URL=postgres://user:password@host:5432/postgres`,
    );
    process.exit(1);
  }
}

async function runDevServer(): Promise<void> {
  const logger = pino({ level: 'error' });
  const db = connectDatabase(await prepareDatabase(), logger);
  await migrateDatabase(db, MIGRATIONS_DIRECTORY);
  const api = await startServer(createDevApp(db, logger), { host: '127.0.0.1', port: 0 });
  await startWebServer({
    host: options.host,
    port: Number(options.port),
    apiPort: api.port,
    mode: webModeSchema.parse(options.web),
  });

  const appUrl = `http://localhost:${options.port}`;
  console.log(`
Marksheaf is running at ${appUrl}

  A full term on Pro:  press "Demo login", or sign in as ${DEMO_ADDRESS}
  An empty workspace:  sign in with any other address
  Sign-in codes appear under the app, here, and at ${appUrl}${MAILBOX_PATH}
`);
}

void runDevServer();
