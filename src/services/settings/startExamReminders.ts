import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';
import { indexBy } from '../../domain/common/collections';
import { parseIsoDate } from '../../domain/common/time';
import type { Notifier, ScheduledNotification } from '../../platform/types/notifier';
import { replaceNotifications } from '../replaceNotifications';
import type { Workspace } from '../workspace/createWorkspace';
import type { DeviceSettingsService } from './loadDeviceSettings';

const ID_PREFIX = 'exam-day:';
const REMINDER_HOUR = 7;
/** iOS keeps 64 pending notifications for an app, and Android 50. */
const MAX_REMINDER_COUNT = 40;

interface ExamReminderOptions {
  workspace: Workspace;
  notifier: Notifier;
  settings: DeviceSettingsService;
  i18n: I18n;
  onError(error: unknown): void;
}

async function listReminders(workspace: Workspace, { t }: I18n): Promise<ScheduledNotification[]> {
  const coursesById = indexBy(await workspace.listRecords('course'), course => course.id);
  return (await workspace.listRecords('exam'))
    .map(exam => ({
      id: ID_PREFIX + exam.id,
      title: t('settings.reminders.title', {
        course: coursesById.get(exam.courseId)?.code,
        exam: exam.name,
      }),
      body: t(`settings.reminders.${exam.currentGenerationId ? 'generated' : 'draft'}`),
      showAt: parseIsoDate(exam.date).setHours(REMINDER_HOUR),
    }))
    .filter(reminder => reminder.showAt > workspace.clock.now())
    .sort((first, second) => first.showAt - second.showAt)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Keeps a reminder scheduled for the morning of each exam. The returned function cancels them. */
export function startExamReminders(options: ExamReminderOptions): () => Promise<void> {
  const { workspace, notifier, settings, i18n, onError } = options;
  const mutex = new Mutex();
  let isStopped = false;

  async function replaceReminders(): Promise<void> {
    const isEnabled = !isStopped && settings.store.getState().remindsOnExamDay;
    const reminders = isEnabled ? await listReminders(workspace, i18n) : [];
    await replaceNotifications(notifier, ID_PREFIX, reminders);
  }
  const updateReminders = () => mutex.runExclusive(replaceReminders).catch(onError);

  const unsubscribeFromSettings = settings.store.subscribe(updateReminders);
  const unsubscribeFromWorkspace = workspace.subscribeToChanges(({ affectsKind }) => {
    if (affectsKind('exam') || affectsKind('course')) void updateReminders();
  });
  i18n.on('languageChanged', updateReminders);
  void updateReminders();

  return () => {
    isStopped = true;
    unsubscribeFromSettings();
    unsubscribeFromWorkspace();
    i18n.off('languageChanged', updateReminders);
    return updateReminders();
  };
}
