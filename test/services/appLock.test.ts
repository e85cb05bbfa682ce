import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/common/time';
import { loadDeviceSettings } from '../../src/services/settings/loadDeviceSettings';
import { startAppLock } from '../../src/services/settings/startAppLock';
import { createTestWorkspace } from '../support/createTestWorkspace';

/** Launches with the lock on. `device` decides how each prompt ends. */
async function launchApp(device = { hasPasscode: true, recognizesUser: true }) {
  const { replica, clock } = await createTestWorkspace();
  await (await loadDeviceSettings(replica)).saveSettings({ isAppLockEnabled: true });
  const settings = await loadDeviceSettings(replica);
  let setForeground;
  const appLock = startAppLock({
    settings,
    clock,
    getPrompt: () => ({ title: 'Unlock', cancel: 'Cancel' }),
    deviceLock: {
      isAvailable: async () => device.hasPasscode,
      authenticateUser: async () => device.recognizesUser,
    },
    subscribeToForeground(listener) {
      setForeground = listener;
      return () => undefined;
    },
  });
  await flushPromises();
  return { appLock, settings, clock, device, setForeground };
}

test.each([
  { recognizesUser: true, isLocked: false },
  { recognizesUser: false, isLocked: true },
])(
  'on launch, recognizesUser=$recognizesUser gives isLocked=$isLocked',
  async ({ recognizesUser, isLocked }) => {
    const { appLock } = await launchApp({ hasPasscode: true, recognizesUser });
    expect(appLock.store.getState().isLocked).toBe(isLocked);
  },
);

test('the app is covered as soon as it leaves the foreground', async () => {
  const { appLock, setForeground } = await launchApp();
  setForeground(false);
  expect(appLock.store.getState().isInBackground).toBe(true);
});

test.each([
  { backgroundDurationMs: 59 * SECOND_MS, isLocked: false },
  { backgroundDurationMs: MINUTE_MS, isLocked: true },
  { backgroundDurationMs: -5 * MINUTE_MS, isLocked: true },
])(
  'returning after $backgroundDurationMs ms gives isLocked=$isLocked',
  async ({ backgroundDurationMs, isLocked }) => {
    const { appLock, clock, device, setForeground } = await launchApp();
    device.recognizesUser = false;
    setForeground(false);
    clock.advanceBy(backgroundDurationMs);
    setForeground(true);
    await flushPromises();
    expect(appLock.store.getState()).toEqual({ isLocked, isInBackground: false });
  },
);

test('the lock cannot be turned off without authenticating', async () => {
  const { appLock, settings, device } = await launchApp();
  device.recognizesUser = false;
  await appLock.setEnabled(false);
  expect(settings.store.getState().isAppLockEnabled).toBe(true);
});

test('removing the device passcode does not lock the user out', async () => {
  const { appLock } = await launchApp({ hasPasscode: false, recognizesUser: false });
  expect(appLock.store.getState().isLocked).toBe(false);
});
