import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { Resource } from 'i18next';
import { AppState } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { resolveLanguage } from '../domain/common/language';
import { createI18n } from '../i18n/createI18n';
import type { BasePlatform } from '../platform/types/base';
import { createConfirmationStore } from '../store/confirmationStore';
import { createConnectivityStore } from '../store/connectivityStore';
import { createPreferencesStore } from '../store/preferencesStore';
import { createToastStore } from '../store/toastStore';
import { createUpgradePromptStore } from '../store/upgradePromptStore';
import { createBackend } from './backend/createBackend';

export type BaseServices = ReturnType<typeof createBaseServices>;

/** Assembles what the student pages and the instructor's app share. Lives as long as the app. */
export function createBaseServices(platform: BasePlatform, translations: Resource) {
  const preferencesStore = createPreferencesStore(platform.preferences);
  const getLanguage = () =>
    preferencesStore.getState().language ?? resolveLanguage(platform.getLanguageTag());
  const i18n = createI18n(translations, getLanguage());
  platform.setDocumentLanguage?.(getLanguage());
  i18n.on('languageChanged', language => platform.setDocumentLanguage?.(language));
  preferencesStore.subscribe(() => {
    if (i18n.language !== getLanguage()) void i18n.changeLanguage(getLanguage());
  });

  const connectivityStore = createConnectivityStore();
  platform.subscribeToNetwork(isOnline => {
    connectivityStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
  AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));

  // Offline, a call fails at once with "Connection needed" instead of pausing.
  const queryCache = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });

  return {
    platform,
    i18n,
    queryCache,
    backend: createBackend({ serverUrl: platform.serverUrl, getLanguage }),
    createId: (): string => createUuid({ random: platform.getRandomBytes(16) }),
    preferencesStore,
    connectivityStore,
    toastStore: createToastStore(),
    confirmationStore: createConfirmationStore(),
    upgradePromptStore: createUpgradePromptStore(),
  };
}
