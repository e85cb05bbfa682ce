import { Mutex } from 'async-mutex';
import { createLaunchStore, type LaunchState } from '../store/launchStore';
import type { DeviceServices } from './createDeviceServices';
import { openAccountServices } from './openAccountServices';
import { deleteWorkspaceDatabase } from './workspace/workspaceDatabase';

/** Keeps exactly the signed-in account's workspace open. */
export function createLauncher(services: DeviceServices) {
  const { session, platform } = services;
  const { tabLock } = platform.databases;
  const store = createLaunchStore();
  const mutex = new Mutex();
  /** Null until the stored credentials have been read, and after another tab may have changed them. */
  let unsubscribeFromSession: (() => void) | null = null;

  async function restoreSession(): Promise<void> {
    await session.restoreCredentials();
    unsubscribeFromSession = session.store.subscribe((current, previous) => {
      if (current.account?.address !== previous.account?.address) void openCurrentAccount();
    });
  }

  function yieldToOtherTab(): LaunchState {
    unsubscribeFromSession?.();
    unsubscribeFromSession = null;
    return { status: 'openInOtherTab' };
  }

  /** Closes whatever is open, and then moves to the state that `getNextState` resolves. */
  function runTransition(getNextState: () => Promise<LaunchState>): Promise<void> {
    return mutex.runExclusive(async () => {
      const previous = store.getState();
      store.setState({ status: 'opening' }, true);
      try {
        if (previous.status === 'open') await previous.accountServices.close();
        services.queryCache.clear();
        services.exportStore.setState({ previewedPdf: null });
        services.confirmationStore.setState({ pending: null });
        services.upgradePromptStore.setState({ exceededLimit: null });
        store.setState(await getNextState(), true);
      } catch (error) {
        store.setState({ status: 'failed', error }, true);
      }
    });
  }

  const handleTakeover = () => runTransition(async () => yieldToOtherTab());

  async function openAccount({ takesOver = false } = {}): Promise<LaunchState> {
    if (!unsubscribeFromSession) await restoreSession();
    const { account } = session.store.getState();
    if (!account) return { status: 'signedOut' };
    if (tabLock && !(await tabLock.acquireLock({ takesOver, onTakeover: handleTakeover }))) {
      return yieldToOtherTab();
    }
    return { status: 'open', accountServices: await openAccountServices(services, account) };
  }

  function openCurrentAccount(): Promise<void> {
    return runTransition(openAccount);
  }

  /** Deletes the signed-in account's database and key from this device. */
  function deleteLocalWorkspace({ signsOut = false } = {}): Promise<void> {
    return runTransition(async () => {
      const { account } = session.store.getState();
      if (account) await deleteWorkspaceDatabase(platform, account.address);
      if (signsOut) await session.signOut();
      return openAccount();
    });
  }

  return {
    store,
    openCurrentAccount,
    deleteLocalWorkspace,
    takeOverFromOtherTab: () => runTransition(() => openAccount({ takesOver: true })),
  };
}
