import { dequal } from 'dequal/lite';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../services/api';
import { createErrorReporter } from '../services/errorReporter';
import { createLocalStore } from '../services/localStore';
import { createLanguageStore } from './languageStore';
import { createOutboxScheduler, subscribeScheduler } from './outbox/outboxScheduler';
import { claimOutboxTask } from './outbox/outboxTask';
import { createSecurityActions } from './session/securityActions';
import { createSessionStorage } from './session/sessionStorage';
import { createSessionStore } from './session/sessionStore';
import { createTwoFactorActions } from './session/twoFactorActions';
import { createTenantStores } from './tenantStores';

const APPEARANCE_KEY = 'appearance';
const APPEARANCES = ['system', 'light', 'dark'];
const LAUNCH_NOTIFICATION_KEY = 'launch-notification';
const CLOCK_INTERVAL_MS = 60_000;
const ACCESS_REFUSAL_CODES = ['access-denied', 'permission-denied'];

/** iOS mounts the React tree when it launches the app for the background task, although nobody has opened it. */
async function waitUntilOpened() {
  if (AppState.currentState !== 'background') return;
  await new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') return;
      subscription.remove();
      resolve();
    });
  });
}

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
  const languageStore = createLanguageStore({ services, localStore, reportError });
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
        languageStore,
        isOnline: () => device.getState().isOnline,
        onAccessDenied: session.handleRefusal,
      }),
  });
  const outboxScheduler = createOutboxScheduler({ services, localStore, reportError });
  let lastNetwork = null;

  const updateClock = () => device.setState({ now: services.getCurrentTime() });
  const openLink = (pendingLink) => device.setState({ pendingLink });

  function applyAppearance(appearance) {
    device.setState({ appearance });
    services.setColorScheme(appearance);
  }

  async function handleNetwork(network) {
    const previousNetwork = lastNetwork;
    if (dequal(network, previousNetwork)) return;
    lastNetwork = network;
    device.setState({ isOnline: network.isOnline });
    if (!network.isOnline || !previousNetwork) return services.database.setOnline(network.isOnline);
    await services.database.reconnect();
    session.retryPendingOperations();
  }

  /** Runs the background task in a suspended app, whose network state and sockets are stale. */
  async function runOutboxTask() {
    await handleNetwork(await services.connectivity.fetchNetwork());
    if (device.getState().isOnline) await services.database.reconnect();
    await session.getState().tenantStores?.outbox.flushQueues();
    await outboxScheduler.update(session.getState().tenantStores, device.getState());
  }

  /** Android delivers the launching tap again when it restores a killed app from Recents, so its id is stored. */
  function openLaunchNotification() {
    const notification = services.notifications.takeLaunchNotification();
    if (!notification || notification.id === localStore.get(LAUNCH_NOTIFICATION_KEY)) return;
    localStore.set(LAUNCH_NOTIFICATION_KEY, notification.id).catch(reportError);
    openLink(notification.data);
  }

  function renameChannels({ language }, previousState) {
    if (language !== previousState.language) services.notifications.configure().catch(reportError);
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
    languageStore,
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
      await waitUntilOpened();
      // The claim precedes the load, so that no headless run writes after it.
      const releaseOutboxTask = claimOutboxTask(() => storeLoaded.then(runOutboxTask));
      // An unreadable store leaves the app usable online, and nothing in it is deleted.
      const storeLoaded = localStore.load().catch(reportError);
      await storeLoaded;
      languageStore.restoreChoice();
      // Subscribed first, so that `handleAppState` sees the phone's new language.
      const unsubscribeFromLocales = languageStore.subscribeToPhone();
      if (APPEARANCES.includes(localStore.get(APPEARANCE_KEY))) {
        applyAppearance(localStore.get(APPEARANCE_KEY));
      }
      openLaunchNotification();
      const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);
      const appStateSubscription = AppState.addEventListener('change', handleAppState);
      const stopFunctions = [
        () => clearInterval(clockTimer),
        () => appStateSubscription.remove(),
        unsubscribeFromLocales,
        languageStore.subscribe(renameChannels),
        services.connectivity.subscribe(handleNetwork),
        services.links.onOpen((url) => openLink({ url })),
        services.notifications.onOpen(openLink),
        session.start(),
        subscribeScheduler(outboxScheduler, { session, device }),
        releaseOutboxTask,
      ];
      return () => stopFunctions.forEach((stopSubscription) => stopSubscription());
    },
  };
}
