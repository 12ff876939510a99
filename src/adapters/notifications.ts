import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../types/reminders';

const CHANNEL_ID = 'nearby-reminders';

// Without a handler, a notification that is posted in the foreground is discarded.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Idempotent: Android keeps the user's changes to an existing channel. iOS has no channels. */
async function ensureChannel(): Promise<ExpoNotifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Nearby reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export const notifications: Notifications = {
  async hasPermission() {
    // On Android 13+, `granted` stays true when the app's notifications are disabled.
    const { status } = await ExpoNotifications.getPermissionsAsync();
    const channel = await ensureChannel();
    return status === 'granted' && channel?.importance !== ExpoNotifications.AndroidImportance.NONE;
  },

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await ensureChannel();
    await ExpoNotifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
  },

  async postNotification({ id, title, body }) {
    await ensureChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async getPresentedIds() {
    const presentedNotifications = await ExpoNotifications.getPresentedNotificationsAsync();
    return presentedNotifications.map(({ request }) => request.identifier);
  },

  dismissNotification: ExpoNotifications.dismissNotificationAsync,

  consumeTappedId() {
    const response = ExpoNotifications.getLastNotificationResponse();
    if (!response) return null;
    ExpoNotifications.clearLastNotificationResponse();
    return response.notification.request.identifier;
  },

  subscribeToTaps(listener) {
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
