import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { DeviceSettings } from '../../domain/settings/deviceSettings';
import { loadPrintSettings, savePrintSettings } from '../../services/settings/printSettings';
import { UserFacingError } from '../../services/userFacingError';
import { useAccountServices } from '../useAccountServices';
import { useAppServices } from '../useAppServices';
import { useAction } from './useAction';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function usePrintSettings() {
  return useWorkspaceQuery({
    key: ['settings', 'print'],
    kinds: ['printSettings'],
    load: loadPrintSettings,
  });
}

export function useSavePrintSettings() {
  return useWorkspaceAction(savePrintSettings);
}

export function useDeviceSettings(): DeviceSettings {
  return useStore(useAccountServices().settings.store);
}

/** Turns one setting on or off, after whatever the system must ask first. */
export function useSetDeviceSetting(name: keyof DeviceSettings) {
  const { notifier } = useAppServices().platform;
  const { settings, appLock } = useAccountServices();
  return useAction(async (isEnabled: boolean) => {
    if (name === 'isAppLockEnabled') return appLock.setEnabled(isEnabled);
    if (name === 'remindsOnExamDay' && isEnabled && !(await notifier.requestPermission())) {
      throw new UserFacingError('settings.reminders.denied');
    }
    return settings.saveSettings({ [name]: isEnabled });
  });
}

export function useIsDeviceLockAvailable(): boolean {
  const { deviceLock } = useAppServices().platform;
  const { data = false } = useQuery({
    queryKey: ['settings', 'deviceLock'],
    queryFn: async () => (await deviceLock?.isAvailable()) ?? false,
  });
  return data;
}
