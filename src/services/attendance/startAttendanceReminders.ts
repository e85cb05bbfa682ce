import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';
import { MAX_SESSION_DURATION_MS, REMINDER_LEAD_MS } from '../../domain/attendance/timing';
import { MINUTE_MS } from '../../domain/common/time';
import type { Notifier, ScheduledNotification } from '../../platform/types/notifier';
import { replaceNotifications } from '../replaceNotifications';
import type { Workspace } from '../workspace/createWorkspace';

const ID_PREFIX = 'attendance-open:';

interface ReminderOptions {
  workspace: Workspace;
  notifier: Notifier;
  i18n: Pick<I18n, 't'>;
  onError(error: unknown): void;
}

async function listReminders({ workspace, i18n }: ReminderOptions) {
  const sessions = await workspace.listRecords('attendanceSession');
  const reminders: ScheduledNotification[] = [];
  for (const { id, courseId, startedAt } of sessions.filter(({ endedAt }) => endedAt === null)) {
    const course = await workspace.getRecord('course', courseId);
    reminders.push({
      id: ID_PREFIX + id,
      title: i18n.t('attendance.reminder.title', { code: course?.code }),
      body: i18n.t('attendance.reminder.body', { minutes: REMINDER_LEAD_MS / MINUTE_MS }),
      showAt: startedAt + MAX_SESSION_DURATION_MS - REMINDER_LEAD_MS,
    });
  }
  return reminders;
}

/** Keeps a reminder scheduled for each open session. The returned function cancels them. */
export function startAttendanceReminders(options: ReminderOptions): () => Promise<void> {
  const { workspace, notifier, onError } = options;
  const mutex = new Mutex();
  const scheduleReminders = (load = listReminders) =>
    mutex
      .runExclusive(async () => replaceNotifications(notifier, ID_PREFIX, await load(options)))
      .catch(onError);

  const unsubscribe = workspace.subscribeToChanges(change => {
    if (change.affectsKind('attendanceSession')) void scheduleReminders();
  });
  void scheduleReminders();
  return () => {
    unsubscribe();
    return scheduleReminders(async () => []);
  };
}
