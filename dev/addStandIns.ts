import type { AppPlatform } from '../src/platform/types';
import { addFakeBilling } from './billing/addFakeBilling';
import { addSimulatedCamera } from './camera/addSimulatedCamera';

export function addStandIns(platform: AppPlatform): AppPlatform {
  return addFakeBilling(addSimulatedCamera(platform));
}
