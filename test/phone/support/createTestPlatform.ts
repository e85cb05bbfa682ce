import { randomBytes, randomUUID, webcrypto } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { jest } from '@jest/globals';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import { DEMO_ADDRESS } from '../../../dev/demo/demoAccount';
import { createSubtleCipher } from '../../../src/platform/createSubtleCipher';
import { wrapWasmDatabase } from '../../../src/platform/web/sqlite/wrapWasmDatabase';
import { createMemoryStore } from '../../support/createMemoryStore';
import { nodeImageCodec } from '../../support/nodeImageCodec';

const getRandomBytes = (byteCount: number) => new Uint8Array(randomBytes(byteCount));

/** A platform whose keychain already holds the demo account's credentials. */
export async function createSignedInPlatform() {
  const platform = createTestPlatform();
  const account = {
    id: randomUUID(),
    address: DEMO_ADDRESS,
    plan: { tier: 'pro', expiresAt: null },
  };
  await platform.secrets.setItem(
    'credentials',
    JSON.stringify({ account, accessToken: '', refreshToken: '' }),
  );
  return platform;
}

export function createTestPlatform() {
  return {
    serverUrl: 'https://marksheaf.test',
    preferences: createMemoryStore(),
    secrets: createMemoryStore(),
    databases: {
      hasDatabase: async () => false,
      openDatabase: async () => wrapWasmDatabase(new globalThis.sqlite.oo1.DB(':memory:')),
    },
    cipher: createSubtleCipher(webcrypto.subtle, getRandomBytes),
    images: nodeImageCodec,
    notifier: {
      deliversWhileClosed: true,
      requestPermission: async () => true,
      scheduleNotification: async () => undefined,
      cancelNotification: async () => undefined,
      listScheduledIds: async () => [],
    },
    deviceLock: { isAvailable: async () => true, authenticateUser: async () => true },
    crashReporter: { setCollectionEnabled: async () => undefined, reportError: jest.fn() },
    getRandomBytes,
    getDeviceId: async () => 'test-phone',
    getLanguageTag: () => 'en-GB',
    subscribeToNetwork: () => () => undefined,
    keepScreenAwake: () => () => undefined,
    loadFont: async fileName => new Uint8Array(readFileSync(`src/assets/fonts/${fileName}`)),
    loadLottieView: async () => View,
    FormScrollView: ScrollView,
    KeyboardInsetView: Fragment,
    DatePicker: View,
    PdfPreview: View,
    QrScanner: View,
    SheetCamera: View,
  };
}
