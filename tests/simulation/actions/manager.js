import { addDays, getToday, listPayableCharges, TIME_ZONES } from '../model.js';

// Each action resolves to the details for the step log, or to null if it does not apply in this state.

async function addCharge({ manager, tenant, createId }, fields) {
  const id = createId();
  const charge = { tenancyId: tenant.tenancyId, kind: 'other', status: 'open', ...fields };
  await manager.updateRecord(`charges/${id}`, { ...charge, label: `${fields.label} ${id}` });
  return { id, amountCents: charge.amountCents, dueDate: charge.dueDate };
}

/** Draws among the manager's own latest charges, and prefers one that is unpaid. */
function drawCharge({ random, state }) {
  const charges = state.charges.filter(({ overpaidChargeId }) => !overpaidChargeId);
  const unpaidCharges = charges.filter(({ status }) => status !== 'paid');
  return random.drawItem((random.drawBoolean(0.75) ? unpaidCharges : charges).slice(-4));
}

async function updateCharge(simulation, getFields) {
  const charge = drawCharge(simulation);
  if (!charge) return null;
  const fields = getFields(charge);
  await simulation.manager.updateRecord(`charges/${charge.id}`, fields);
  return { id: charge.id, ...fields };
}

async function updateHomeRecord({ manager }, path, fields) {
  await manager.updateRecord(path, fields);
  return fields;
}

const updatePaymentSettings = (simulation, fields) =>
  updateHomeRecord(simulation, `paymentSettings/${simulation.tenant.propertyId}`, fields);

export const billRent = (simulation, dueDate) =>
  addCharge(simulation, { kind: 'rent', label: 'Rent', amountCents: simulation.model.rentCents, dueDate });

export function billFee(simulation) {
  const { random } = simulation;
  return addCharge(simulation, {
    label: 'Fee',
    amountCents: random.drawBoolean(0.1) ? random.drawInteger(1, 49) : random.drawInteger(500, 15_000),
    dueDate: addDays(getToday(simulation), random.drawInteger(-2, 20)),
  });
}

export function addCredit(simulation) {
  const amountCents = -simulation.random.drawItem([2500, 5000, 20_000, 130_000]);
  return addCharge(simulation, { label: 'Credit', amountCents, dueDate: getToday(simulation) });
}

export const editAmount = (simulation) =>
  updateCharge(simulation, ({ amountCents }) => ({
    amountCents:
      Math.sign(amountCents) * Math.ceil(Math.abs(amountCents) * simulation.random.drawItem([0.5, 0.9, 1.1])),
  }));

export const editDueDate = (simulation) =>
  updateCharge(simulation, ({ dueDate }) => ({
    dueDate: addDays(dueDate, simulation.random.drawItem([-5, -1, 1, 3, 10])),
  }));

export async function deleteCharge(simulation) {
  const charge = drawCharge(simulation);
  if (!charge) return null;
  await simulation.manager.deleteRecord(`charges/${charge.id}`);
  return { id: charge.id };
}

/** A check can arrive for a charge that a payment has reserved. */
export async function recordCheck({ manager, model, random, state }) {
  const reservedCharges = state.charges.filter((charge) => charge.amountCents > 0 && charge.activePaymentId);
  const charge = random.drawItem([...listPayableCharges(state.charges), ...reservedCharges]);
  // A credit that was lowered after its use is payable too, and has no amount to write a check for.
  if (!charge || charge.amountCents < 0) return null;
  const amountCents = Math.ceil(charge.amountCents * random.drawItem([0.25, 1, 1]));
  await manager.recordPayment(charge.id, { amountCents, paidMethod: 'Check' });
  model.checkCentsByChargeId.set(charge.id, (model.checkCentsByChargeId.get(charge.id) ?? 0) + amountCents);
  return { id: charge.id, amountCents };
}

export function changeTimeZone(simulation) {
  const { model, random, tenant } = simulation;
  model.timeZone = random.drawItem(TIME_ZONES);
  return updateHomeRecord(simulation, `properties/${tenant.propertyId}`, { timeZone: model.timeZone });
}

export function changeDueDay(simulation) {
  const { model, random, tenant } = simulation;
  model.dueDay = random.drawItem([1, 3, 15, 28]);
  return updateHomeRecord(simulation, `tenancies/${tenant.tenancyId}`, { dueDay: model.dueDay });
}

export function changeSurcharge(simulation) {
  const { model, random } = simulation;
  model.surcharge = {
    basisPoints: random.drawItem([0, 150, 290, 500]),
    fixedCents: random.drawItem([0, 30]),
  };
  return updatePaymentSettings(simulation, {
    cardSurchargePercent: model.surcharge.basisPoints / 100,
    cardSurchargeFixedCents: model.surcharge.fixedCents,
  });
}

function setOnlinePayments(simulation, onlineEnabled) {
  if (simulation.model.isOnlineEnabled === onlineEnabled) return null;
  simulation.model.isOnlineEnabled = onlineEnabled;
  return updatePaymentSettings(simulation, { onlineEnabled });
}

export const disableOnlinePayments = (simulation) => setOnlinePayments(simulation, false);
export const enableOnlinePayments = (simulation) => setOnlinePayments(simulation, true);
