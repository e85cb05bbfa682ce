import {
  type Account,
  authEndpoints,
  type Credentials,
  credentialsSchema,
} from '../../contract/auth';
import type { Endpoint, EndpointInput, EndpointOutput } from '../../contract/endpoint';
import { isRefusedWith } from '../../contract/errors';
import { commonRefusals } from '../../contract/refusal';
import type { SignInAddress } from '../../domain/account/signIn';
import type { KeyValueStore } from '../../platform/types/base';
import { createSessionStore } from '../../store/sessionStore';
import type { Backend } from './createBackend';

const CREDENTIALS_KEY = 'credentials';

export type Session = ReturnType<typeof createSession>;

/** The instructor's credentials, and the calls that are made with them. */
export function createSession(backend: Backend, secrets: KeyValueStore) {
  const store = createSessionStore();
  let credentials: Credentials | null = null;
  let pendingRefresh: Promise<void> | null = null;

  async function saveCredentials(updated: Credentials): Promise<void> {
    credentials = updated;
    await secrets.setItem(CREDENTIALS_KEY, JSON.stringify(updated));
    if (credentials === updated) {
      store.setState({ ...store.getInitialState(), account: updated.account });
    }
  }

  async function restoreCredentials(): Promise<void> {
    const stored = await secrets.getItem(CREDENTIALS_KEY);
    credentials = stored === null ? null : credentialsSchema.parse(JSON.parse(stored));
    store.setState({ account: credentials?.account ?? null });
  }

  async function refreshCredentials(refreshToken: string): Promise<void> {
    const isStillCurrent = () => credentials?.refreshToken === refreshToken;
    try {
      const refreshed = await backend.callEndpoint(authEndpoints.refreshSession, { refreshToken });
      if (isStillCurrent()) await saveCredentials(refreshed);
    } catch (error) {
      if (isStillCurrent() && isRefusedWith(error, commonRefusals.unauthenticated)) {
        store.setState({ isExpired: true });
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** Calls `endpoint` as the instructor. A 401 causes one refresh and one retry. */
  async function callEndpoint<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
  ): Promise<EndpointOutput<Definition>> {
    const used = credentials;
    try {
      return await backend.callEndpoint(endpoint, input, used?.accessToken);
    } catch (error) {
      if (!used || !isRefusedWith(error, commonRefusals.unauthenticated)) throw error;
      if (credentials?.refreshToken === used.refreshToken) {
        pendingRefresh ??= refreshCredentials(used.refreshToken);
        await pendingRefresh;
      }
      // One account's call must never be retried with the token of the next account to sign in.
      if (credentials?.account.id !== used.account.id) throw error;
      return backend.callEndpoint(endpoint, input, credentials.accessToken);
    }
  }

  async function signIn(recipient: SignInAddress, code: string): Promise<void> {
    await saveCredentials(
      await backend.callEndpoint(authEndpoints.redeemSignInCode, { recipient, code }),
    );
  }

  /** Fetches the account, and with it the plan, and keeps it for offline use. */
  async function reloadAccount(): Promise<Account> {
    const account = await callEndpoint(authEndpoints.getAccount, {});
    if (credentials?.account.id === account.id) await saveCredentials({ ...credentials, account });
    return account;
  }

  async function signOut(): Promise<void> {
    const refreshToken = credentials?.refreshToken;
    credentials = null;
    await secrets.removeItem(CREDENTIALS_KEY);
    store.setState(store.getInitialState());
    // Signing out must work offline; a token that is not revoked expires by itself.
    if (refreshToken) {
      backend.callEndpoint(authEndpoints.revokeSession, { refreshToken }).catch(() => undefined);
    }
  }

  return { store, restoreCredentials, callEndpoint, signIn, reloadAccount, signOut };
}
