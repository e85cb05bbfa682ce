export interface ScheduledNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** A time in the past is ignored. */
  showAt: number;
}

export interface Notifier {
  /** False in a browser, which notifies only while the app is open in a tab. */
  deliversWhileClosed: boolean;
  /** Asks the user unless they have answered already. Call it from a tap. */
  requestPermission(): Promise<boolean>;
  /** Shows nothing without permission. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
}
