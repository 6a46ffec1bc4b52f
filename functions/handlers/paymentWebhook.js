import { onRequest } from 'firebase-functions/https';
import { synchronizePayment } from '../services/payments/paymentSettlement.js';
import { HTTP_OPTIONS } from './options.js';

/** An event only names a payment. The status is read from the provider, so order and repetition do not matter. */
export function createPaymentWebhook(context) {
  return onRequest(HTTP_OPTIONS, async (request, response) => {
    const event = await context.paymentGateway.parseEvent(request);
    if (event) await synchronizePayment(context, event.idempotencyKey);
    response.sendStatus(event ? 204 : 400);
  });
}
