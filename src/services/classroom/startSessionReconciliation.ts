import { createCoalescer } from '../../domain/classroom/createCoalescer';
import { SECOND_MS } from '../../domain/common/time';
import type { RecordKind } from '../../domain/workspace/recordKinds';
import type { BasePlatform, Unsubscribe } from '../../platform/types/base';
import type { ClassroomServices } from './classroomServices';
import { reconcileSessions } from './reconcileSessions';
import { SESSION_HANDLERS } from './sessionHandlers';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Runs reconcileSessions at launch, on reconnect and after each change that it depends on. */
export function startSessionReconciliation(
  services: ClassroomServices & { platform: Pick<BasePlatform, 'subscribeToNetwork'> },
): Unsubscribe {
  const sessionKinds = Object.values(SESSION_HANDLERS).map(handler => handler.recordKind);
  const watchedKinds: RecordKind[] = ['course', 'student', ...sessionKinds];
  let isEnabled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const requestRun: () => void = createCoalescer(async () => {
    clearTimeout(retryTimer);
    if (!isEnabled) return;
    const isComplete = await reconcileSessions(services).catch(() => false);
    if (!isComplete && isEnabled) retryTimer = setTimeout(() => requestRun(), RETRY_DELAY_MS);
  });

  const subscriptions = [
    services.workspace.subscribeToChanges(change => {
      if (watchedKinds.some(change.affectsKind)) requestRun();
    }),
    services.platform.subscribeToNetwork(isOnline => {
      isEnabled = isOnline;
      requestRun();
    }),
  ];
  return () => {
    isEnabled = false;
    clearTimeout(retryTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
