import { expect, test } from 'vitest';
import { appTranslations } from '../../src/i18n/appTranslations';
import { createI18n } from '../../src/i18n/createI18n';
import { loadDeviceSettings } from '../../src/services/settings/loadDeviceSettings';
import { startExamReminders } from '../../src/services/settings/startExamReminders';
import { EXAM_ID } from '../support/buildRecords';
import { createTestWorkspace } from '../support/createTestWorkspace';
import { fillWorkspace, putRecord } from '../support/sync/createSyncedPair';

async function setExamDate(workspace, date: string) {
  const exam = await workspace.getRecord('exam', EXAM_ID);
  await putRecord({ workspace }, 'exam', { ...exam, date });
}

async function enableReminders() {
  const { workspace, replica } = await createTestWorkspace();
  await fillWorkspace({ workspace });
  await setExamDate(workspace, '2027-04-12');
  const settings = await loadDeviceSettings(replica);
  const scheduledById = new Map();
  const stopReminders = startExamReminders({
    workspace,
    settings,
    i18n: createI18n(appTranslations, 'en'),
    onError: error => Promise.reject(error),
    notifier: {
      scheduleNotification: async reminder => void scheduledById.set(reminder.id, reminder),
      cancelNotification: async id => void scheduledById.delete(id),
      listScheduledIds: async () => [...scheduledById.keys()],
    },
  });
  await settings.saveSettings({ remindsOnExamDay: true });
  const listScheduled = () => [...scheduledById.values()];
  await expect.poll(listScheduled).toHaveLength(1);
  return { workspace, settings, stopReminders, listScheduled };
}

test('an exam has a reminder at 7:00 local time on its day', async () => {
  const { listScheduled } = await enableReminders();
  expect(listScheduled()).toMatchObject([
    { title: 'Today: MAT101 Midterm', showAt: new Date(2027, 3, 12, 7).getTime() },
  ]);
});

test('the reminder follows a change of date', async () => {
  const { workspace, listScheduled } = await enableReminders();
  await setExamDate(workspace, '2027-04-20');
  await expect.poll(listScheduled).toMatchObject([{ showAt: new Date(2027, 3, 20, 7).getTime() }]);
});

test.each([
  [
    'deleting the exam',
    ({ workspace }) => workspace.runTransaction(transaction => transaction.deleteExam(EXAM_ID)),
  ],
  ['turning reminders off', ({ settings }) => settings.saveSettings({ remindsOnExamDay: false })],
  ['signing out', ({ stopReminders }) => stopReminders()],
])('%s cancels the reminder', async (_name, applyChange) => {
  const context = await enableReminders();
  await applyChange(context);
  await expect.poll(context.listScheduled).toEqual([]);
});
