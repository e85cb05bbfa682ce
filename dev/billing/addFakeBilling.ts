import type { AppPlatform } from '../../src/platform/types';

export function addFakeBilling(platform: AppPlatform): AppPlatform {
  return platform;
}
