import { useMemo } from 'react';
import { PlanLimitError } from '../domain/plan/plan';
import { describeError } from '../i18n/describeError';
import type { ConfirmationRequest } from '../store/confirmationStore';
import { useBaseServices } from './useBaseServices';

export function useFeedback() {
  const { i18n, toastStore, confirmationStore, upgradePromptStore } = useBaseServices();
  return useMemo(
    () => ({
      showSuccess(text: string): void {
        toastStore.setState({ toast: { text, tone: 'good' } });
      },
      /** Shows the upgrade prompt for a plan limit, and a toast for any other error. */
      showError(error: unknown): void {
        if (error instanceof PlanLimitError) upgradePromptStore.setState({ exceededLimit: error });
        else toastStore.setState({ toast: { text: describeError(error, i18n.t), tone: 'bad' } });
      },
      requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
        confirmationStore.getState().pending?.resolve(false);
        return new Promise(resolve =>
          confirmationStore.setState({ pending: { ...request, resolve } }),
        );
      },
    }),
    [i18n, toastStore, confirmationStore, upgradePromptStore],
  );
}
