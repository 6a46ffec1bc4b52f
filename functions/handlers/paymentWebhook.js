import { onRequest } from 'firebase-functions/https';
import * as v from 'valibot';
import { requiredId } from '../domain/recordFields.js';
import { readQuery } from '../services/firestore.js';
import { synchronizePayment } from '../services/payments/paymentSettlement.js';
import { HTTP_OPTIONS } from './options.js';

/** Returns null for an event that names no payment. Another system on the provider's account can use any key. */
async function findPaymentId({ firestore }, { idempotencyKey, intentId }) {
  if (v.is(requiredId, idempotencyKey)) return idempotencyKey;
  if (!intentId) return null;
  const [payment] = await readQuery(
    firestore.collection('payments').where('providerIntentId', '==', intentId),
  );
  return payment?.id ?? null;
}

/**
 * An event only names a payment. The status is read from the provider, so order and repetition do not matter.
 * Every signed event gets a 2xx, because a provider disables an endpoint that keeps refusing its events.
 */
export function createPaymentWebhook(context) {
  return onRequest(HTTP_OPTIONS, async (request, response) => {
    const event = await context.paymentGateway.parseEvent(request);
    const paymentId = event && (await findPaymentId(context, event));
    if (paymentId) await synchronizePayment(context, paymentId);
    response.sendStatus(event ? 204 : 400);
  });
}
