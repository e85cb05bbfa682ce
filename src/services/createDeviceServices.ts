import { AppState } from 'react-native';
import { appTranslations } from '../i18n/appTranslations';
import type { AppPlatform } from '../platform/types';
import type { Unsubscribe } from '../platform/types/base';
import { createExportStore } from '../store/exportStore';
import { createSession } from './backend/createSession';
import { createBaseServices } from './createBaseServices';

export type DeviceServices = ReturnType<typeof createDeviceServices>;

function subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
  return () => subscription.remove();
}

/** Assembles the services of the instructor's app that exist before anyone signs in. */
export function createDeviceServices(platform: AppPlatform) {
  const baseServices = createBaseServices(platform, appTranslations);
  return {
    ...baseServices,
    platform,
    subscribeToForeground,
    session: createSession(baseServices.backend, platform.secrets),
    exportStore: createExportStore(),
  };
}
