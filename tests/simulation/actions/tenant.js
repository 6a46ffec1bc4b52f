import {
  addAnnouncement,
  getMonth,
  getOwedCents,
  getSurchargeCents,
  listPayableCharges,
  quoteRun,
} from '../model.js';

// Each action resolves to the details for the step log, or to null if it does not apply in this state.
// A refused call throws before the model changes.

const callFunction = ({ manager, tenant }, name, input) =>
  manager.callFunction(tenant, name, { tenancyId: tenant.tenancyId, ...input });

const isFailingMethod = (method) => Boolean(method?.declineReason || method?.requiresVerification);

const drawMethod = ({ model, random }) =>
  random.drawItem(model.methods.filter((method) => !isFailingMethod(method) || random.drawBoolean(0.25)));

async function saveAutopay(simulation, changes) {
  const { model, state } = simulation;
  const autopay = { ...model.autopay, ...changes };
  const { method, ...settings } = autopay;
  const { runDate } = await callFunction(simulation, 'getAutopayRunDate', settings);
  const quote = quoteRun(model, autopay, state.charges, runDate);
  const consent = { runDate, ...quote };
  await callFunction(simulation, 'saveAutopay', { ...settings, methodId: method.id, consent });
  model.autopay = autopay;
  addAnnouncement(simulation, { source: 'consent', runDate, debitCents: quote.debitCents });
  return { ...settings, method: method.last4, runDate, debitCents: quote.debitCents };
}

const changeAutopay = (simulation, changes) =>
  simulation.model.autopay ? saveAutopay(simulation, changes) : null;

export function enableAutopay(simulation) {
  if (simulation.model.autopay || !simulation.model.isOnlineEnabled) return null;
  return saveAutopay(simulation, { method: drawMethod(simulation), dayOfMonth: null, maxAmountCents: null });
}

export const changeLimit = (simulation) =>
  changeAutopay(simulation, {
    maxAmountCents: simulation.random.drawItem([null, null, 100_000, 122_000, 130_000, 300_000]),
  });

export const changeRunDay = (simulation) =>
  changeAutopay(simulation, { dayOfMonth: simulation.random.drawItem([null, null, 1, 3, 16, 28]) });

export const changeMethod = (simulation) => changeAutopay(simulation, { method: drawMethod(simulation) });

/** Removes what can stop every later run: a limit, or a card that always fails. */
export function resetAutopay(simulation) {
  const { autopay, methods } = simulation.model;
  if (!autopay?.maxAmountCents && !isFailingMethod(autopay?.method)) return null;
  const method = simulation.random.drawItem(methods.filter((candidate) => !isFailingMethod(candidate)));
  return saveAutopay(simulation, { method, maxAmountCents: null });
}

export async function disableAutopay(simulation) {
  const { model } = simulation;
  if (!model.autopay) return null;
  await callFunction(simulation, 'disableAutopay');
  model.autopay = null;
  model.skippedMonth = null;
  addAnnouncement(simulation, { source: 'disable', runDate: null, debitCents: 0 });
  return {};
}

/** Like the app, it names the stored autopay's `nextRunDate`. */
async function setSkipped(simulation, isSkipped) {
  const { model, state } = simulation;
  const runDate = state.autopay?.nextRunDate;
  if (!runDate || (model.skippedMonth === getMonth(runDate)) === isSkipped) return null;
  await callFunction(simulation, 'setAutopaySkipped', { runDate, isSkipped });
  model.skippedMonth = isSkipped ? getMonth(runDate) : null;
  return { runDate };
}

export const skipRun = (simulation) => setSkipped(simulation, true);
export const undoSkip = (simulation) => setSkipped(simulation, false);

async function setExcluded(simulation, isExcluded) {
  const { model, random, state } = simulation;
  const charge = random.drawItem(
    listPayableCharges(state.charges).filter(({ id }) => model.excludedChargeIds.has(id) !== isExcluded),
  );
  if (!charge || !model.autopay) return null;
  await callFunction(simulation, 'setChargeExcluded', { chargeId: charge.id, isExcluded });
  if (isExcluded) model.excludedChargeIds.add(charge.id);
  else model.excludedChargeIds.delete(charge.id);
  return { id: charge.id };
}

export const excludeCharge = (simulation) => setExcluded(simulation, true);
export const includeCharge = (simulation) => setExcluded(simulation, false);

/** Creates the intent for the oldest charges, or for a part of them. Resolves to null if nothing can be paid. */
async function startCheckout(simulation, { isPart = false } = {}) {
  const { model, random, state, createId } = simulation;
  const charges = listPayableCharges(state.charges).slice(0, random.drawInteger(1, 3));
  const owedCents = getOwedCents(charges, state.charges);
  if (owedCents === 0 || !model.isOnlineEnabled) return null;
  const method = drawMethod(simulation);
  const baseCents = isPart ? random.drawInteger(1, owedCents) : owedCents;
  const input = {
    paymentId: `00000000-0000-4000-8000-${createId().padStart(12, '0')}`,
    chargeIds: charges.map(({ id }) => id),
    expectedTotalCents: baseCents + getSurchargeCents(model, method, baseCents),
    ...(isPart && { part: { amountCents: baseCents, expectedOwedCents: owedCents } }),
  };
  const { intentId } = await callFunction(simulation, 'createPaymentIntent', {
    ...input,
    methodId: method.id,
  });
  return { ...input, intentId };
}

async function completeCheckout(simulation, options) {
  const checkout = await startCheckout(simulation, options);
  if (!checkout) return null;
  const { intentId, ...input } = checkout;
  // The provider's refusal leaves no intent to confirm.
  if (intentId) await simulation.gateway.confirm(intentId);
  const { status } = await callFunction(simulation, 'confirmPayment', { paymentId: input.paymentId });
  return { ...input, status };
}

export const payInFull = (simulation) => completeCheckout(simulation);
export const payInPart = (simulation) => completeCheckout(simulation, { isPart: true });
export const abandonCheckout = (simulation) => startCheckout(simulation);
