import type { AppPlatform } from '../types';
import { createNativeBasePlatform } from './base';
import { nativeCipher } from './cipher';
import { createCrashlyticsReporter } from './crashReporter';
import { sqlCipherDatabaseProvider } from './databases';
import { DatePicker } from './DatePicker';
import { keychainDeviceLock } from './deviceLock';
import { nativeFileAccess } from './files';
import { deleteTemporaryFiles } from './fileSystem';
import { nativeLargeFileAccess } from './largeFiles';
import { loadFont } from './loadFont';
import { notifeeNotifier } from './notifier';
import { PdfPreview } from './PdfPreview';
import { createNativeScanningPlatform } from './scanning';
import { keychainSecretStore } from './secrets';

export function createNativePlatform(serverUrl: string): AppPlatform {
  // Removes what an earlier run left behind when it was killed.
  void deleteTemporaryFiles();
  return {
    ...createNativeBasePlatform(serverUrl),
    ...createNativeScanningPlatform(),
    secrets: keychainSecretStore,
    databases: sqlCipherDatabaseProvider,
    files: nativeFileAccess,
    largeFiles: nativeLargeFileAccess,
    loadFont,
    cipher: nativeCipher,
    notifier: notifeeNotifier,
    crashReporter: createCrashlyticsReporter(),
    deviceLock: keychainDeviceLock,
    PdfPreview,
    DatePicker,
  };
}
