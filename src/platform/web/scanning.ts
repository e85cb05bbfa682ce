import type { ScanningPlatform } from '../types/scanning';
import { webImageCodec } from './imageCodec';
import { SheetCamera } from './SheetCamera';

const VIBRATION_MS = 40;
const BEEP = { frequency: 1200, gain: 0.08, seconds: 0.07 };

/** For laptops and iPhones, whose browsers cannot vibrate. */
function playBeep(): void {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context, { frequency: BEEP.frequency });
  oscillator.connect(new GainNode(context, { gain: BEEP.gain })).connect(context.destination);
  oscillator.start();
  oscillator.stop(context.currentTime + BEEP.seconds);
  // A context that the autoplay policy suspends never fires `ended`.
  setTimeout(() => context.close(), 1000);
}

function signalCapture(): void {
  if (navigator.userActivation?.hasBeenActive === false) return;
  navigator.vibrate?.(VIBRATION_MS);
  playBeep();
}

export function createWebScanningPlatform(): ScanningPlatform {
  return { SheetCamera, images: webImageCodec, signalCapture };
}
