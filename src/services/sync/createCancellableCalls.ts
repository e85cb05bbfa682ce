import { ConnectionError } from '../../contract/errors';
import type { Session } from '../backend/createSession';

/** Wraps `sendCall`, so that stopping sync need not wait for a slow server. */
export function createCancellableCalls(sendCall: Session['callEndpoint']) {
  const pendingRejections = new Set<() => void>();
  let suspensionCount = 0;

  const callEndpoint: Session['callEndpoint'] = (endpoint, input) =>
    new Promise((resolve, reject) => {
      const rejectCall = () =>
        reject(new ConnectionError(`Call to ${endpoint.path} was cancelled`));
      if (suspensionCount > 0) return rejectCall();
      pendingRejections.add(rejectCall);
      void sendCall(endpoint, input)
        .then(resolve, reject)
        .finally(() => pendingRejections.delete(rejectCall));
    });

  /** Rejects the calls in flight, and each call that is made before `work` settles. */
  async function cancelCallsDuring(work: () => Promise<void>): Promise<void> {
    suspensionCount++;
    pendingRejections.forEach(rejectCall => rejectCall());
    await work().finally(() => suspensionCount--);
  }

  return { callEndpoint, cancelCallsDuring };
}
