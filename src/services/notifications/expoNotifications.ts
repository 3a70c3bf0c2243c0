import * as ExpoNotifications from 'expo-notifications';

import type { Notifications } from './Notifications';

const CHANNEL_ID = 'memories';

/** Android needs the channel before the permission prompt and before delivery. iOS ignores it. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Memories',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

export const expoNotifications: Notifications = {
  hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,
  async requestPermission() {
    await createChannel();
    const { granted } = await ExpoNotifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted;
  },
  async listScheduledIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },
  async schedule({ id, title, body, deliverAt }) {
    // A phone restored from a backup can have the permission without the channel.
    await createChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: deliverAt,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
  subscribeToTaps(listener) {
    // Without a handler, a notification that arrives in the foreground is hidden. It stays
    // silent there, because the microphone may be recording.
    ExpoNotifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const reportTap = (response: ExpoNotifications.NotificationResponse): void => {
      ExpoNotifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },
};
