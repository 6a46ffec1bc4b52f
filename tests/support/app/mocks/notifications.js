import { phone, subscribeToPhone } from '../phone';

export const AndroidImportance = { HIGH: 6 };
export const AndroidNotificationVisibility = { PRIVATE: 2 };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async (id) => phone.channels.push(id);
export const getPermissionsAsync = async () => phone.notificationPermission;
export const requestPermissionsAsync = async () => (phone.notificationPermission = { granted: true });
export const getLastNotificationResponse = () => phone.launchNotification;
export const clearLastNotificationResponse = () => (phone.launchNotification = null);
export const addNotificationResponseReceivedListener = (listener) =>
  subscribeToPhone('notification-tap', listener);
export const addNotificationReceivedListener = (listener) => subscribeToPhone('notification', listener);
export const scheduleNotificationAsync = async () => {};
export const dismissAllNotificationsAsync = async () => {};
export const getDevicePushTokenAsync = async () => ({ data: phone.address });
export const unregisterForNotificationsAsync = async () => {};
