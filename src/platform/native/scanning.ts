import { Vibration } from 'react-native';
import type { ScanningPlatform } from '../types/scanning';

export function createNativeScanningPlatform(): ScanningPlatform {
  return { signalCapture: () => Vibration.vibrate(40) };
}
