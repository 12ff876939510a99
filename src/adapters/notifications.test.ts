import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [FOREGROUND_HANDLER] = ExpoNotifications.setNotificationHandler.mock.calls[0];
const NOTIFICATION = { request: { identifier: 'place-1' } };

beforeEach(() => jest.resetAllMocks());

test('a notification is shown while the app is in the foreground', async () => {
  expect(await FOREGROUND_HANDLER.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('the prompt follows the creation of the channel, which only Android has', async () => {
  const calls = [];
  ExpoNotifications.setNotificationChannelAsync.mockImplementation(() => calls.push('channel'));
  ExpoNotifications.requestPermissionsAsync.mockImplementation(() => calls.push('prompt'));

  await notifications.requestPermission();

  expect(calls).toEqual(Platform.select({ android: ['channel', 'prompt'], ios: ['prompt'] }));
});

test.each([
  ['granted', true],
  ['denied', false],
])('hasPermission follows status=%s, not the granted flag', async (status, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ status, granted: true });

  expect(await notifications.hasPermission()).toBe(expected);
});

test('a blocked channel counts as a missing permission on Android only', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  ExpoNotifications.setNotificationChannelAsync.mockResolvedValue({
    importance: ExpoNotifications.AndroidImportance.NONE,
  });

  expect(await notifications.hasPermission()).toBe(Platform.select({ android: false, ios: true }));
});

test('postNotification posts at once on the reminder channel', async () => {
  await notifications.postNotification({ id: 'place-1', title: 'Title', body: 'Body' });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'place-1',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { channelId: 'nearby-reminders' },
  });
});

test('getPresentedIds returns the request identifiers', async () => {
  ExpoNotifications.getPresentedNotificationsAsync.mockResolvedValue([NOTIFICATION]);

  expect(await notifications.getPresentedIds()).toEqual(['place-1']);
});

test('dismissNotification passes the id', async () => {
  await notifications.dismissNotification('place-1');

  expect(ExpoNotifications.dismissNotificationAsync).toHaveBeenCalledWith('place-1');
});

test('consumeTappedId returns the last response and clears it', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });

  expect(notifications.consumeTappedId()).toBe('place-1');
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('consumeTappedId returns null without a response', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue(null);

  expect(notifications.consumeTappedId()).toBeNull();
});

test('unsubscribing from taps removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  ExpoNotifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  const unsubscribe = notifications.subscribeToTaps(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
