import { createStore } from 'zustand/vanilla';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** When set, the user must type this text before confirming. */
  requiredText?: string;
}

export interface PendingConfirmation extends ConfirmationRequest {
  resolve(isConfirmed: boolean): void;
}

export function createConfirmationStore() {
  return createStore<{ pending: PendingConfirmation | null }>(() => ({ pending: null }));
}
