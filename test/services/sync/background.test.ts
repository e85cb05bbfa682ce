import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/common/time';
import { createScheduler } from '../../../src/services/sync/createScheduler';
import { startSyncService } from '../../../src/services/sync/startSyncService';
import { createSyncedPair, editStem, readStem } from '../../support/sync/createSyncedPair';

describe('scheduler', () => {
  afterEach(() => vi.useRealTimers());

  /** Returns the seconds between consecutive runs of a task that fails `failureCount` times. */
  async function measureDelays(failureCount: number, delayCount: number) {
    vi.useFakeTimers();
    const startTimes: number[] = [];
    const scheduler = createScheduler(async () => {
      if (startTimes.push(Date.now()) <= failureCount) throw new Error('Injected failure');
    });
    scheduler.requestRun();
    await vi.advanceTimersByTimeAsync(30 * MINUTE_MS);
    scheduler.stop();
    return startTimes
      .slice(1, delayCount + 1)
      .map((time, index) => (time - startTimes[index]) / SECOND_MS);
  }

  test('retries back off exponentially up to five minutes', async () => {
    expect(await measureDelays(Infinity, 10)).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('a success returns to the polling interval', async () => {
    expect(await measureDelays(2, 4)).toEqual([2, 4, 30, 30]);
  });
});

describe('sync service', () => {
  const expectState = (sync, expected) =>
    expect.poll(sync.store.getState, { timeout: 20 * SECOND_MS }).toMatchObject(expected);

  test('an offline edit is counted as waiting, and uploads after reconnecting', async () => {
    const { phone, laptop } = await createSyncedPair();
    let isOnline = false;
    const sync = await startSyncService({ ...phone.clientOptions, canReachServer: () => isOnline });
    onTestFinished(sync.stop);
    await editStem(phone, 'Offline edit');
    await expectState(sync, { queuedRecordCount: 1 });

    isOnline = true;
    sync.requestSync();
    await expectState(sync, { queuedRecordCount: 0 });
    await laptop.client.runRound();
    expect(await readStem(laptop)).toBe('Offline edit');
  });

  test('turning sync off does not wait for a server that never answers', async () => {
    const { phone } = await createSyncedPair();
    const sync = await startSyncService({
      ...phone.clientOptions,
      canReachServer: () => true,
      callEndpoint: () => new Promise(() => undefined),
    });
    onTestFinished(sync.stop);
    await expectState(sync, { isRunning: true });
    await sync.turnOff();
    expect(sync.store.getState()).toMatchObject({ isEnabled: false, error: null });
  });
});
