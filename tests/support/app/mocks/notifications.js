import { phone, subscribeToPhone } from '../phone';

export const AndroidImportance = { HIGH: 6 };
export const AndroidNotificationVisibility = { PRIVATE: 2 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

export const setNotificationHandler = () => {};
export async function setNotificationChannelAsync(id, { name }) {
  if (phone.channelError) throw phone.channelError;
  phone.channels.push(id);
  phone.channelNames[id] = name;
}
export const getPermissionsAsync = async () => phone.notificationPermission;
export const requestPermissionsAsync = async () => (phone.notificationPermission = { granted: true });
export const getLastNotificationResponse = () => phone.launchNotification;
export const clearLastNotificationResponse = () => (phone.launchNotification = null);
export const addNotificationResponseReceivedListener = (listener) =>
  subscribeToPhone('notification-tap', listener);
export const addNotificationReceivedListener = (listener) => subscribeToPhone('notification', listener);
export async function scheduleNotificationAsync({ identifier, content }) {
  phone.scheduledCount += 1;
  phone.scheduledNotifications.set(identifier, content);
}
export const cancelScheduledNotificationAsync = async (id) => phone.scheduledNotifications.delete(id);
export const dismissNotificationAsync = async (id) => phone.presentedNotifications.delete(id);
export const dismissAllNotificationsAsync = async () => {};
export const getDevicePushTokenAsync = async () => ({ data: phone.address });
export const unregisterForNotificationsAsync = async () => {};
