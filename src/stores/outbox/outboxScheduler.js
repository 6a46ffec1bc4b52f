import { dequal } from 'dequal/lite';
import { createFailureReminder, getOutboxReminder } from './outboxReminder';
import { REFUSAL_CODES } from './outboxSelectors';

// Persisted, so that a headless run does not repeat a notification that an earlier process posted.
const REMINDER_KEY = 'outbox-reminder';

/** Keeps the background task's registration and the local notification consistent with the outbox. */
export function createOutboxScheduler({ services, localStore, reportError }) {
  const { backgroundTask, notifications } = services;
  let isTaskRegistered = null;
  let lastUpdate = Promise.resolve();

  async function applyReminder(reminder) {
    if (dequal(reminder, localStore.get(REMINDER_KEY) ?? null)) return;
    await notifications.cancelOutboxReminder();
    if (reminder && (await notifications.getPermission()) === 'granted') {
      await notifications.scheduleOutboxReminder(reminder);
      await localStore.set(REMINDER_KEY, reminder);
    } else {
      await localStore.remove(REMINDER_KEY);
    }
  }

  async function applyRegistration(isTaskNeeded) {
    if (isTaskNeeded === isTaskRegistered) return;
    await backgroundTask.setRegistered(isTaskNeeded);
    isTaskRegistered = isTaskNeeded;
  }

  /** Serializes the native calls. The registration is last, because unregistering ends a running task on Android. */
  function enqueueUpdate(getReminder, isTaskNeeded) {
    lastUpdate = lastUpdate.then(async () => {
      await applyReminder(getReminder()).catch(reportError);
      await applyRegistration(isTaskNeeded).catch(reportError);
    });
    return lastUpdate;
  }

  return {
    /** `tenantStores` is null if no tenant is signed in. Never rejects. */
    update(tenantStores, { isForeground }) {
      if (!tenantStores) return enqueueUpdate(() => null, false);
      const state = tenantStores.outbox.getState();
      const deliveries = state.items.map(({ id }) => state.deliveries[id]);
      function getReminder() {
        if (isForeground) return null;
        // A retry in progress has no outcome yet, so the posted notification stays.
        const postedReminder = deliveries.includes('sending') && localStore.get(REMINDER_KEY);
        return postedReminder || getOutboxReminder(tenantStores.uid, state);
      }
      return enqueueUpdate(
        getReminder,
        deliveries.some((delivery) => !REFUSAL_CODES.includes(delivery)),
      );
    },

    /** Treats every item as failed and unregisters the task. Never rejects. */
    reportAllFailed({ uid, outbox }) {
      const { items } = outbox.getState();
      return enqueueUpdate(() => (items.length > 0 ? createFailureReminder(uid, items) : null), false);
    },
  };
}

/** Calls `scheduler.update` after each change of the session, its outbox or `device`. Returns the stop function. */
export function subscribeScheduler(scheduler, { session, device }) {
  let unsubscribeFromOutbox;
  const updateScheduler = () => scheduler.update(session.getState().tenantStores, device.getState());

  function handleSession({ tenantStores }) {
    unsubscribeFromOutbox?.();
    unsubscribeFromOutbox = tenantStores?.outbox.subscribe(updateScheduler);
    updateScheduler();
  }

  handleSession(session.getState());
  const unsubscribeFunctions = [
    session.subscribe(handleSession),
    device.subscribe(updateScheduler),
    () => unsubscribeFromOutbox?.(),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
