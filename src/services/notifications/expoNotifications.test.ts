import * as ExpoNotifications from 'expo-notifications';

import { expoNotifications } from './expoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'memory-1' }]),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const tapResponse = {
  notification: { request: { identifier: 'memory-1' } },
} as ExpoNotifications.NotificationResponse;

beforeEach(() => jest.clearAllMocks());

test('creates the channel before it requests permission', async () => {
  expect(await expoNotifications.requestPermission()).toBe(true);

  expect(expo.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Number(expo.requestPermissionsAsync.mock.invocationCallOrder[0]),
  );
});

test('checks permission without a prompt', async () => {
  expect(await expoNotifications.hasPermission()).toBe(false);
  expect(expo.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('schedules a date trigger on the channel', async () => {
  await expoNotifications.schedule({
    id: 'memory-1',
    title: 'Title',
    body: 'Body',
    deliverAt: 1000,
  });

  expect(expo.setNotificationChannelAsync).toHaveBeenCalledWith('memories', expect.anything());
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'memory-1',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: 1000, channelId: 'memories' },
  });
});

test('lists and cancels by identifier', async () => {
  for (const id of await expoNotifications.listScheduledIds()) await expoNotifications.cancel(id);

  expect(expo.cancelScheduledNotificationAsync.mock.calls).toEqual([['memory-1']]);
});

test('reports the tap that launched the app and clears it', () => {
  expo.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
  const listener = jest.fn();

  expoNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['memory-1']]);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  expoNotifications.subscribeToTaps(listener);

  expo.addNotificationResponseReceivedListener.mock.calls[0]?.[0](tapResponse);

  expect(listener.mock.calls).toEqual([['memory-1']]);
});

test('shows a foreground notification without a sound', async () => {
  expoNotifications.subscribeToTaps(jest.fn());

  const handler = expo.setNotificationHandler.mock.calls[0]?.[0];

  expect(await handler?.handleNotification(tapResponse.notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
  });
});
