import { useEffect, useEffectEvent, useRef } from 'react';
import { waitForDelay } from '../../domain/common/time';
import type { QrScannerProps } from '../types/base';
import { CameraVideo } from './CameraVideo';
import { useCameraStream } from './useCameraStream';

const SCAN_INTERVAL_MS = 200;
const CAMERA_CONSTRAINTS = { facingMode: 'environment', width: { ideal: 1280 } };

function captureFrame(video: HTMLVideoElement | null, canvas: HTMLCanvasElement): ImageData | null {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || !video?.videoWidth) return null;
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  context.drawImage(video, 0, 0);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

export function QrScanner({ onScan, onFailure }: QrScannerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportScan = useEffectEvent(onScan);
  const reportFailure = useEffectEvent(onFailure);
  useCameraStream(videoRef, CAMERA_CONSTRAINTS, onFailure);

  useEffect(() => {
    let isMounted = true;
    async function scanFrames() {
      const { default: decodeQr } = await import('jsqr');
      const canvas = document.createElement('canvas');
      while (isMounted) {
        const frame = captureFrame(videoRef.current, canvas);
        const code =
          frame &&
          decodeQr(frame.data, frame.width, frame.height, { inversionAttempts: 'dontInvert' });
        if (code?.data) reportScan(code.data);
        await waitForDelay(SCAN_INTERVAL_MS);
      }
    }
    scanFrames().catch(() => reportFailure('unavailable'));
    return () => {
      isMounted = false;
    };
  }, []);

  return <CameraVideo ref={videoRef} />;
}
