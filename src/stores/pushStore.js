import { createStore } from 'zustand/vanilla';
import { applyTimeout } from '../services/timeout';
import { isConnectionFailure } from '../utils/errors';

const UNREGISTER_TIMEOUT_MS = 3000;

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

    /** Registers afresh, because a token is bound to the two-factor enrollment of the session that sent it. */
    async start() {
      registeredToken = null;
      await notifications.configure().catch(reportError);
      await refreshPermission();
    },

    /** Never rejects, because sign-out must finish offline. The server prunes an invalidated token at its next push. */
    async unregister() {
      const requests = [
        ...(registeredToken ? [api.unregisterDeviceToken(registeredToken)] : []),
        pushService.unregister(),
        notifications.dismissAll(),
      ];
      await Promise.all(
        requests.map((request) => applyTimeout(request, UNREGISTER_TIMEOUT_MS).catch(() => {})),
      );
    },
  };
}
