import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import { getUniqueId } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { BasePlatform } from '../types/base';
import { FormScrollView, KeyboardInsetView } from './keyboardViews';
import { loadLottieView } from './loadLottieView';
import { QrScanner } from './QrScanner';

export function createNativeBasePlatform(serverUrl: string): BasePlatform {
  // By default NetInfo polls a third party's host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    preferences: AsyncStorage,
    getDeviceId: getUniqueId,
    getLanguageTag: () => getLocales()[0].languageTag,
    getRandomBytes: byteCount => globalThis.crypto.getRandomValues(new Uint8Array(byteCount)),
    subscribeToNetwork: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    keepScreenAwake() {
      activateKeepAwake();
      return deactivateKeepAwake;
    },
    openSystemSettings: () => Linking.openSettings(),
    loadLottieView,
    QrScanner,
    FormScrollView,
    KeyboardInsetView,
  };
}
