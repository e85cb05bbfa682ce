import type { AppPlatform } from '../platform/types';
import { createDeviceServices } from './createDeviceServices';
import { createLauncher } from './createLauncher';

export type AppServices = ReturnType<typeof createAppServices>;

export function createAppServices(platform: AppPlatform) {
  const deviceServices = createDeviceServices(platform);
  return { ...deviceServices, launcher: createLauncher(deviceServices) };
}
