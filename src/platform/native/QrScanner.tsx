import { StyleSheet } from 'react-native';
import { Camera, useCodeScanner } from 'react-native-vision-camera';
import type { QrScannerProps } from '../types/base';
import { useBackCamera, useIsAppActive } from './useBackCamera';

export function QrScanner({ onScan, onFailure }: QrScannerProps) {
  const device = useBackCamera(onFailure);
  const isAppActive = useIsAppActive();
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: ([code]) => code?.value && onScan(code.value),
  });
  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isAppActive}
      codeScanner={codeScanner}
      // The default SurfaceView ignores the rounded corners and the opacity of its parents.
      androidPreviewViewType="texture-view"
      enableZoomGesture
      onError={() => onFailure('unavailable')}
    />
  );
}
