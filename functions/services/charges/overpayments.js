import { createOverpaymentLabelFields } from '../../domain/chargeLabels.js';
import { getAvailableCents } from '../../domain/charges.js';
import { hashValue } from '../hashing.js';

/** Returns what was paid beyond the charge's amount and that no payment has used or reserved. */
export const getUnusedOverpaymentCents = (charge) =>
  charge.amountCents >= 0 ? Math.max(0, -getAvailableCents(charge)) : 0;

/** Creates a credit of `overpaymentCents` for the deleted `charge`. Idempotent for one `writeId`. */
export function createOverpaymentCredit({ firestore }, { charge, writeId, overpaymentCents }) {
  const reference = firestore.doc(`charges/overpayment-${hashValue(`${charge.id}/${writeId}`).slice(0, 32)}`);
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    transaction.create(reference, {
      tenancyId: charge.tenancyId,
      kind: 'other',
      ...createOverpaymentLabelFields(charge.label),
      amountCents: -overpaymentCents,
      dueDate: charge.dueDate,
      status: 'open',
      overpaidChargeId: charge.id,
    });
  });
}
