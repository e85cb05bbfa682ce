import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Language } from '../domain/common/language';
import type { KeyValueStore } from '../platform/types/base';

/** Choices that belong to this device. They are stored unencrypted. */
export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  appearance: 'system' | 'light' | 'dark';
  /** The course that the Bank, Live and Reports tabs show. */
  selectedCourseId: string | null;
  savesCleanSheetsAutomatically: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  appearance: 'system',
  selectedCourseId: null,
  savesCleanSheetsAutomatically: false,
};

export function createPreferencesStore(storage: KeyValueStore) {
  return createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
    }),
  );
}
