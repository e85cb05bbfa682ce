import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Preferences } from '../store/preferencesStore';
import { useBaseServices } from './useBaseServices';

export function usePreference<Name extends keyof Preferences>(name: Name) {
  const { preferencesStore } = useBaseServices();
  const value = useStore(preferencesStore, preferences => preferences[name]);
  const setValue = useCallback(
    (updated: Preferences[Name]) => void preferencesStore.setState({ [name]: updated }),
    [preferencesStore, name],
  );
  return [value, setValue] as const;
}
