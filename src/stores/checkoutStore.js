import { createStore } from 'zustand/vanilla';
import { applyTimeout } from '../services/timeout';
import { isRefusal } from '../utils/errors';

// Long enough for a bank's own verification step.
const CONFIRMATION_TIMEOUT_MS = 5 * 60_000;

/**
 * @typedef {object} Checkout
 * @property {?string} tenancyId Null for a payment stored in format version 1, which did not record it.
 * @property {string} outcome `submitting`, `unknown`, `not-started` or the payment's status.
 *
 * @typedef {ReturnType<typeof createCheckoutStore>} CheckoutStore
 */

/**
 * Submits payments, and tracks each as `checkouts[paymentId]`. A payment's id is stored before anything is sent
 * and stays stored until the server has reported an outcome, so a lost response or a restart leads to a re-read
 * and never to a resend.
 */
export function createCheckoutStore({ services, api, reportError, storage }) {
  const store = createStore(() => ({
    checkouts: Object.fromEntries(
      storage.list().map(([id, value]) => [id, { tenancyId: value?.tenancyId ?? null, outcome: 'unknown' }]),
    ),
  }));

  const updateCheckout = (paymentId, changes) =>
    store.setState(({ checkouts }) => ({
      checkouts: { ...checkouts, [paymentId]: { ...checkouts[paymentId], ...changes } },
    }));

  async function finishPayment(paymentId, outcome) {
    updateCheckout(paymentId, { outcome });
    await storage.remove(paymentId).catch(reportError);
  }

  async function checkPayment(paymentId) {
    // The api has reported any bug. The outcome stays unknown until a later check is answered.
    const { status } = await api.confirmPayment(paymentId).catch(() => ({ status: 'pending' }));
    if (status === 'pending') updateCheckout(paymentId, { outcome: 'unknown' });
    else await finishPayment(paymentId, status);
  }

  return {
    ...store,
    checkPayment,

    /** Resolves to the payment id, whatever its outcome. Rejects only with a refusal, when nothing was charged. */
    async submitPayment(input) {
      const paymentId = services.createId();
      const { tenancyId } = input;
      await storage.setDurably(paymentId, { tenancyId });
      updateCheckout(paymentId, { tenancyId, outcome: 'submitting' });
      try {
        const { intentId } = await api.createPaymentIntent({ ...input, paymentId });
        // Whatever the gateway answers here, only the server's own reading settles the payment.
        await applyTimeout(services.paymentGateway.confirm(intentId), CONFIRMATION_TIMEOUT_MS).catch(
          reportError,
        );
      } catch (error) {
        if (isRefusal(error)) {
          await finishPayment(paymentId, 'not-started');
          throw error;
        }
        reportError(error);
      }
      await checkPayment(paymentId);
      return paymentId;
    },

    checkUnknownPayments: () => Promise.all(selectUnknownPaymentIds(store.getState()).map(checkPayment)),
  };
}

export const selectUnknownPaymentIds = ({ checkouts }) =>
  Object.keys(checkouts).filter((id) => checkouts[id].outcome === 'unknown');
