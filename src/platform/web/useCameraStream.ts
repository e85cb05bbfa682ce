import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import type { CameraFailure } from '../types/base';

function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Rejects on a plain-http page too, where `navigator.mediaDevices` is undefined. */
async function openStream(constraints: MediaTrackConstraints): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: constraints });
}

/**
 * Plays the camera in `videoRef` while mounted, and returns its track once it is open.
 * `constraints` must keep its identity between renders.
 */
export function useCameraStream(
  videoRef: RefObject<HTMLVideoElement | null>,
  constraints: MediaTrackConstraints,
  onFailure: (failure: CameraFailure) => void,
): MediaStreamTrack | null {
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    let isMounted = true;
    const opening = openStream(constraints).then(
      stream => {
        if (isMounted && videoRef.current) {
          const [videoTrack] = stream.getVideoTracks();
          videoTrack.addEventListener('ended', () => reportFailure('unavailable'));
          videoRef.current.srcObject = stream;
          setTrack(videoTrack);
        }
        return stream;
      },
      (error: Error) => {
        if (isMounted) reportFailure(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
        return null;
      },
    );
    return () => {
      isMounted = false;
      void opening.then(stream => stream && stopStream(stream));
    };
  }, [videoRef, constraints]);

  return track;
}
