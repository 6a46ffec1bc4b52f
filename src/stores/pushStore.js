import { createStore } from 'zustand/vanilla';
import { applyTimeout } from '../services/timeout';

const UNREGISTER_TIMEOUT_MS = 3000;

/** `permission` is `granted`, `requestable` or `denied`, and null until it has been read. */
export function createPushStore({ services, callFunction }) {
  const { notifications, pushService, platform } = services;
  const store = createStore(() => ({ permission: null, isUnavailable: false }));
  let registeredToken = null;

  async function applyPermission(permission) {
    store.setState({ permission });
    if (permission !== 'granted' || registeredToken) return;
    try {
      const token = await pushService.register();
      await callFunction('registerDeviceToken', { token, platform });
      registeredToken = token;
      store.setState({ isUnavailable: false });
    } catch (error) {
      // Registration is tried again on reconnection and on each return to the foreground.
      store.setState({ isUnavailable: error.code !== 'outcome-unknown' });
    }
  }

  const refreshPermission = async () => applyPermission(await notifications.getPermission());

  return {
    ...store,
    refreshPermission,
    requestPermission: async () => applyPermission(await notifications.requestPermission()),

    /** Registers afresh, because a token is bound to the two-factor enrollment of the session that sent it. */
    async start() {
      registeredToken = null;
      await notifications.configure();
      await refreshPermission();
    },

    /** If the server cannot be reached, the invalidated token is pruned at the next push. */
    unregister() {
      const requests = [
        registeredToken && services.callFunction('unregisterDeviceToken', { token: registeredToken }),
        pushService.unregister(),
        notifications.dismissAll(),
      ];
      return Promise.allSettled(
        requests.map((request) => applyTimeout(Promise.resolve(request), UNREGISTER_TIMEOUT_MS)),
      );
    },
  };
}
