import { appTranslations } from '../i18n/appTranslations';
import type { AppPlatform } from '../platform/types';
import { createExportStore } from '../store/exportStore';
import { createSession } from './backend/createSession';
import { createBaseServices } from './createBaseServices';

export type AppServices = ReturnType<typeof createAppServices>;

/** Assembles the services of the instructor's app that exist before anyone signs in. */
export function createAppServices(platform: AppPlatform) {
  const baseServices = createBaseServices(platform, appTranslations);
  return {
    ...baseServices,
    platform,
    session: createSession(baseServices.backend, platform.secrets),
    exportStore: createExportStore(),
  };
}
