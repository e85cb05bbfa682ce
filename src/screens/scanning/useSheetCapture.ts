import { useRef, useState } from 'react';
import { createCaptureTrigger } from '../../domain/grading/captureTrigger';
import type { SheetResult } from '../../domain/grading/records';
import { isRepeatOf } from '../../domain/grading/repeatedScans';
import { STILL_DIMENSION } from '../../domain/grading/scanLimits';
import type { Point } from '../../domain/sheet/layout';
import { usePageReader } from '../../hooks/queries/scanning';
import { useAppServices } from '../../hooks/useAppServices';
import { useFeedback } from '../../hooks/useFeedback';
import type { SheetCameraHandle } from '../../platform/types/scanning';
import type { PageScan, ScanRefusal } from '../../services/scanning/createPageReader';

export type CameraHint = 'align' | 'holdStill' | 'reading' | 'showNext' | ScanRefusal;

/** Captures and reads a sheet once its markers hold still, and holds it in `scan` until it is dismissed. */
export function useSheetCapture(examId: string) {
  const { signalCapture } = useAppServices().platform;
  const { showError } = useFeedback();
  const readPage = usePageReader(examId);
  const cameraRef = useRef<SheetCameraHandle>(null);
  const triggerRef = useRef(createCaptureTrigger());
  const isBusyRef = useRef(false);
  /** The sheet that was saved last, for as long as it may still be in view. */
  const savedSheetRef = useRef<SheetResult | null>(null);
  const [hint, setHint] = useState<CameraHint>('align');
  const [scan, setScan] = useState<PageScan | null>(null);

  async function readStill(camera: SheetCameraHandle): Promise<PageScan | null> {
    const outcome = await readPage(await camera.captureStill(STILL_DIMENSION));
    if (!outcome.ok) {
      setHint(outcome);
      // Focus and light may improve; which exam a sheet belongs to will not.
      const isTransient = outcome.cause === 'markers-not-found' || outcome.cause === 'unreadable';
      if (isTransient) triggerRef.current = createCaptureTrigger();
      return null;
    }
    setHint('showNext');
    const isRepeat =
      savedSheetRef.current !== null && isRepeatOf(outcome.value.result, savedSheetRef.current);
    return isRepeat ? null : outcome.value;
  }

  async function captureSheet() {
    if (isBusyRef.current || !cameraRef.current) return;
    isBusyRef.current = true;
    const newScan = await readStill(cameraRef.current).catch(error => {
      // A capture fails when the camera closes under it, which is no error to show.
      if (cameraRef.current) showError(error);
      setHint('align');
      return null;
    });
    isBusyRef.current = newScan !== null;
    if (newScan) signalCapture();
    setScan(newScan);
  }

  function handleMarkers(markers: Point[] | null) {
    if (isBusyRef.current) return;
    const state = triggerRef.current(markers, Date.now());
    if (state === 'absent') savedSheetRef.current = null;
    if (!markers) setHint('align');
    if (state === 'steadying') setHint(current => (current === 'align' ? 'holdStill' : current));
    if (state === 'capture') void captureSheet();
  }

  return {
    cameraRef,
    hint,
    scan,
    handleMarkers,
    /** Takes whatever is in view, even the sheet that was just saved. */
    captureNow() {
      if (isBusyRef.current) return;
      savedSheetRef.current = null;
      setHint('reading');
      void captureSheet();
    },
    dismissScan({ wasSaved }: { wasSaved: boolean }) {
      savedSheetRef.current = wasSaved && scan ? scan.result : null;
      triggerRef.current = createCaptureTrigger();
      isBusyRef.current = false;
      setHint(wasSaved ? 'showNext' : 'align');
      setScan(null);
    },
  };
}

export type SheetCapture = ReturnType<typeof useSheetCapture>;
