import { createStore } from 'zustand/vanilla';

export function createConnectivityStore() {
  return createStore(() => ({ isOnline: true }));
}
