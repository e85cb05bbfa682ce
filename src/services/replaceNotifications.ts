import type { Notifier, ScheduledNotification } from '../platform/types/notifier';

/** Makes `notifications` the only scheduled ones whose id starts with `idPrefix`. */
export async function replaceNotifications(
  notifier: Notifier,
  idPrefix: string,
  notifications: readonly ScheduledNotification[],
): Promise<void> {
  for (const id of await notifier.listScheduledIds()) {
    const isObsolete = id.startsWith(idPrefix) && notifications.every(other => other.id !== id);
    if (isObsolete) await notifier.cancelNotification(id);
  }
  for (const notification of notifications) await notifier.scheduleNotification(notification);
}
