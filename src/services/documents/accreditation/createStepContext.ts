import type { DocumentContext } from '../documentContext';

/** Returns a context whose progress covers step `stepIndex` of `stepCount` equal steps. */
export function createStepContext(
  context: DocumentContext,
  stepIndex: number,
  stepCount: number,
): DocumentContext {
  return {
    ...context,
    reportProgress: (completedCount, totalCount) =>
      context.reportProgress(stepIndex + completedCount / totalCount, stepCount),
  };
}
