import * as Notifications from 'expo-notifications';

/**
 * Uses the device's own APNs or FCM token, so no hosted push service is involved.
 *
 * @type {import('../providers').PushService}
 */
export const devicePushService = {
  register: async () => (await Notifications.getDevicePushTokenAsync()).data,

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
      handler(request.content),
    );
    return () => subscription.remove();
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),
};
