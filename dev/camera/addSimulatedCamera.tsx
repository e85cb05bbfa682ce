import type { AppPlatform } from '../../src/platform/types';

export function addSimulatedCamera(platform: AppPlatform): AppPlatform {
  return platform;
}
