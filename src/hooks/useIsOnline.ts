import { useStore } from 'zustand';
import { useBaseServices } from './useBaseServices';

export function useIsOnline(): boolean {
  return useStore(useBaseServices().connectivityStore, state => state.isOnline);
}
