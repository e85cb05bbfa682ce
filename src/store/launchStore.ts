import { createStore } from 'zustand/vanilla';
import type { AccountServices } from '../services/openAccountServices';

export type LaunchState =
  | { status: 'opening' }
  | { status: 'signedOut' }
  | { status: 'openInOtherTab' }
  | { status: 'open'; accountServices: AccountServices }
  | { status: 'failed'; error: unknown };

export function createLaunchStore() {
  return createStore<LaunchState>(() => ({ status: 'opening' }));
}
