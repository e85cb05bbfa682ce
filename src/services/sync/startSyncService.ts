import { Mutex } from 'async-mutex';
import { createSyncStore } from '../../store/syncStore';
import { createCancellableCalls } from './createCancellableCalls';
import { createScheduler } from './createScheduler';
import { createSyncClient, type SyncClientOptions } from './createSyncClient';
import { readSyncProgress } from './readSyncProgress';

/** Edits within this time share one refresh of the counts, and one round. */
const BATCH_DELAY_MS = 300;

interface SyncServiceOptions extends SyncClientOptions {
  /** False while the device is offline or the session has expired. */
  canReachServer(): boolean;
}

export type SyncService = Awaited<ReturnType<typeof startSyncService>>;

/** Syncs in the background while sync is on, and publishes its state in `store`. */
export async function startSyncService(options: SyncServiceOptions) {
  const { replica, canReachServer } = options;
  const { callEndpoint, cancelCallsDuring } = createCancellableCalls(options.callEndpoint);
  const client = createSyncClient({ ...options, callEndpoint });
  const store = createSyncStore(await readSyncProgress(replica));
  const mutex = new Mutex();
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let hasNewChanges = false;

  const refreshProgress = async () => store.setState(await readSyncProgress(replica));

  const scheduler = createScheduler(async shouldPauseFiles => {
    if (!store.getState().isEnabled || !canReachServer()) return;
    await mutex.runExclusive(async () => {
      store.setState({ isRunning: true });
      try {
        const outcome = await client.runRound({ shouldPauseFiles, onProgress: scheduleBatch });
        store.setState({ ...outcome, error: null });
      } catch (error) {
        store.setState({ error });
        throw error;
      } finally {
        await refreshProgress().finally(() => store.setState({ isRunning: false }));
      }
    });
  });

  async function flushBatch(): Promise<void> {
    const hadNewChanges = hasNewChanges;
    batchTimer = undefined;
    hasNewChanges = false;
    await refreshProgress();
    if (hadNewChanges && store.getState().queuedRecordCount > 0) scheduler.requestRun();
  }

  function scheduleBatch(): void {
    batchTimer ??= setTimeout(
      () => flushBatch().catch(error => store.setState({ error })),
      BATCH_DELAY_MS,
    );
  }

  const unsubscribe = replica.subscribeToChanges(() => {
    const { isEnabled, pendingDownloadCount } = store.getState();
    if (!isEnabled && pendingDownloadCount === 0) return;
    hasNewChanges = true;
    scheduleBatch();
  });

  async function changeLink<Value>(change: () => Promise<Value>): Promise<Value> {
    const value = await mutex.runExclusive(change);
    store.setState({ ...(await readSyncProgress(replica)), error: null });
    scheduler.requestRun();
    return value;
  }

  scheduler.requestRun();

  return {
    store,
    requestSync: scheduler.requestRun,
    turnOn: () => changeLink(client.linkWithKnownCode),
    turnOnWithCode: (code: string) => changeLink(() => client.linkWithEnteredCode(code)),
    turnOff: () => cancelCallsDuring(() => changeLink(() => client.removeLink())),
    async stop(): Promise<void> {
      unsubscribe();
      scheduler.stop();
      await cancelCallsDuring(() => mutex.waitForUnlock());
      clearTimeout(batchTimer);
    },
  };
}
