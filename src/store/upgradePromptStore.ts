import { createStore } from 'zustand/vanilla';
import type { PlanLimitError } from '../domain/plan/plan';

export function createUpgradePromptStore() {
  return createStore<{ exceededLimit: PlanLimitError | null }>(() => ({ exceededLimit: null }));
}
