import { createStore } from 'zustand/vanilla';
import { applyTimeout } from '../services/timeout';

// Long enough for a bank's own verification step.
const CONFIRMATION_TIMEOUT_MS = 5 * 60_000;

/**
 * Submits payments. A payment's id is stored before anything is sent and stays stored until the server
 * has reported an outcome, so a lost response or a restart leads to a re-read and never to a resend.
 *
 * `outcomes[paymentId]` is `submitting`, `unknown`, `not-started` or the payment's status.
 */
export function createCheckoutStore({ services, storage, callFunction }) {
  const store = createStore(() => ({
    outcomes: Object.fromEntries(storage.list().map(([id]) => [id, 'unknown'])),
  }));

  const setOutcome = (paymentId, outcome) =>
    store.setState(({ outcomes }) => ({ outcomes: { ...outcomes, [paymentId]: outcome } }));

  async function finishPayment(paymentId, outcome) {
    setOutcome(paymentId, outcome);
    await storage.remove(paymentId);
  }

  async function checkPayment(paymentId) {
    const { status } = await callFunction('confirmPayment', { paymentId }).catch(() => ({
      status: 'pending',
    }));
    if (status === 'pending') setOutcome(paymentId, 'unknown');
    else await finishPayment(paymentId, status);
  }

  return {
    ...store,
    checkPayment,

    /** Resolves to the payment id, whatever its outcome. Rejects only with a refusal, when nothing was charged. */
    async submitPayment(input) {
      const paymentId = services.createId();
      await storage.setDurably(paymentId, true);
      setOutcome(paymentId, 'submitting');
      try {
        const { intentId } = await callFunction('createPaymentIntent', { ...input, paymentId });
        // Whatever the gateway answers here, only the server's own reading settles the payment.
        await Promise.allSettled([
          applyTimeout(services.paymentGateway.confirm(intentId), CONFIRMATION_TIMEOUT_MS),
        ]);
      } catch (error) {
        if (error.code !== 'outcome-unknown') {
          await finishPayment(paymentId, 'not-started');
          throw error;
        }
      }
      await checkPayment(paymentId);
      return paymentId;
    },

    checkUnknownPayments: () => Promise.all(selectUnknownPaymentIds(store.getState()).map(checkPayment)),
  };
}

export const selectUnknownPaymentIds = ({ outcomes }) =>
  Object.keys(outcomes).filter((id) => outcomes[id] === 'unknown');
