import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { PlanLimitError } from '../../domain/plan/plan';
import { useFeedback } from '../useFeedback';

export interface ActionOptions {
  /** Set when the screen shows `error` itself. A plan limit still opens the upgrade prompt. */
  showsErrorInline?: boolean;
}

/**
 * A mutation whose failure is always shown to the user. `mutate` is ignored while an earlier call
 * is in flight, so that a double tap runs once; `mutateAsync` is never ignored.
 */
export function useAction<Output, Input = void>(
  runAction: (input: Input) => Promise<Output>,
  { showsErrorInline = false }: ActionOptions = {},
) {
  const { showError } = useFeedback();
  const isInFlight = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => runAction(input),
    onError(error) {
      if (!showsErrorInline || error instanceof PlanLimitError) showError(error);
    },
    onSettled() {
      isInFlight.current = false;
    },
  });
  const mutate: typeof mutation.mutate = (...parameters) => {
    if (isInFlight.current) return;
    isInFlight.current = true;
    mutation.mutate(...parameters);
  };
  return { ...mutation, mutate };
}
