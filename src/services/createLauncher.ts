import { Mutex } from 'async-mutex';
import { createLaunchStore, type LaunchState } from '../store/launchStore';
import type { AppServices } from './createAppServices';
import { openAccountServices } from './openAccountServices';

export type Launcher = ReturnType<typeof createLauncher>;

/** Keeps exactly the signed-in account's workspace open. */
export function createLauncher(services: AppServices) {
  const { session } = services;
  const store = createLaunchStore();
  const mutex = new Mutex();
  let isSessionRestored = false;

  async function restoreSession(): Promise<void> {
    await session.restoreCredentials();
    isSessionRestored = true;
    session.store.subscribe((current, previous) => {
      if (current.account?.address !== previous.account?.address) void openCurrentAccount();
    });
    // The stored plan applies for as long as the server is unreachable.
    if (session.store.getState().account) session.reloadAccount().catch(() => undefined);
  }

  async function switchAccount(previous: LaunchState): Promise<LaunchState> {
    if (previous.status === 'open') await previous.accountServices.close();
    services.queryCache.clear();
    if (!isSessionRestored) await restoreSession();
    const { account } = session.store.getState();
    if (!account) return { status: 'signedOut' };
    return { status: 'open', accountServices: await openAccountServices(services, account) };
  }

  function openCurrentAccount(): Promise<void> {
    return mutex.runExclusive(async () => {
      const previous = store.getState();
      store.setState({ status: 'opening' }, true);
      try {
        store.setState(await switchAccount(previous), true);
      } catch (error) {
        store.setState({ status: 'failed', error }, true);
      }
    });
  }

  return { store, openCurrentAccount };
}
