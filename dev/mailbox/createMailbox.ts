import type { MailSender, SmsSender } from '../../server/senders/types';

const MAX_MESSAGE_COUNT = 200;

export interface MailboxMessage {
  to: string;
  text: string;
  code: string;
}

export interface Mailbox extends MailSender, SmsSender {
  /** Newest first. */
  listMessages(to?: string): MailboxMessage[];
}

/** Stands in for the mail and SMS senders, and keeps what they were given. */
export function createMailbox(onMessage?: (message: MailboxMessage) => Promise<void>): Mailbox {
  let messages: MailboxMessage[] = [];
  async function storeMessage({ to, text }: { to: string; text: string }) {
    const message = { to, text, code: /\d{6}/.exec(text)?.[0] ?? '' };
    messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
    await onMessage?.(message);
  }
  return {
    sendMail: storeMessage,
    sendSms: storeMessage,
    listMessages: to => messages.filter(message => !to || message.to === to),
  };
}
