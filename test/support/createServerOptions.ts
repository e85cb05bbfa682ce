import { pino } from 'pino';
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
    secret: 'test-secret',
    trustedProxyCount: 0,
  };
}
