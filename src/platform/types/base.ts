import type { LottieViewProps } from 'lottie-react-native';
import type { ComponentType, PropsWithChildren } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface KeyValueStore {
  /** Resolves null only when `key` is absent. A failed read rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Unsubscribe = () => void;

export type CameraFailure = 'denied' | 'unavailable';

export interface QrScannerProps {
  /** Called for every frame that shows a code, so the same `text` arrives repeatedly. */
  onScan(text: string): void;
  onFailure(failure: CameraFailure): void;
}

/** What both the student pages and the instructor's app need from the device. */
export interface BasePlatform {
  /** The server's origin, with no trailing slash. */
  serverUrl: string;
  /** Unencrypted; never holds workspace data. */
  preferences: KeyValueStore;
  getDeviceId(): Promise<string>;
  getLanguageTag(): string;
  /** Tells the browser and its screen readers the page's language. Absent on a phone. */
  setDocumentLanguage?(languageTag: string): void;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** Calls `listener` with the current state, and on every change. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Keeps the display on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** Opens the app's page in the system settings. Absent in a browser, which has no such link. */
  openSystemSettings?(): Promise<void>;
  /** Asynchronous, because a browser downloads the player on first use. */
  loadLottieView(): Promise<ComponentType<LottieViewProps>>;
  /** Fills its parent with the rear camera's picture, asking for permission when it mounts. */
  QrScanner: ComponentType<QrScannerProps>;
  /** A scroll view that keeps the focused field above the keyboard. */
  FormScrollView: ComponentType<ScrollViewProps>;
  /** Fills its parent, less the height of the keyboard. */
  KeyboardInsetView: ComponentType<PropsWithChildren>;
}
