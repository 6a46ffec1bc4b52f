import { scheduleNotificationAsync } from 'expo-notifications';

const TOKEN_KEY = 'fake-push-token';
const POLL_INTERVAL_MS = 1000;

/** On a phone a captured push is also posted as a local notification, so that it can be tapped in the tray. */
function postLocalNotification({ title, body, data, channelId }) {
  return scheduleNotificationAsync({ content: { title, body, data }, trigger: { channelId } });
}

/** @returns {import('../../../src/services/providers').PushService} */
export function createFakePushService({ sendAction }, { asyncStorage, createId, platform }) {
  let token = null;

  return {
    async register() {
      token = (await asyncStorage.getItem(TOKEN_KEY)) ?? createId();
      await asyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },

    onReceive(handler) {
      let isPolling = false;
      async function deliverPushes() {
        if (!token || isPolling) return;
        isPolling = true;
        const pushes = await sendAction('takePushes', { token }).catch(() => []);
        isPolling = false;
        for (const push of pushes) {
          handler(push);
          if (platform !== 'web') await postLocalNotification(push);
        }
      }
      const timer = setInterval(deliverPushes, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },

    async unregister() {
      token = null;
      const storedToken = await asyncStorage.getItem(TOKEN_KEY);
      if (!storedToken) return;
      // As with FCM, the token stays valid and stored if the provider is unreachable.
      await sendAction('invalidateToken', { token: storedToken });
      await asyncStorage.removeItem(TOKEN_KEY);
    },
  };
}
