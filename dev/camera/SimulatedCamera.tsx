import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../src/domain/common/time';
import { PREVIEW_FRAMES_PER_SECOND } from '../../src/domain/grading/captureTrigger';
import { useAccountServices } from '../../src/hooks/useAccountServices';
import { useAppServices } from '../../src/hooks/useAppServices';
import { useFeedback } from '../../src/hooks/useFeedback';
import type { ScreenProps } from '../../src/navigation/params';
import type { SheetCameraProps } from '../../src/platform/types/scanning';
import { BACKGROUND_LEVEL } from '../sheets/photographSheet';
import type { SimulatedFrame } from './photographNextSheet';

/** How long the desk is empty before the next sheet is laid down. */
const SHEET_SWAP_MS = 1000;
const DESK_COLOR = `rgb(${BACKGROUND_LEVEL}, ${BACKGROUND_LEVEL}, ${BACKGROUND_LEVEL})`;
const EMPTY_DESK = {
  width: 480,
  height: 640,
  pixels: new Uint8Array(480 * 640).fill(BACKGROUND_LEVEL),
};

/** Shows the open exam's unscanned sheets one after another. They go through the real reader. */
export function SimulatedCamera({
  ref,
  isPaused,
  isTorchOn,
  onMarkers,
  onReady,
  skipCount,
}: SheetCameraProps & { skipCount: number }) {
  const { examId } = useRoute<ScreenProps<'Scanner'>['route']>().params;
  const { workspace } = useAccountServices();
  const { images } = useAppServices().platform;
  const { showError } = useFeedback();
  const [frame, setFrame] = useState<SimulatedFrame | null>(null);
  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));
  const reportMarkers = useEffectEvent(() => onMarkers(frame?.markers ?? null));
  useImperativeHandle(ref, () => ({ captureStill: async () => frame?.image ?? EMPTY_DESK }), [
    frame,
  ]);
  useEffect(() => reportReady(), []);

  useEffect(() => {
    if (isPaused) return;
    let isCurrent = true;
    async function showNextSheet() {
      const { photographNextSheet } = await import('./photographNextSheet');
      const nextFrame = await photographNextSheet(workspace, images, examId, skipCount);
      if (isCurrent) setFrame(nextFrame);
    }
    const swapTimer = setTimeout(() => showNextSheet().catch(showError), SHEET_SWAP_MS);
    const frameTimer = setInterval(() => reportMarkers(), SECOND_MS / PREVIEW_FRAMES_PER_SECOND);
    return () => {
      isCurrent = false;
      clearTimeout(swapTimer);
      clearInterval(frameTimer);
      setFrame(null);
    };
  }, [isPaused, workspace, images, examId, skipCount, showError]);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: DESK_COLOR }]}>
      {frame && (
        <Image
          source={{ uri: frame.uri }}
          resizeMode="contain"
          style={{ flex: 1, margin: 12, opacity: isTorchOn ? 1 : 0.88 }}
        />
      )}
    </View>
  );
}
