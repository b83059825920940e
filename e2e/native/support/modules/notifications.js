import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { askPermission, device, subscribe } from '../device';

const IOS_PENDING_LIMIT = 64;

export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { DATE: 'date', TIME_INTERVAL: 'timeInterval' };
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export const getPermissionsAsync = askPermission('notifications');
export const requestPermissionsAsync = askPermission('notifications');
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();

export async function scheduleNotificationAsync({ identifier = randomUUID(), content, trigger }) {
  const { notifications } = device;
  // iOS drops what is past its limit without a word.
  const isFull = Platform.OS === 'ios' && notifications.size >= IOS_PENDING_LIMIT;
  if (!isFull || notifications.has(identifier)) {
    notifications.set(identifier, { identifier, content, trigger });
  }
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...device.notifications.values()];
export const cancelScheduledNotificationAsync = async (id) => void device.notifications.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => device.notifications.clear();

export const addNotificationResponseReceivedListener = (listener) =>
  subscribe('notificationTap', (request) =>
    listener({
      actionIdentifier: DEFAULT_ACTION_IDENTIFIER,
      notification: { date: Date.now(), request },
    }),
  );
