import { isChargeValid } from '../../domain/charges.js';
import { isRecordedPayment } from '../../domain/payments.js';
import { readQuery, updateIfUnchanged } from '../firestore.js';
import { createDateFields, getWriteVersion } from '../payments/recordedPayments.js';
import { getLedgerTimeZone } from '../timeZone.js';

/** Resolves to the last payment that the landlord recorded on the charge before the write `writeVersion`. */
async function readLatestEntry({ firestore }, transaction, chargeId, writeVersion) {
  const query = firestore.collection('payments').where('chargeIds', 'array-contains', chargeId);
  return (await readQuery(query, transaction))
    .filter((entry) => isRecordedPayment(entry) && entry.totalCents > 0 && entry.writeVersion < writeVersion)
    .sort((left, right) => left.writeVersion.localeCompare(right.writeVersion))
    .at(-1);
}

/**
 * Applies the new `paidDate` of a write that records no payment to the charge's latest entry. Idempotent.
 * Resolves to that entry, or to null if the write does not change its date. A future `paidDate` is ignored.
 */
export async function redateLatestEntry(context, { before, after, time }) {
  const { paidDate } = after;
  if (!before || !isChargeValid(after) || !paidDate || paidDate === before.paidDate) return null;
  const dateVersion = getWriteVersion(time);
  return context.firestore.runTransaction(async (transaction) => {
    const entry = await readLatestEntry(context, transaction, after.id, dateVersion);
    if (!entry || entry.dateVersion > dateVersion) return null;
    if (entry.dateVersion === dateVersion) return entry;
    const fields = createDateFields(context, { timeZone: getLedgerTimeZone(entry.timeZone), paidDate });
    if (fields.isPaidDateEstimated) return null;
    transaction.update(context.firestore.doc(`payments/${entry.id}`), { ...fields, dateVersion });
    return entry.paidDate === paidDate && !entry.isPaidDateEstimated ? null : { ...entry, paidDate };
  });
}

/** Clears the write's `paidDate` so that it cannot date a later payment. An invalid charge keeps it for its correction. */
export async function clearPaidDate({ firestore }, { after }) {
  const { id, paidDate } = after;
  if (!paidDate || !isChargeValid(after)) return;
  await updateIfUnchanged(firestore.doc(`charges/${id}`), { paidDate }, { paidDate: null });
}
