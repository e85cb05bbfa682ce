import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { getApplicationName } from 'react-native-device-info';
import type { Notifier } from '../types/notifier';

export const notifeeNotifier: Notifier = {
  deliversWhileClosed: true,
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async scheduleNotification({ id, title, body, showAt }) {
    const channelId = await notifee.createChannel({ id: 'reminders', name: getApplicationName() });
    if (showAt <= Date.now()) return;
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      },
      { type: TriggerType.TIMESTAMP, timestamp: showAt },
    );
  },
  cancelNotification: id => notifee.cancelNotification(id),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
};
