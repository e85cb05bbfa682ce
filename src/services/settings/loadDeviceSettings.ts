import { createStore } from 'zustand/vanilla';
import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from '../../domain/settings/deviceSettings';
import type { Replica } from '../workspace/openReplica';

export type DeviceSettingsService = Awaited<ReturnType<typeof loadDeviceSettings>>;

export async function loadDeviceSettings(replica: Replica) {
  const stored = await replica.readState('deviceSettings');
  const store = createStore<DeviceSettings>(() => ({ ...DEFAULT_DEVICE_SETTINGS, ...stored }));

  async function saveSettings(update: Partial<DeviceSettings>): Promise<void> {
    await replica.writeState({ deviceSettings: { ...store.getState(), ...update } });
    store.setState(update);
  }

  return { store, saveSettings };
}
