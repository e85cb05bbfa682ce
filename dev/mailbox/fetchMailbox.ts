import axios from 'axios';
import type { MailboxMessage } from './createMailbox';

export const MAILBOX_PATH = '/mailbox';

export async function fetchMailbox(serverUrl: string, to?: string): Promise<MailboxMessage[]> {
  return (await axios.get(serverUrl + MAILBOX_PATH, { params: { to } })).data;
}
