import type { ScanningPlatform } from '../types/scanning';
import { webImageCodec } from './imageCodec';

export function createWebScanningPlatform(): ScanningPlatform {
  return { images: webImageCodec, signalCapture: () => navigator.vibrate?.(40) };
}
