import type { Logger } from 'pino';
import { createApp, type ServerApp } from '../../server/app';
import type { Database } from '../../server/database/database';
import { systemClock } from '../../src/domain/common/time';
import { fakePurchaseVerifier } from '../billing/fakeReceipts';
import { isDemoAddress } from '../demo/demoAccount';
import { createMailbox } from '../mailbox/createMailbox';
import { MAILBOX_PATH } from '../mailbox/fetchMailbox';

/** The real server, with stand-ins for what lies outside it. */
export function createDevApp(db: Database, logger: Logger): ServerApp {
  const mailbox = createMailbox(async ({ to, code }) => {
    console.log(`Sign-in code for ${to}: ${code}`);
    if (!isDemoAddress(to)) return;
    await db.execute(
      `INSERT INTO accounts (address, plan_tier) VALUES ($1, 'pro') ON CONFLICT DO NOTHING`,
      [to],
    );
  });
  const app = createApp({
    db,
    logger,
    clock: systemClock,
    mail: mailbox,
    sms: mailbox,
    purchases: fakePurchaseVerifier,
    secret: 'development-only-secret',
    trustedProxyCount: 0,
  });
  app.hono.get(MAILBOX_PATH, request =>
    request.json(mailbox.listMessages(request.req.query('to'))),
  );
  return app;
}
