import * as Notifications from 'expo-notifications';
import { NOTIFICATION_KINDS } from '../../../functions/domain/notificationKinds';

function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export const notifications = {
  /** Android shows its permission prompt only after a channel exists. Channels are ignored on iOS. */
  async configure() {
    // In the foreground the app shows its own toast instead of the system banner.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    await Promise.all(
      Object.entries(NOTIFICATION_KINDS).map(([kind, name]) =>
        Notifications.setNotificationChannelAsync(kind, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
          lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
        }),
      ),
    );
  },

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  /** Calls `handler` with the data of each tapped notification, including the one that launched the app. */
  onOpen(handler) {
    const handleResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
