import { createStore } from 'zustand/vanilla';
import { type Clock, MINUTE_MS } from '../../domain/common/time';
import type { Unsubscribe } from '../../platform/types/base';
import type { AuthenticationPrompt, DeviceLock } from '../../platform/types/privacy';
import type { DeviceSettingsService } from './loadDeviceSettings';

const BACKGROUND_TIMEOUT_MS = MINUTE_MS;

interface AppLockOptions {
  deviceLock: DeviceLock | undefined;
  settings: DeviceSettingsService;
  clock: Clock;
  getPrompt(): AuthenticationPrompt;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export type AppLock = ReturnType<typeof startAppLock>;

/** Locks the app on launch and after BACKGROUND_TIMEOUT_MS away, and covers it while away. */
export function startAppLock(options: AppLockOptions) {
  const { deviceLock, settings, clock, getPrompt } = options;
  const isEnabled = () => deviceLock !== undefined && settings.store.getState().isAppLockEnabled;
  const store = createStore(() => ({ isLocked: isEnabled(), isInBackground: false }));
  let leftForegroundAt: number | null = null;
  let pendingAuthentication: Promise<boolean> | null = null;

  async function promptUser(): Promise<boolean> {
    // Removing the device's passcode requires that passcode, and must not lock its owner out.
    if (!deviceLock || !(await deviceLock.isAvailable())) return true;
    return deviceLock.authenticateUser(getPrompt());
  }

  function authenticateUser(): Promise<boolean> {
    pendingAuthentication ??= promptUser().finally(() => {
      pendingAuthentication = null;
    });
    return pendingAuthentication;
  }

  async function unlock(): Promise<void> {
    if (!(await authenticateUser())) return;
    // The system's prompt itself takes the app out of the foreground.
    leftForegroundAt &&= clock.now();
    store.setState({ isLocked: false });
  }

  async function setEnabled(isAppLockEnabled: boolean): Promise<void> {
    if (await authenticateUser()) await settings.saveSettings({ isAppLockEnabled });
  }

  const stop = options.subscribeToForeground(isInForeground => {
    // The absolute value, so that setting the clock back does not skip the lock.
    const backgroundDurationMs =
      leftForegroundAt === null ? 0 : Math.abs(clock.now() - leftForegroundAt);
    leftForegroundAt = isInForeground ? null : (leftForegroundAt ?? clock.now());
    const mustLock = isEnabled() && isInForeground && backgroundDurationMs >= BACKGROUND_TIMEOUT_MS;
    store.setState(({ isLocked }) => ({
      isLocked: isLocked || mustLock,
      isInBackground: isEnabled() && !isInForeground,
    }));
    if (mustLock) void unlock();
  });

  if (isEnabled()) void unlock();
  return { store, unlock, setEnabled, stop };
}
