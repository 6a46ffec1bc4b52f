import { isChargeValid } from '../../domain/charges.js';
import { readDocument } from '../firestore.js';
import { findHome } from '../homes/homes.js';
import { getWriteVersion } from '../payments/recordedPayments.js';
import { getLedgerTimeZone, getZonedDate } from '../timeZone.js';

/** Stores the amount that the earliest edit after `dueDate` replaced, whatever the order of events. */
export async function storeAmountWhenDue(context, { before, after, time }) {
  if (!before || !isChargeValid(before) || before.amountCents === after.amountCents) return;
  const { amountCents, dueDate, tenancyId } = before;
  const { property } = await findHome(context, tenancyId);
  if (getZonedDate(context.getCurrentTime(), getLedgerTimeZone(property?.timeZone)) <= dueDate) return;

  const writeVersion = getWriteVersion(time);
  const reference = context.firestore.doc(`charges/${after.id}`);
  await context.firestore.runTransaction(async (transaction) => {
    const charge = await readDocument(reference, transaction);
    if (charge?.dueDate !== dueDate) return;
    const { amountWhenDue } = charge;
    if (amountWhenDue?.dueDate === dueDate && amountWhenDue.writeVersion <= writeVersion) return;
    transaction.update(reference, { amountWhenDue: { amountCents, dueDate, writeVersion } });
  });
}
