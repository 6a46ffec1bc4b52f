import { createHash, randomUUID } from 'node:crypto';

export const FAKE_WEBHOOK_SIGNATURE = 'fake-signature';

/** What the provider can do to an intent later, with the status that each outcome starts from. */
export const PROVIDER_OUTCOMES = {
  settle: { fromStatus: 'processing', status: 'succeeded' },
  fail: { fromStatus: 'processing', status: 'failed', failureReason: 'The account had insufficient funds.' },
  return: {
    fromStatus: 'succeeded',
    status: 'returned',
    failureReason: 'The account had insufficient funds.',
  },
  refund: { fromStatus: 'succeeded', status: 'refunded' },
};

const getFakeIntentId = (idempotencyKey) =>
  `pi_${createHash('sha256').update(idempotencyKey).digest('hex').slice(0, 20)}`;

function getConfirmationResult(method) {
  if (method.isDetached) return { status: 'failed', failureReason: 'That payment method was removed.' };
  if (method.declineReason) return { status: 'failed', failureReason: method.declineReason };
  return { status: method.kind === 'card' ? 'succeeded' : 'processing' };
}

/**
 * Settles cards at once and keeps bank payments in processing until `applyOutcome`.
 *
 * @returns {import('../../../functions/providers.js').ServerPaymentGateway}
 */
export function createFakePaymentGateway(store) {
  const transitionIntent = (intentId, fromStatus, changes) =>
    store.update(intentId, (intent) => (intent?.status === fromStatus ? { ...intent, ...changes } : intent));

  return {
    async attachMethod({ providerRef, tenantId }) {
      const method = await store.update(providerRef, (record) => record && { tenantId, ...record });
      if (method?.tenantId !== tenantId || method.isDetached) return null;
      return { kind: method.kind, brand: method.brand, last4: method.last4, funding: method.funding };
    },

    async detachMethod(providerRef) {
      await store.update(providerRef, (method) => method && { ...method, isDetached: true });
    },

    async createIntent(input) {
      const intentId = getFakeIntentId(input.idempotencyKey);
      await store.update(intentId, (intent) => intent ?? { ...input, status: 'requires-confirmation' });
      return { intentId };
    },

    async confirm(intentId) {
      const method = await store.get((await store.get(intentId)).providerRef);
      await transitionIntent(intentId, 'requires-confirmation', getConfirmationResult(method));
    },

    async cancel(intentId) {
      await transitionIntent(intentId, 'requires-confirmation', { status: 'cancelled' });
    },

    async getStatus(intentId) {
      const { status, failureReason = null } = await store.get(intentId);
      return { status, failureReason };
    },

    parseEvent: async ({ headers, body }) =>
      headers['x-signature'] === FAKE_WEBHOOK_SIGNATURE ? { idempotencyKey: body.idempotencyKey } : null,

    // The methods below are the provider's own side, and not part of the interface.

    async createMethod(details) {
      const providerRef = `pm_${randomUUID()}`;
      await store.update(providerRef, () => details);
      return { providerRef };
    },

    /** Resolves to whether the intent now has the outcome's status. */
    async applyOutcome(paymentId, outcomeName, failureReason) {
      const { fromStatus, ...changes } = PROVIDER_OUTCOMES[outcomeName];
      const intent = await transitionIntent(getFakeIntentId(paymentId), fromStatus, {
        ...changes,
        ...(failureReason && { failureReason }),
      });
      return intent?.status === changes.status;
    },
  };
}
