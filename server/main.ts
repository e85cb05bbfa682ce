import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { MEGABYTE } from '../src/domain/common/fileLimits';
import { SECOND_MS, systemClock } from '../src/domain/common/time';
import { createApp } from './app';
import { parseServerConfig } from './config';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { createSite } from './http/createSite';
import { createSmtpMailSender } from './senders/smtpMailSender';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 15 * SECOND_MS;

// Both are relative to the bundle, dist/server/main.mjs.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));
const WEB_DIRECTORY = fileURLToPath(new URL('../web', import.meta.url));

async function runServer(): Promise<void> {
  const config = parseServerConfig(process.env);
  const logger = pino();
  const db = connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(db, MIGRATIONS_DIRECTORY);

  const app = createApp({
    db,
    logger,
    clock: systemClock,
    mail: createSmtpMailSender(config.SMTP_URL, config.MAIL_FROM),
    secret: config.SERVER_SECRET,
    syncQuotaBytes: config.SYNC_QUOTA_MB && config.SYNC_QUOTA_MB * MEGABYTE,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  });
  const site = createSite(app.hono, WEB_DIRECTORY, config);
  const server = await startServer(
    { ...app, hono: site },
    { host: config.HOST, port: config.PORT },
  );

  async function shutDown(signal: string): Promise<void> {
    logger.info({ signal }, 'Finishing open requests');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await server.stop();
    await db.close();
  }
  process.once('SIGTERM', shutDown);
  process.once('SIGINT', shutDown);
  logger.info({ host: config.HOST, port: server.port }, 'Listening');
}

runServer().catch((error: NodeJS.ErrnoException) => {
  process.stderr.write(`Marksheaf cannot start. ${error.message || error.code}\n`);
  process.exit(1);
});
