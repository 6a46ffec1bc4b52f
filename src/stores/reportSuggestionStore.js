import { createStore } from 'zustand/vanilla';
import { isRefusal } from '../utils/errors';

/**
 * Holds the tenancies whose move-in report suggestion was dismissed on this phone, as `dismissals[tenancyId].isSent`.
 * The server copies each to the profile, which the tenant's other phones read.
 */
export function createReportSuggestionStore({ api, storage, reportError, isOnline }) {
  const store = createStore(() => ({ dismissals: Object.fromEntries(storage.list()) }));
  let isStarted = false;

  function saveDismissal(tenancyId, dismissal) {
    store.setState(({ dismissals }) => ({ dismissals: { ...dismissals, [tenancyId]: dismissal } }));
    return storage.set(tenancyId, dismissal).catch(reportError);
  }

  async function sendDismissal(tenancyId) {
    try {
      await api.dismissReportSuggestion(tenancyId);
    } catch (error) {
      if (!isRefusal(error)) return;
    }
    // Sign-out clears `storage`, so a late response must not write to it.
    if (isStarted) await saveDismissal(tenancyId, { isSent: true });
  }

  /** Sends each dismissal that the server has not answered. Never rejects. */
  async function sendDismissals() {
    if (!isStarted || !isOnline()) return;
    const entries = Object.entries(store.getState().dismissals).filter(([, dismissal]) => !dismissal?.isSent);
    await Promise.all(entries.map(([tenancyId]) => sendDismissal(tenancyId)));
  }

  return {
    ...store,
    sendDismissals,

    async dismissSuggestion(tenancyId) {
      await saveDismissal(tenancyId, { isSent: false });
      await sendDismissals();
    },

    start() {
      isStarted = true;
      return sendDismissals();
    },

    stop() {
      isStarted = false;
    },
  };
}
