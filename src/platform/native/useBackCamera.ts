import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import {
  type CameraDevice,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import type { CameraFailure, Unsubscribe } from '../types/base';

/** Android lists its cameras asynchronously, so the list can be empty just after launch. */
const DEVICE_DISCOVERY_TIMEOUT_MS = 3000;

/** Asks for camera permission on mount, and returns the rear camera once it may be used. */
export function useBackCamera(
  onFailure: (failure: CameraFailure) => void,
): CameraDevice | undefined {
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (hasPermission) return;
    requestPermission().then(
      isGranted => !isGranted && reportFailure('denied'),
      () => reportFailure('unavailable'),
    );
  }, [hasPermission, requestPermission]);

  useEffect(() => {
    if (!hasPermission || device) return;
    const timer = setTimeout(() => reportFailure('unavailable'), DEVICE_DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasPermission, device]);

  return hasPermission ? device : undefined;
}

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** For a Camera's `isActive`: the session must stop while the app is in the background. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}
