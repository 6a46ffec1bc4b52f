import { addMinutes } from 'date-fns/addMinutes';
import { listPaymentItems } from '../../domain/charges.js';

/** The time after which reconciliation cancels a manual payment that the app never confirmed. */
const CONFIRMATION_TIMEOUT_MINUTES = 15;

/**
 * Creates a pending payment and reserves its charges. Manual payment and autopay both call this in the
 * transaction that read `charges`, so no charge can belong to two payments.
 */
export function reservePayment(context, transaction, { paymentId, source, home, charges, method, quote }) {
  const { firestore } = context;
  const now = context.getCurrentTime();
  const payment = {
    tenantId: home.tenancy.tenantId,
    tenancyId: home.tenancy.id,
    source,
    chargeIds: charges.map((charge) => charge.id),
    items: listPaymentItems(charges),
    ...quote,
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
  for (const charge of charges) {
    transaction.update(firestore.doc(`charges/${charge.id}`), { activePaymentId: paymentId });
  }
  return { ...payment, id: paymentId };
}
