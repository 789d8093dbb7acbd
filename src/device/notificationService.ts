import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationService } from '@services/notifications';

import { toPermissionStatus } from './permissionStatus';

/** Android has one channel for each notification id, so that a hiker can silence one kind. */
const CHANNEL_NAMES: Record<LocalNotification['id'], string> = {
  sunset: 'Sunset warning',
  'off-route': 'Off-route alert',
  'position-lost': 'Lost position',
};

/** Alternating pauses and vibrations, long enough to be felt through a pocket. */
const VIBRATION_PATTERN_MS = [0, 600, 200, 600, 200, 600];

async function createChannel(id: LocalNotification['id']): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, {
    name: CHANNEL_NAMES[id],
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
}

async function submitNotification(
  { id, title, body }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel(id);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
    trigger,
  });
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only when the app has a channel.
      await createChannel('sunset');
      return toPermissionStatus(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },

    async sendNow(notification) {
      // On Android an immediate notification does not replace a scheduled one with the same id.
      await Notifications.cancelScheduledNotificationAsync(notification.id);
      await submitNotification(notification, { channelId: notification.id });
    },

    schedule: (notification, atMs) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: atMs,
        channelId: notification.id,
      }),

    async isScheduled(id) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.some((request) => request.identifier === id);
    },

    cancelScheduled: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
