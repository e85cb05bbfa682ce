import { Vibration } from 'react-native';
import type { ScanningPlatform } from '../types/scanning';
import { nativeImageCodec } from './imageCodec';
import { SheetCamera } from './SheetCamera';

const VIBRATION_MS = 40;

export function createNativeScanningPlatform(): ScanningPlatform {
  return {
    SheetCamera,
    images: nativeImageCodec,
    signalCapture: () => Vibration.vibrate(VIBRATION_MS),
  };
}
