import type { AppPlatform } from '../types';
import { createNativeBasePlatform } from './base';
import { sqlCipherDatabaseProvider } from './databases';
import { DatePicker } from './DatePicker';
import { nativeFileAccess } from './files';
import { deleteTemporaryFiles } from './fileSystem';
import { loadFont } from './loadFont';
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
    loadFont,
    PdfPreview,
    DatePicker,
  };
}
