import type { AppPlatform } from '../types';
import type { Unsubscribe } from '../types/base';
import { createWebBasePlatform } from './base';
import { webCipher } from './cipher';
import { DatePicker } from './DatePicker';
import { webFileAccess } from './files';
import { webLargeFileAccess } from './largeFiles';
import { loadFont } from './loadFont';
import { createWebNotifier } from './notifier';
import { PdfPreview } from './PdfPreview';
import { createWebScanningPlatform } from './scanning';
import { createWebSecretStore } from './secrets';
import { createWebDatabaseProvider } from './sqlite';

function guardUnload(): Unsubscribe {
  const preventUnload = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}

export function createWebPlatform(): AppPlatform {
  return {
    ...createWebBasePlatform(),
    ...createWebScanningPlatform(),
    secrets: createWebSecretStore(),
    databases: createWebDatabaseProvider(),
    files: webFileAccess,
    largeFiles: webLargeFileAccess,
    loadFont,
    cipher: webCipher,
    notifier: createWebNotifier(),
    guardUnload,
    PdfPreview,
    DatePicker,
  };
}
