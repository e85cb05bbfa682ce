import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type FormatFilter,
  runAtTargetFps,
  useCameraFormat,
  useFrameProcessor,
} from 'react-native-vision-camera';
import { useRunOnJS, useSharedValue } from 'react-native-worklets-core';
import { useResizePlugin } from 'vision-camera-resize-plugin';
import { PREVIEW_FRAMES_PER_SECOND } from '../../domain/grading/captureTrigger';
import { convertToGrey } from '../../domain/image/convertPixels';
import { findMarkers } from '../../domain/sheet/findMarkers';
import type { Point } from '../../domain/sheet/layout';
import type { SheetCameraProps } from '../types/scanning';
import { consumeTemporaryImage } from './bitmaps';
import { toFilePath } from './fileSystem';
import { useBackCamera, useIsAppActive } from './useBackCamera';

/** The smallest frame that the marker search is made for. Each pixel costs time without a JIT. */
const PREVIEW_SHORT_SIDE = 480;
/** 4:3 uses the whole sensor, and is the closest shape to a sheet's. */
const FORMAT_FILTERS: FormatFilter[] = [
  { videoAspectRatio: 4 / 3 },
  { photoAspectRatio: 4 / 3 },
  { photoResolution: { width: 2560, height: 1920 } },
  { videoResolution: { width: 1440, height: 1080 } },
];

/** Searches preview frames on the camera's thread. Only the four points cross to the JS thread. */
function useMarkerSearch({ isPaused, onMarkers }: SheetCameraProps) {
  const { resize } = useResizePlugin();
  // A shared value, because removing the frame processor would restart the camera session.
  const isSearching = useSharedValue(!isPaused);
  const listenerRef = useRef(onMarkers);
  useEffect(() => {
    isSearching.value = !isPaused;
    listenerRef.current = onMarkers;
  });
  const reportMarkers = useRunOnJS((markersJson: string) => {
    listenerRef.current(JSON.parse(markersJson) as Point[] | null);
  }, []);

  return useFrameProcessor(
    frame => {
      'worklet';
      if (!isSearching.value) return;
      runAtTargetFps(PREVIEW_FRAMES_PER_SECOND, () => {
        'worklet';
        const ratio = PREVIEW_SHORT_SIDE / Math.min(frame.width, frame.height);
        const scale = {
          width: Math.round(frame.width * ratio),
          height: Math.round(frame.height * ratio),
        };
        const rgba = resize(frame, { scale, pixelFormat: 'rgba', dataType: 'uint8' });
        // An array would arrive as a host object that lacks some array methods.
        void reportMarkers(JSON.stringify(findMarkers(convertToGrey(rgba, scale, 0))));
      });
    },
    [isSearching, resize, reportMarkers],
  );
}

export function SheetCamera(props: SheetCameraProps) {
  const { ref, isTorchOn, onReady, onFailure } = props;
  const cameraRef = useRef<Camera>(null);
  const device = useBackCamera(onFailure);
  const format = useCameraFormat(device, FORMAT_FILTERS);
  const isAppActive = useIsAppActive();
  const frameProcessor = useMarkerSearch(props);
  useImperativeHandle(
    ref,
    () => ({
      async captureStill(maxDimension) {
        if (!cameraRef.current) throw new Error('The camera is not mounted');
        const { path } = await cameraRef.current.takePhoto({ enableShutterSound: false });
        return consumeTemporaryImage(toFilePath(path), maxDimension);
      },
    }),
    [],
  );

  if (!device) return null;
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      format={format}
      isActive={isAppActive}
      photo
      photoQualityBalance="speed"
      pixelFormat="yuv"
      frameProcessor={frameProcessor}
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      onInitialized={() => onReady({ hasTorch: device.hasTorch })}
      onError={() => onFailure('unavailable')}
    />
  );
}
