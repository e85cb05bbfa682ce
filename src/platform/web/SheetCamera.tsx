import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { SECOND_MS, waitForDelay } from '../../domain/common/time';
import { PREVIEW_FRAMES_PER_SECOND } from '../../domain/grading/captureTrigger';
import type { GreyImage } from '../../domain/image/greyImage';
import { limitSize } from '../../domain/image/picture';
import { findMarkers } from '../../domain/sheet/findMarkers';
import type { SheetCameraProps } from '../types/scanning';
import { CameraVideo } from './CameraVideo';
import { drawGreyImage } from './canvas';
import { useCameraStream } from './useCameraStream';

const PREVIEW_DIMENSION = 960;
// `resizeMode` stops the browser from cropping the sensor's picture to the ideal shape.
const CAMERA_CONSTRAINTS = {
  facingMode: 'environment',
  resizeMode: 'none',
  width: { ideal: 1920 },
  height: { ideal: 1440 },
};

async function captureFrame(
  video: HTMLVideoElement | null,
  maxDimension: number,
): Promise<GreyImage> {
  if (!video?.videoWidth) throw new Error('The camera has not delivered a frame');
  return drawGreyImage(
    video,
    limitSize({ width: video.videoWidth, height: video.videoHeight }, maxDimension),
  );
}

/** TypeScript's DOM types omit `torch`, which the Image Capture specification adds. */
function hasTorch(track: MediaStreamTrack): boolean {
  const capabilities = track.getCapabilities?.() ?? {};
  return 'torch' in capabilities && Boolean(capabilities.torch);
}

export function SheetCamera({
  ref,
  isPaused,
  isTorchOn,
  onMarkers,
  onReady,
  onFailure,
}: SheetCameraProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const track = useCameraStream(videoRef, CAMERA_CONSTRAINTS, onFailure);
  const reportReady = useEffectEvent(onReady);
  const reportMarkers = useEffectEvent(onMarkers);
  const reportFailure = useEffectEvent(onFailure);
  useImperativeHandle(
    ref,
    () => ({ captureStill: maxDimension => captureFrame(videoRef.current, maxDimension) }),
    [],
  );

  useEffect(() => {
    if (track) reportReady({ hasTorch: hasTorch(track) });
  }, [track]);

  useEffect(() => {
    if (!track || !hasTorch(track)) return;
    const torchConstraint = { torch: isTorchOn } as MediaTrackConstraintSet;
    track
      .applyConstraints({ ...CAMERA_CONSTRAINTS, advanced: [torchConstraint] })
      .catch(() => reportReady({ hasTorch: false }));
  }, [track, isTorchOn]);

  useEffect(() => {
    if (!track || isPaused) return;
    let isSearching = true;
    async function searchFrames() {
      while (isSearching) {
        if (videoRef.current?.videoWidth) {
          reportMarkers(findMarkers(await captureFrame(videoRef.current, PREVIEW_DIMENSION)));
        }
        await waitForDelay(SECOND_MS / PREVIEW_FRAMES_PER_SECOND);
      }
    }
    searchFrames().catch(() => reportFailure('unavailable'));
    return () => {
      isSearching = false;
    };
  }, [track, isPaused]);

  return <CameraVideo ref={videoRef} />;
}
