import * as Notifications from 'expo-notifications';
import { NOTIFICATION_KINDS } from '../../../functions/domain/notificationKinds';
import { t } from '../../../functions/domain/translation';

const OUTBOX_REMINDER_ID = 'outbox';
const CHANNEL_NAMES = {
  ...NOTIFICATION_KINDS,
  [OUTBOX_REMINDER_ID]: () => t('Unsent requests and messages'),
};
// A send that is about to finish, or a short visit to the camera, cancels the reminder before it shows.
const OUTBOX_REMINDER_DELAY_SECONDS = 60;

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
    // Expo Go on Android rejects these calls. A notification whose channel is missing uses the fallback channel.
    await Promise.allSettled(
      Object.entries(CHANNEL_NAMES).map(([kind, getName]) =>
        Notifications.setNotificationChannelAsync(kind, {
          name: getName(),
          importance: Notifications.AndroidImportance.HIGH,
          lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
        }),
      ),
    );
  },

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  /** Returns `{ id, data }` of the notification whose tap launched the app, or null, and clears it. */
  takeLaunchNotification() {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return null;
    Notifications.clearLastNotificationResponse();
    const { date, request } = response.notification;
    return { id: `${request.identifier}:${date}`, data: request.content.data };
  },

  /** Calls `handler` with the data of each notification that is tapped while the app runs. */
  onOpen(handler) {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data);
    });
    return () => subscription.remove();
  },

  /** @param {{title: string, body: string, data: object}} content */
  scheduleOutboxReminder: (content) =>
    Notifications.scheduleNotificationAsync({
      identifier: OUTBOX_REMINDER_ID,
      content,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: OUTBOX_REMINDER_DELAY_SECONDS,
        channelId: OUTBOX_REMINDER_ID,
      },
    }),

  /** Removes the reminder, whether it is still scheduled or already presented. */
  async cancelOutboxReminder() {
    await Notifications.cancelScheduledNotificationAsync(OUTBOX_REMINDER_ID);
    await Notifications.dismissNotificationAsync(OUTBOX_REMINDER_ID);
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
