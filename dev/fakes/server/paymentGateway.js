import { createHash, randomUUID } from 'node:crypto';
import { formatMoney } from '../../../functions/domain/money.js';
import { addFaultInjection } from './gatewayFaults.js';

export const FAKE_WEBHOOK_SIGNATURE = 'fake-signature';

const MIN_AMOUNT_CENTS = 50;
const DETACHED_REASON = 'That payment method was removed.';
const INSUFFICIENT_FUNDS_REASON = 'The account had insufficient funds.';

// A declined intent is `failed`, and stays open to a later success until it is cancelled.
const CANCELLABLE_STATUSES = ['requires-confirmation', 'requires-verification', 'failed'];

/** What the provider can do to an intent later, with the status that each outcome starts from. */
export const PROVIDER_OUTCOMES = {
  settle: { fromStatus: 'processing', status: 'succeeded' },
  fail: { fromStatus: 'processing', status: 'failed', failureReason: INSUFFICIENT_FUNDS_REASON },
  recover: { fromStatus: 'failed', status: 'succeeded' },
  return: { fromStatus: 'succeeded', status: 'returned', failureReason: INSUFFICIENT_FUNDS_REASON },
  dispute: { fromStatus: 'succeeded', status: 'disputed', failureReason: INSUFFICIENT_FUNDS_REASON },
  refund: { fromStatus: 'succeeded', status: 'refunded' },
};

const createDigest = (text) => createHash('sha256').update(text).digest('hex').slice(0, 20);
export const getFakeIntentId = (idempotencyKey) => `pi_${createDigest(idempotencyKey)}`;
const getClientToken = (intentId) => `secret_${createDigest(intentId)}`;

function getDebitResult(method) {
  if (method.isDetached) return { status: 'failed', failureReason: DETACHED_REASON };
  if (method.declineReason) return { status: 'failed', failureReason: method.declineReason };
  return { status: method.kind === 'card' ? 'succeeded' : 'processing' };
}

function findRefusalReason({ amountCents, currency }, method) {
  if (!method || method.isDetached) return DETACHED_REASON;
  const isTooSmall = amountCents < MIN_AMOUNT_CENTS;
  return isTooSmall ? `The smallest online payment is ${formatMoney(MIN_AMOUNT_CENTS, currency)}.` : null;
}

/**
 * Settles cards at once and keeps bank payments in processing until `applyOutcome`.
 *
 * @returns {import('../../../functions/providers.js').ServerPaymentGateway}
 */
export function createFakePaymentGateway(store) {
  const readIntentMethod = async (intentId) => store.get((await store.get(intentId)).providerRef);

  const transitionIntent = (intentId, fromStatuses, changes) =>
    store.update(intentId, (intent) =>
      fromStatuses.includes(intent?.status) ? { ...intent, ...changes } : intent,
    );

  function startDebit(intentId, method) {
    const changes = method.requiresVerification
      ? { status: 'requires-verification' }
      : getDebitResult(method);
    return transitionIntent(intentId, ['requires-confirmation'], changes);
  }

  const interfaceMethods = {
    async attachMethod({ providerRef, tenantId }) {
      const method = await store.update(providerRef, (record) => record && { tenantId, ...record });
      if (method?.tenantId !== tenantId || method.isDetached) return null;
      const { kind, brand, last4, funding, expiryMonth = null } = method;
      return { kind, brand, last4, funding, expiryMonth };
    },

    async detachMethod(providerRef) {
      await store.update(providerRef, (method) => method && { ...method, isDetached: true });
    },

    async createIntent(input) {
      const intentId = getFakeIntentId(input.idempotencyKey);
      const refusalReason = findRefusalReason(input, await store.get(input.providerRef));
      const newIntent = refusalReason ? null : { ...input, status: 'requires-confirmation' };
      const intent = await store.update(intentId, (existingIntent) => existingIntent ?? newIntent);
      return intent ? { intentId, clientToken: getClientToken(intentId) } : { refusalReason };
    },

    async confirm(intentId) {
      const method = await readIntentMethod(intentId);
      if (method.isDetached) return { refusalReason: DETACHED_REASON };
      await startDebit(intentId, method);
      return {};
    },

    async cancel(intentId) {
      await transitionIntent(intentId, CANCELLABLE_STATUSES, { status: 'cancelled', failureReason: null });
    },

    async getStatus(intentId) {
      const { status, failureReason = null } = await store.get(intentId);
      if (status !== 'disputed') return { status, failureReason };
      return { status: 'succeeded', failureReason: null, dispute: { reason: failureReason } };
    },

    parseEvent: async ({ headers, body: { idempotencyKey, intentId } }) =>
      headers['x-signature'] === FAKE_WEBHOOK_SIGNATURE ? { idempotencyKey, intentId } : null,
  };

  return {
    ...addFaultInjection(store, interfaceMethods),

    // The methods below are the provider's own side, and not part of the interface.

    async createMethod(details) {
      const providerRef = `pm_${randomUUID()}`;
      await store.update(providerRef, () => details);
      return { providerRef };
    },

    /** Confirms for the app, which must present the intent's token. Resolves to the intent's status. */
    async confirmWithToken(intentId, clientToken) {
      if (clientToken !== getClientToken(intentId)) throw new Error(`clientToken does not match ${intentId}`);
      const { status } = await startDebit(intentId, await readIntentMethod(intentId));
      return { status };
    },

    async completeVerification(intentId) {
      const changes = getDebitResult(await readIntentMethod(intentId));
      await transitionIntent(intentId, ['requires-verification'], changes);
    },

    /** Resolves to whether the intent now has the outcome's status. */
    async applyOutcome(paymentId, outcomeName, failureReason) {
      const { fromStatus, ...changes } = PROVIDER_OUTCOMES[outcomeName];
      const intent = await transitionIntent(getFakeIntentId(paymentId), [fromStatus], {
        ...changes,
        failureReason: failureReason ?? changes.failureReason ?? null,
      });
      return intent?.status === changes.status;
    },
  };
}
