import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createCallables } from './handlers/callables.js';
import { createPaymentWebhook } from './handlers/paymentWebhook.js';
import { createSchedules } from './handlers/schedules.js';
import { createTriggers } from './handlers/triggers.js';
import { applyProviderTimeouts } from './providers.js';

/**
 * Builds every Cloud Function. An entry exports the result as the group `tenant`.
 *
 * @param {object} dependencies
 * @param {import('firebase-admin/app').App} dependencies.app
 * @param {import('firebase-admin/firestore').Firestore} [dependencies.firestore]
 * @param {import('firebase-admin/auth').Auth} [dependencies.auth]
 * @param {() => Date} dependencies.getCurrentTime
 * @param {import('./providers.js').ServerPaymentGateway} dependencies.paymentGateway
 * @param {import('./providers.js').ServerMediaStore} dependencies.mediaStore
 * @param {import('./providers.js').ServerPushService} dependencies.pushService
 * @param {number} [dependencies.providerTimeoutMs]
 */
export function createFunctions({
  app,
  firestore = getFirestore(app),
  auth = getAuth(app),
  getCurrentTime,
  providerTimeoutMs,
  ...providers
}) {
  const context = {
    firestore,
    auth,
    getCurrentTime,
    ...applyProviderTimeouts(providers, providerTimeoutMs),
  };
  return {
    ...createCallables(context),
    ...createTriggers(context),
    ...createSchedules(context),
    receivePaymentEvent: createPaymentWebhook(context),
  };
}
