import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { applyTimeout } from '../services/timeout';
import { getErrorMessage } from '../utils/errorMessages';
import { isRefusal } from '../utils/errors';
import { getBackoffDelayMs } from './backoff';

// Long enough for a bank's own verification step.
const CONFIRMATION_TIMEOUT_MS = 5 * 60_000;

/**
 * @typedef {object} Checkout
 * @property {?string} tenancyId Null for a payment stored in format version 1, which did not record it.
 * @property {string} outcome `submitting`, `unknown`, `not-started`, `refused` or the payment's status.
 * @property {?string} [failureReason] A sentence for the tenant.
 * @property {boolean} [isSeen] The tenant has seen the result, and the checkout is no longer stored.
 *
 * @typedef {ReturnType<typeof createCheckoutStore>} CheckoutStore
 */

// Format version 1 stored `true`, which takes the fallback.
const storedCheckoutSchema = v.fallback(
  v.object({
    tenancyId: v.nullable(v.string()),
    outcome: v.optional(v.string(), 'unknown'),
    failureReason: v.nullish(v.string()),
  }),
  { tenancyId: null, outcome: 'unknown' },
);

export const isUnresolved = (outcome) => ['submitting', 'unknown'].includes(outcome);

/**
 * Submits payments, and tracks each as `checkouts[paymentId]`. A payment's id is stored before anything is sent
 * and stays stored until the tenant has seen its result, so a lost response or a restart leads to a re-read and
 * never to a resend.
 */
export function createCheckoutStore({ services, api, reportError, storage }) {
  const store = createStore(() => ({
    checkouts: Object.fromEntries(
      storage.list().map(([id, value]) => [id, v.parse(storedCheckoutSchema, value)]),
    ),
  }));
  const retryTimers = new Map();
  let isStarted = false;

  const getCheckout = (paymentId) => store.getState().checkouts[paymentId];

  const updateCheckout = (paymentId, changes) =>
    store.setState(({ checkouts }) => ({
      checkouts: { ...checkouts, [paymentId]: { ...checkouts[paymentId], ...changes } },
    }));

  async function recordResult(paymentId, outcome, failureReason = null) {
    clearTimeout(retryTimers.get(paymentId));
    updateCheckout(paymentId, { outcome, failureReason });
    const { tenancyId, isSeen } = getCheckout(paymentId);
    // After a sign-out the tenant's storage must stay empty.
    if (isSeen || !isStarted) return;
    await storage.set(paymentId, { tenancyId, outcome, failureReason }).catch(reportError);
  }

  function scheduleCheck(paymentId, failureCount) {
    clearTimeout(retryTimers.get(paymentId));
    const { outcome, isSeen } = getCheckout(paymentId);
    if (isSeen || !isUnresolved(outcome)) return;
    updateCheckout(paymentId, { outcome: 'unknown' });
    if (!isStarted) return;
    const checkAgain = () => checkPayment(paymentId, failureCount);
    retryTimers.set(paymentId, setTimeout(checkAgain, getBackoffDelayMs(failureCount)));
  }

  async function checkPayment(paymentId, failureCount = 0) {
    // The api has reported any bug. The outcome stays unknown until a later check is answered.
    const { status, failureReason } = await api
      .confirmPayment(paymentId)
      .catch(() => ({ status: 'pending' }));
    if (status === 'pending') scheduleCheck(paymentId, failureCount + 1);
    else await recordResult(paymentId, status, failureReason);
  }

  function checkUnknownPayments() {
    const entries = Object.entries(store.getState().checkouts);
    const unknownEntries = entries.filter(([, { outcome, isSeen }]) => outcome === 'unknown' && !isSeen);
    return Promise.all(unknownEntries.map(([paymentId]) => checkPayment(paymentId)));
  }

  /** Whatever the gateway answers here, only the server's own reading settles the payment. */
  function confirmIntent({ intentId, clientToken }) {
    const confirmation = services.paymentGateway.confirm(intentId, clientToken);
    return applyTimeout(confirmation, CONFIRMATION_TIMEOUT_MS).catch(reportError);
  }

  return {
    ...store,
    checkPayment,
    checkUnknownPayments,

    /**
     * Resolves to `{ paymentId, refusal }`, whatever the outcome. `refusal` is the error with which the server
     * refused to start the payment. Rejects only if the id cannot be stored, when nothing was sent.
     */
    async submitPayment(input) {
      const paymentId = services.createId();
      const { tenancyId } = input;
      await storage.setDurably(paymentId, { tenancyId });
      updateCheckout(paymentId, { tenancyId, outcome: 'submitting' });
      try {
        const intent = await api.createPaymentIntent({ ...input, paymentId });
        if (intent.intentId) await confirmIntent(intent);
      } catch (error) {
        if (isRefusal(error)) {
          await recordResult(paymentId, 'refused', getErrorMessage(error));
          return { paymentId, refusal: error };
        }
        reportError(error);
      }
      await checkPayment(paymentId);
      return { paymentId, refusal: null };
    },

    markResultSeen(paymentId) {
      if (!getCheckout(paymentId) || getCheckout(paymentId).isSeen) return;
      clearTimeout(retryTimers.get(paymentId));
      updateCheckout(paymentId, { isSeen: true });
      storage.remove(paymentId).catch(reportError);
    },

    start() {
      isStarted = true;
      return checkUnknownPayments();
    },

    stop() {
      isStarted = false;
      retryTimers.forEach((timer) => clearTimeout(timer));
    },
  };
}

/** Lists the checkouts that the home shows. One with no `tenancyId` shows in every home. */
export function selectUnseenPaymentIds({ checkouts }, tenancyId) {
  return Object.keys(checkouts).filter(
    (id) => !checkouts[id].isSeen && (checkouts[id].tenancyId ?? tenancyId) === tenancyId,
  );
}
