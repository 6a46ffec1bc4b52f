import { getLabelFields } from '../../domain/chargeLabels.js';
import { getAppliedCents } from '../../domain/charges.js';
import { sumCents } from '../../domain/money.js';
import { sumAppliedCents } from '../charges/chargeMoney.js';
import { readQuery } from '../firestore.js';
import { hashValue } from '../hashing.js';
import { getLedgerTimeZone, getZonedDate, getZonedInstant } from '../timeZone.js';

const NOON_HOUR = 12;

/** `writeId` identifies the write to the charge, so every delivery of its event names the same entry. */
export const getRecordedPaymentReference = (firestore, chargeId, writeId) =>
  firestore.doc(`payments/recorded-${hashValue(`${chargeId}/${writeId}`).slice(0, 32)}`);

/** Dates an entry `paidDate`, or else `estimatedDate`, or else today, and never later than today. */
export function createDateFields(context, { timeZone, paidDate, estimatedDate }) {
  const now = context.getCurrentTime();
  const today = getZonedDate(now, timeZone);
  const [date] = [paidDate ?? estimatedDate ?? today, today].sort();
  const paidAt = date === today ? now : getZonedInstant(date, NOON_HOUR, timeZone);
  return { paidDate: date, isPaidDateEstimated: date !== paidDate, paidAt, createdAt: paidAt };
}

/** Builds the ledger entry for `amountCents` that the landlord recorded on `charge`. Invalid home data does not block it. */
export function createRecordedPayment(
  context,
  { home, charge, amountCents, paidDate, estimatedDate, writeVersion },
) {
  const timeZone = getLedgerTimeZone(home.property?.timeZone);
  return {
    tenantId: home.tenancy?.tenantId ?? null,
    tenancyId: charge.tenancyId,
    source: 'landlord',
    status: 'succeeded',
    chargeIds: [charge.id],
    items: [{ chargeId: charge.id, ...getLabelFields(charge), amountCents }],
    baseCents: amountCents,
    surchargeCents: 0,
    totalCents: amountCents,
    currency: home.tenancy?.currency ?? null,
    timeZone,
    method: { kind: 'landlord', brand: amountCents > 0 ? charge.paidMethod : null, last4: '' },
    ...createDateFields(context, { timeZone, paidDate, estimatedDate }),
    recordedDate: getZonedDate(context.getCurrentTime(), timeZone),
    writeVersion,
    reversedAt: null,
  };
}

/** Returns what has been applied to a valid charge, deferred changes included, beyond what its payments explain. */
export async function readUnexplainedCents({ firestore }, charge, transaction) {
  const query = firestore.collection('payments').where('chargeIds', 'array-contains', charge.id);
  const items = (await readQuery(query, transaction))
    .filter(({ status }) => status === 'succeeded')
    .flatMap((payment) => payment.items)
    .filter(({ chargeId }) => chargeId === charge.id);
  const explainedCents = sumCents(items.map(({ amountCents }) => amountCents));
  return getAppliedCents(charge) + sumAppliedCents(charge.deferredChanges) - explainedCents;
}

/** Orders the writes to one charge. `Timestamp.valueOf` returns a string that sorts chronologically. */
export const getWriteVersion = (updateTime) => updateTime.valueOf();
