import type { Notifier, ScheduledNotification } from '../types/notifier';

/** `setTimeout` fires at once for a longer delay. */
const MAX_DELAY_MS = 2 ** 31 - 1;

const isSupported = () => 'Notification' in window;

async function showNotification({ id, title, body }: ScheduledNotification): Promise<void> {
  if (!isSupported() || Notification.permission !== 'granted') return;
  // Phone browsers show notifications only through a service worker.
  const registration = await navigator.serviceWorker?.getRegistration();
  if (registration) await registration.showNotification(title, { body, tag: id });
  else new Notification(title, { body, tag: id });
}

export function createWebNotifier(): Notifier {
  const timersById = new Map<string, number>();

  function clearTimer(id: string): void {
    window.clearTimeout(timersById.get(id));
    timersById.delete(id);
  }

  return {
    deliversWhileClosed: false,
    requestPermission: async () =>
      isSupported() && (await Notification.requestPermission()) === 'granted',
    async scheduleNotification(notification) {
      clearTimer(notification.id);
      const delayMs = notification.showAt - Date.now();
      if (delayMs <= 0 || delayMs > MAX_DELAY_MS) return;
      const timer = window.setTimeout(() => {
        timersById.delete(notification.id);
        void showNotification(notification);
      }, delayMs);
      timersById.set(notification.id, timer);
    },
    cancelNotification: async id => clearTimer(id),
    listScheduledIds: async () => [...timersById.keys()],
  };
}
