import { createStore } from 'zustand/vanilla';
import { applyTimeout } from '../services/timeout';
import { isConnectionFailure } from '../utils/errors';

const UNREGISTER_TIMEOUT_MS = 3000;

const settleRequest = (request) => applyTimeout(request, UNREGISTER_TIMEOUT_MS).catch(() => {});

/**
 * Invalidates this phone's token at the provider, which needs no sign-in. Idempotent, and never rejects, because
 * sign-out must finish offline. The server prunes an invalidated token at its next push.
 */
export function unregisterDevice({ pushService, notifications }) {
  return Promise.all([pushService.unregister(), notifications.dismissAll()].map(settleRequest));
}

/** @typedef {ReturnType<typeof createPushStore>} PushStore */

/** `permission` is `granted`, `requestable` or `denied`, and null until it has been read. */
export function createPushStore({ services, api, reportError }) {
  const { notifications, pushService, platform } = services;
  const store = createStore(() => ({ permission: null, isUnavailable: false }));
  let registeredToken = null;

  async function applyPermission(permission) {
    store.setState({ permission });
    if (permission !== 'granted' || registeredToken) return;
    try {
      const token = await pushService.register();
      await api.registerDeviceToken({ token, platform });
      registeredToken = token;
      store.setState({ isUnavailable: false });
    } catch (error) {
      // A phone with no signal or no push support issues no token, which is not a defect. Registration is
      // tried again on reconnection and on each return to the foreground.
      store.setState({ isUnavailable: !isConnectionFailure(error) });
    }
  }

  const refreshPermission = () => notifications.getPermission().then(applyPermission, reportError);

  return {
    ...store,
    refreshPermission,
    requestPermission: () => notifications.requestPermission().then(applyPermission, reportError),

    /** Registers afresh, because a token is bound to the session that sent it. */
    async start() {
      registeredToken = null;
      await notifications.configure().catch(reportError);
      await refreshPermission();
    },

    /** Never rejects. */
    unregister: () =>
      Promise.all([
        registeredToken && settleRequest(api.unregisterDeviceToken(registeredToken)),
        unregisterDevice(services),
      ]),
  };
}
