import { createStore } from 'zustand/vanilla';

export interface ToastMessage {
  text: string;
  tone: 'good' | 'bad';
}

export function createToastStore() {
  return createStore<{ toast: ToastMessage | null }>(() => ({ toast: null }));
}
