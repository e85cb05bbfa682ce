import type { ComponentType } from 'react';
import type { BasePlatform, KeyValueStore, Unsubscribe } from './base';
import type { Billing } from './billing';
import type { Cipher } from './cipher';
import type { FileAccess, FontLoader, PdfPreviewProps } from './files';
import type { LargeFileAccess } from './largeFiles';
import type { Notifier } from './notifier';
import type { CrashReporter, DeviceLock } from './privacy';
import type { ScanningPlatform } from './scanning';
import type { DatabaseProvider } from './storage';

export interface DatePickerProps {
  label: string;
  /** YYYY-MM-DD. */
  value: string;
  onChange(value: string): void;
}

/** Everything that an entry point hands to the instructor's app. */
export interface AppPlatform extends BasePlatform, ScanningPlatform {
  /** The device's keychain. Items never leave the device. */
  secrets: KeyValueStore;
  databases: DatabaseProvider;
  files: FileAccess;
  largeFiles: LargeFileAccess;
  loadFont: FontLoader;
  cipher: Cipher;
  notifier: Notifier;
  /** Without it, the plan page says how to get Pro from the server's operator. */
  billing?: Billing;
  /** Without it, Settings does not offer crash reports. */
  crashReporter?: CrashReporter;
  /** Without it, Settings does not offer the app lock. */
  deviceLock?: DeviceLock;
  /** Asks before the page unloads, until the returned function is called. Browser only. */
  guardUnload?(): Unsubscribe;
  PdfPreview: ComponentType<PdfPreviewProps>;
  /** An invisible control that covers its parent and opens the system's date picker. */
  DatePicker: ComponentType<DatePickerProps>;
}
