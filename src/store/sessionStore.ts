import { createStore } from 'zustand/vanilla';
import type { Account } from '../contract/auth';

interface SessionState {
  account: Account | null;
  /** The server rejected the refresh token. Offline work continues until the next sign-in. */
  isExpired: boolean;
  isExpiryAcknowledged: boolean;
}

export function createSessionStore() {
  return createStore<SessionState>(() => ({
    account: null,
    isExpired: false,
    isExpiryAcknowledged: false,
  }));
}
