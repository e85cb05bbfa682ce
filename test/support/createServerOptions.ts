import { pino } from 'pino';
import { fakePurchaseVerifier } from '../../dev/billing/fakeReceipts';
import { createMailbox } from '../../dev/mailbox/createMailbox';
import { createTestClock } from './createTestClock';

/** ServerOptions whose clock, mailbox and log a test can control and read. */
export function createServerOptions() {
  const logLines: string[] = [];
  const mailbox = createMailbox();
  return {
    clock: createTestClock(),
    logger: pino({}, { write: line => void logLines.push(line) }),
    logLines,
    mail: mailbox,
    sms: mailbox,
    mailbox,
    purchases: fakePurchaseVerifier,
    secret: 'test-secret',
    trustedProxyCount: 0,
  };
}
