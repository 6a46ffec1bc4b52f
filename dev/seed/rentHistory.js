import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { calculateBalance } from '../../functions/domain/balance.js';
import { toCalendarDate } from '../../functions/domain/calendarDate.js';
import { quotePayment } from '../../functions/domain/paymentQuote.js';
import { migrateCharge } from '../../functions/services/charges/chargeMigration.js';
import { readDocument } from '../../functions/services/firestore.js';
import { readHome, readPaymentSettings } from '../../functions/services/homes/homes.js';
import { reservePayment } from '../../functions/services/payments/paymentReservation.js';
import {
  createProviderIntent,
  synchronizePayment,
} from '../../functions/services/payments/paymentSettlement.js';
import { storeReceipt } from '../../functions/services/payments/receipts.js';

const BANK_CLEARING_DAYS = 3;
const BILLING_LEAD_DAYS = 10;

export const formatRentLabel = (dueDate) => `${format(parseISO(dueDate), 'MMMM')} rent`;

/** Pays a charge through the real payment code at the time `paidAt`. `outcomes` are what the provider does next. */
export async function seedPayment(manager, tenant, { chargeId, methodId, paidAt, partCents, outcomes = [] }) {
  let now = paidAt;
  const context = { ...manager, getCurrentTime: () => now };
  const home = await readHome(context, tenant.tenancyId);
  const charges = [await readDocument(manager.firestore.doc(`charges/${chargeId}`))];
  const method = await manager.readRecord(`paymentMethods/${methodId}`);
  const quote = quotePayment({
    balance: calculateBalance(charges, toCalendarDate(paidAt)),
    chargeIds: [chargeId],
    partCents,
    paymentMethod: method,
    paymentSettings: await readPaymentSettings(context, home.property.id),
  });
  const batch = manager.firestore.batch();
  const payment = reservePayment(context, batch, {
    paymentId: randomUUID(),
    source: 'manual',
    home,
    charges,
    method,
    quote,
  });
  await batch.commit();
  const { intentId } = await createProviderIntent(context, payment);
  await manager.paymentGateway.confirm(intentId);
  let settledPayment = await synchronizePayment(context, payment.id);
  for (const outcome of outcomes) {
    now = addDays(now, BANK_CLEARING_DAYS);
    await manager.paymentGateway.applyOutcome(payment.id, outcome);
    settledPayment = await synchronizePayment(context, payment.id);
  }
  if (settledPayment.paidAt) await storeReceipt(context, payment.id);
  return payment.id;
}

/** Triggers are off while seeding, so the migration creates the ledger entry. */
async function seedCheck(manager, chargeId, paidDate) {
  await manager.recordPayment(chargeId, { paidDate, paidMethod: 'Check' });
  await migrateCharge(manager, chargeId);
}

/**
 * Bills and pays the `monthCount` rents before `nextDueDate`, by bank. Each year has one month paid by check, and one
 * paid late by card after a return.
 */
export async function seedRentHistory(
  manager,
  tenant,
  { monthCount, nextDueDate, bankId, cardId, amountCents = 120_000 },
) {
  const checks = [];
  async function seedMonth(monthsAgo) {
    const dueDate = toCalendarDate(subMonths(parseISO(nextDueDate), monthsAgo));
    const chargeId = await manager.addCharge(tenant, {
      label: formatRentLabel(dueDate),
      dueDate,
      amountCents,
      createdAt: addDays(parseISO(dueDate), -BILLING_LEAD_DAYS),
    });
    if (monthsAgo % 12 === 2) return checks.push({ chargeId, dueDate });
    const paidAt = addHours(parseISO(dueDate), 9);
    const bankPayment = { chargeId, methodId: bankId, paidAt, outcomes: ['settle'] };
    if (monthsAgo % 12 !== 3) return seedPayment(manager, tenant, bankPayment);
    await seedPayment(manager, tenant, { ...bankPayment, outcomes: ['settle', 'return'] });
    return seedPayment(manager, tenant, { chargeId, methodId: cardId, paidAt: addDays(paidAt, 7) });
  }
  await Promise.all(Array.from({ length: monthCount }, (value, index) => seedMonth(index + 1)));
  // The migration queries payments in a transaction, which times out on its lock while others are being written.
  for (const { chargeId, dueDate } of checks) await seedCheck(manager, chargeId, dueDate);
}
