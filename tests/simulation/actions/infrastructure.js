import { FAKE_WEBHOOK_SIGNATURE } from '../../../dev/fakes/server/paymentGateway.js';
import { DAY_MS, HOUR_MS } from '../model.js';

// Each action resolves to the details for the step log, or to null if it does not apply in this state.

const listIntents = ({ state }, status) => state.intents.filter((intent) => intent.status === status);

/** The functions' HTTP wrapper answers an injected error with status 500, which the provider does not retry here. */
function sendWebhook({ functions }, idempotencyKey) {
  const request = { headers: { 'x-signature': FAKE_WEBHOOK_SIGNATURE }, body: { idempotencyKey } };
  const response = { sendStatus: () => response, status: () => response, send: () => response };
  return functions.receivePaymentEvent(request, response);
}

/** One webhook in five is lost, which leaves the outcome to reconciliation. */
async function applyOutcome({ manager, random }, intent, outcomeName) {
  if (!intent) return null;
  const paymentId = intent.idempotencyKey;
  await manager.paymentGateway.applyOutcome(paymentId, outcomeName);
  const isWebhookLost = random.drawBoolean(0.2);
  if (!isWebhookLost) await sendWebhook(manager, paymentId);
  return { paymentId, outcomeName, isWebhookLost };
}

export function finishBankPayment(simulation) {
  const outcomeName = simulation.random.drawBoolean(0.85) ? 'settle' : 'fail';
  return applyOutcome(simulation, listIntents(simulation, 'processing')[0], outcomeName);
}

export function returnPayment(simulation) {
  const intent = simulation.random.drawItem(listIntents(simulation, 'succeeded').slice(-2));
  return applyOutcome(simulation, intent, simulation.random.drawItem(['return', 'dispute', 'refund']));
}

/** The fault starts with the next call of its method, so that it always meets a payment. */
export function injectProviderFault({ gateway, random }) {
  const [methodName, mode] = random.drawItem([
    ['createIntent', 'error-before-effect'],
    ['createIntent', 'error-after-effect'],
    ['createIntent', 'refusal'],
    ['confirm', 'error-before-effect'],
    ['confirm', 'error-after-effect'],
    ['getStatus', 'error-before-effect'],
    ['cancel', 'error-before-effect'],
  ]);
  const durationHours = mode === 'refusal' ? 0 : random.drawItem([0, 20, 50, 50, 120]);
  const fault = { methodName, mode, durationHours };
  return gateway.injectFault(fault) ? fault : null;
}

export function stopScheduler({ scheduler, random, now }) {
  const durationMs = random.drawBoolean(0.05) ? 70 * DAY_MS : random.drawItem([2, 12, 30, 60, 110]) * HOUR_MS;
  scheduler.stopUntil(now + durationMs);
  return { durationHours: durationMs / HOUR_MS };
}
