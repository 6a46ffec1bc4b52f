import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../services/api';
import { createErrorReporter } from '../services/errorReporter';
import { createLocalStore } from '../services/localStore';
import { createSecurityActions } from './session/securityActions';
import { createSessionStorage } from './session/sessionStorage';
import { createSessionStore } from './session/sessionStore';
import { createTwoFactorActions } from './session/twoFactorActions';
import { createTenantStores } from './tenantStores';

const APPEARANCE_KEY = 'appearance';
const APPEARANCES = ['system', 'light', 'dark'];
const CLOCK_INTERVAL_MS = 60_000;
const ACCESS_REFUSAL_CODES = ['access-denied', 'permission-denied'];

/** @typedef {ReturnType<typeof createAppStores>} AppStores */

/**
 * Creates the stores that outlive a sign-in. `device.pendingLink` waits until a navigator can open it.
 *
 * @param {import('../services/types').Services} services
 */
export function createAppStores(services) {
  const localStore = createLocalStore(services.asyncStorage);
  const device = createStore(() => ({
    isOnline: true,
    isForeground: true,
    now: services.getCurrentTime(),
    appearance: 'system',
    pendingLink: null,
  }));
  const reportError = createErrorReporter(services.crashReporter);
  const api = createApi(services, (error) => {
    reportError(error);
    if (ACCESS_REFUSAL_CODES.includes(error.code)) session.handleRefusal();
  });
  const session = createSessionStore({
    services,
    api,
    reportError,
    storage: createSessionStorage({ services, localStore, reportError }),
    openTenantStores: (uid) =>
      createTenantStores({
        uid,
        services,
        api,
        reportError,
        localStore,
        isOnline: () => device.getState().isOnline,
        onAccessDenied: session.handleRefusal,
      }),
  });

  const updateClock = () => device.setState({ now: services.getCurrentTime() });
  const openLink = (pendingLink) => device.setState({ pendingLink });

  function applyAppearance(appearance) {
    device.setState({ appearance });
    services.setColorScheme(appearance);
  }

  function handleConnectivity(isOnline) {
    if (isOnline === device.getState().isOnline) return;
    device.setState({ isOnline });
    services.database.setOnline(isOnline);
    if (isOnline) session.retryPendingOperations();
  }

  function handleAppState(appState) {
    device.setState({ isForeground: appState === 'active' });
    if (appState !== 'active') return;
    updateClock();
    session.retryPendingOperations();
  }

  return {
    device,
    session,
    security: createSecurityActions(services, api, session),
    twoFactor: createTwoFactorActions({ services, api, session, localStore }),
    api,
    reportError,
    openLink,

    setAppearance(appearance) {
      applyAppearance(appearance);
      return localStore.set(APPEARANCE_KEY, appearance);
    },

    /** Resolves to the function that stops every subscription. */
    async start() {
      // An unreadable store leaves the app usable online, and nothing in it is deleted.
      await localStore.load().catch(reportError);
      if (APPEARANCES.includes(localStore.get(APPEARANCE_KEY))) {
        applyAppearance(localStore.get(APPEARANCE_KEY));
      }
      const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);
      const appStateSubscription = AppState.addEventListener('change', handleAppState);
      const stopFunctions = [
        () => clearInterval(clockTimer),
        () => appStateSubscription.remove(),
        services.connectivity.subscribe(handleConnectivity),
        services.links.onOpen((url) => openLink({ url })),
        services.notifications.onOpen(openLink),
        session.start(),
      ];
      return () => stopFunctions.forEach((stopSubscription) => stopSubscription());
    },
  };
}
