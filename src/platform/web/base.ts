import { Fragment } from 'react';
import { ScrollView } from 'react-native';
import type { BasePlatform, KeyValueStore, Unsubscribe } from '../types/base';
import { getDeviceId } from './getDeviceId';
import { loadLottieView } from './loadLottieView';
import { QrScanner } from './QrScanner';

const localStorageStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

function subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
  const controller = new AbortController();
  const notifyListener = () => listener(navigator.onLine);
  window.addEventListener('online', notifyListener, { signal: controller.signal });
  window.addEventListener('offline', notifyListener, { signal: controller.signal });
  notifyListener();
  return () => controller.abort();
}

function keepScreenAwake(): Unsubscribe {
  // The browser releases a wake lock when the tab is hidden, and refuses one until it is visible.
  const requestLock = () => navigator.wakeLock?.request('screen').catch(() => null);
  let lock = requestLock();
  const renewLock = () => {
    lock = requestLock();
  };
  document.addEventListener('visibilitychange', renewLock);
  return () => {
    document.removeEventListener('visibilitychange', renewLock);
    void lock?.then(sentinel => sentinel?.release());
  };
}

export function createWebBasePlatform(): BasePlatform {
  return {
    serverUrl: window.location.origin,
    preferences: localStorageStore,
    getDeviceId,
    getLanguageTag: () => navigator.language,
    setDocumentLanguage: languageTag => document.documentElement.setAttribute('lang', languageTag),
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    subscribeToNetwork,
    keepScreenAwake,
    loadLottieView,
    QrScanner,
    // A browser moves focused fields above its keyboard by itself.
    FormScrollView: ScrollView,
    KeyboardInsetView: Fragment,
  };
}
