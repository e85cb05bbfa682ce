import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import { redactError } from '../../domain/settings/redactError';
import type { CrashReporter } from '../types/privacy';

/** Returns undefined in a build without Firebase's configuration files. */
export function createCrashlyticsReporter(): CrashReporter | undefined {
  if (getApps().length === 0) return undefined;
  const crashlytics = getCrashlytics();

  // getCrashlytics installs a global handler that uploads the error's message.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(
      crashlytics.isCrashlyticsCollectionEnabled ? redactError(error) : error,
      isFatal,
    ),
  );

  return {
    async setCollectionEnabled(isEnabled) {
      // Crashlytics stores reports while collection is off, and would send them once it is on.
      if (!crashlytics.isCrashlyticsCollectionEnabled) await deleteUnsentReports(crashlytics);
      await setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
    reportError(error) {
      if (crashlytics.isCrashlyticsCollectionEnabled) recordError(crashlytics, redactError(error));
    },
  };
}
