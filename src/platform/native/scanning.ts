import { Vibration } from 'react-native';
import type { ScanningPlatform } from '../types/scanning';
import { nativeImageCodec } from './imageCodec';

export function createNativeScanningPlatform(): ScanningPlatform {
  return { images: nativeImageCodec, signalCapture: () => Vibration.vibrate(40) };
}
