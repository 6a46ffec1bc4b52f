import { addMinutes } from 'date-fns/addMinutes';
import { applyMoneyChange } from '../charges/chargeMoney.js';

/** The time after which reconciliation cancels a manual payment that the app never confirmed. */
const CONFIRMATION_TIMEOUT_MINUTES = 15;

/**
 * Creates a pending payment and reserves each item of `quote`. Manual payment and autopay both call this in the
 * transaction that read `charges`, so no cent can belong to two payments.
 */
export function reservePayment(context, transaction, { paymentId, source, home, charges, method, quote }) {
  const { firestore } = context;
  const now = context.getCurrentTime();
  const { items, owedCents, ...amounts } = quote;
  const payment = {
    tenantId: home.tenancy.tenantId,
    tenancyId: home.tenancy.id,
    source,
    chargeIds: items.map(({ chargeId }) => chargeId),
    items,
    ...amounts,
    remainingCents: owedCents - amounts.baseCents,
    currency: home.tenancy.currency,
    timeZone: home.property.timeZone,
    methodId: method.id,
    method: { kind: method.kind, brand: method.brand, last4: method.last4, providerRef: method.providerRef },
    status: 'pending',
    providerIntentId: null,
    failureReason: null,
    createdAt: now,
    paidAt: null,
    reversedAt: null,
    nextCheckAt: addMinutes(now, CONFIRMATION_TIMEOUT_MINUTES),
  };
  transaction.create(firestore.doc(`payments/${paymentId}`), payment);
  for (const { chargeId, amountCents } of items) {
    const charge = charges.find(({ id }) => id === chargeId);
    applyMoneyChange(context, transaction, charge, { paymentId, reservedCents: amountCents });
  }
  return { ...payment, id: paymentId };
}
