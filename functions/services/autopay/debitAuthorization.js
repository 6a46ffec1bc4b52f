import { planAutopay } from '../../domain/autopayPlan.js';
import { getAvailableCents, listReservations } from '../../domain/charges.js';
import { readTenancyCharges } from '../charges/chargeQueries.js';
import { readDocument } from '../firestore.js';
import { InvalidRecordError } from '../invalidRecords.js';
import { getZonedDate } from '../timeZone.js';
import { getAutopayReference, readAutopayInputs } from './autopayInputs.js';
import { isRunMissed } from './autopaySchedule.js';

/** Reads the payment's charges without its own reservations, and any newer credit. A newer charge waits for a later run. */
async function readDebitCharges(context, autopay, payment) {
  const chargeIds = new Set([...payment.chargeIds, ...(autopay.plan?.chargeIds ?? [])]);
  return (await readTenancyCharges(context, autopay.id, [...chargeIds]))
    .filter((charge) => payment.chargeIds.includes(charge.id) || getAvailableCents(charge) < 0)
    .map((charge) => ({
      ...charge,
      activePaymentId: null,
      reservations: listReservations(charge).filter(({ paymentId }) => paymentId !== payment.id),
    }));
}

const serializeItems = (items) =>
  JSON.stringify(items.map(({ chargeId, amountCents }) => [chargeId, amountCents]).sort());

async function matchesCurrentPlan(context, autopay, payment) {
  const { disabledReason, ...inputs } = await readAutopayInputs(context, autopay);
  if (disabledReason || inputs.home.tenancy.currency !== payment.currency) return false;
  const { runDate } = autopay.lastRun;
  if (isRunMissed(runDate, getZonedDate(context.getCurrentTime(), inputs.home.property.timeZone))) {
    return false;
  }
  const { debitCents, quote } = planAutopay({
    ...inputs,
    autopay: { ...autopay, nextRunDate: runDate },
    charges: await readDebitCharges(context, autopay, payment),
  });
  return debitCents === payment.totalCents && serializeItems(quote.items) === serializeItems(payment.items);
}

/** Plans the run of an unconfirmed autopay `payment` again. True if current data gives the same debit, in time. */
export async function isDebitStillPlanned(context, payment) {
  const autopay = await readDocument(getAutopayReference(context, payment.tenancyId));
  const isCurrentDebit =
    autopay?.enabled && autopay.lastRun?.paymentId === payment.id && autopay.methodId === payment.methodId;
  if (!isCurrentDebit) return false;
  try {
    return await matchesCurrentPlan(context, autopay, payment);
  } catch (error) {
    if (error instanceof InvalidRecordError) return false;
    throw error;
  }
}
