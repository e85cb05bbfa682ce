import type { ScanningPlatform } from '../types/scanning';

export function createWebScanningPlatform(): ScanningPlatform {
  return { signalCapture: () => navigator.vibrate?.(40) };
}
