import { isChargeUnreconciled, isChargeValid } from '../../domain/charges.js';
import { readDocument, toRecord } from '../firestore.js';
import { findHome } from '../homes/homes.js';
import {
  createRecordedPayment,
  getRecordedPaymentReference,
  getWriteVersion,
  readUnexplainedCents,
} from '../payments/recordedPayments.js';
import {
  createMoneyChange,
  createMoneyFields,
  getAmountEditChange,
  getRecordedCents,
} from './chargeMoney.js';

// A write between two valid states gives its own ledger entry. An invalid state has no known amounts, so its
// correction compares the stored charge with its payments instead, and sets `ledgerVersion`: the events of writes up
// to that version are already in the ledger.

const isCorrection = ({ before, after }) => Boolean(before) && !isChargeValid(before) && isChargeValid(after);

function getWriteEffect({ before, after }) {
  if (!isChargeValid(after) || isCorrection({ before, after })) return { recordedCents: 0, editChange: null };
  return { recordedCents: getRecordedCents(before, after), editChange: getAmountEditChange(before, after) };
}

async function readCorrectionEffect(context, transaction, { before, after }, snapshot) {
  const charge = toRecord(snapshot);
  const unexplainedCents =
    charge && isChargeValid(charge) ? await readUnexplainedCents(context, charge, transaction) : 0;
  if (unexplainedCents === 0) return { recordedCents: 0, editChange: null };
  const ledgerVersion = getWriteVersion(snapshot.updateTime);
  const isAmountEdit =
    before.amountCents === null &&
    [before, charge].every(({ status, paidCents }) => status === 'paid' && paidCents === after.paidCents) &&
    charge.amountCents > unexplainedCents;
  return isAmountEdit
    ? { recordedCents: 0, editChange: createMoneyChange({ paidCents: -unexplainedCents }), ledgerVersion }
    : { recordedCents: unexplainedCents, editChange: null, ledgerVersion };
}

async function readEffect(context, transaction, change, snapshot) {
  const isInLedger = getWriteVersion(change.time) <= (toRecord(snapshot)?.ledgerVersion ?? '');
  if (isInLedger) return { recordedCents: 0, editChange: null };
  return isCorrection(change)
    ? readCorrectionEffect(context, transaction, change, snapshot)
    : getWriteEffect(change);
}

/** Returns the fields to update on `charge`, which is the stored state and can be newer than the event. */
function getChargeFields(charge, writeId, { editChange, ledgerVersion }) {
  const isNewEdit = editChange && !charge.amountEditIds.includes(writeId);
  const hasMoneyChanges = isNewEdit || (isChargeValid(charge) && charge.deferredChanges.length > 0);
  const isUnreconciled = isChargeUnreconciled(charge);
  return {
    ...(isUnreconciled !== charge.isUnreconciled && { isUnreconciled }),
    ...(hasMoneyChanges && createMoneyFields(charge, isNewEdit ? [editChange] : [])),
    ...(isNewEdit && { amountEditIds: [...charge.amountEditIds, writeId] }),
    ...(ledgerVersion && { ledgerVersion }),
  };
}

/**
 * Brings the ledger and the server's fields on the charge in line with one write, and stores `extraFields` with them.
 * Idempotent. Resolves to the write's ledger entry, or null.
 */
export async function updateChargeLedger(context, change, extraFields) {
  const { firestore } = context;
  const { after, id } = change;
  const writeEffect = getWriteEffect(change);
  const mayHaveEntry = writeEffect.recordedCents !== 0 || isCorrection(change);
  const hasFields = Object.keys({ ...getChargeFields(after, id, writeEffect), ...extraFields }).length > 0;
  if (!mayHaveEntry && !hasFields) return null;

  const home = mayHaveEntry ? await findHome(context, after.tenancyId) : null;
  const entryReference = getRecordedPaymentReference(firestore, after.id, id);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`charges/${after.id}`));
    const storedEntry = mayHaveEntry ? await readDocument(entryReference, transaction) : null;
    const effect = await readEffect(context, transaction, change, snapshot);
    const fields = snapshot.exists
      ? { ...getChargeFields(toRecord(snapshot), id, effect), ...extraFields }
      : {};
    if (Object.keys(fields).length > 0) transaction.update(snapshot.ref, fields);
    if (storedEntry || effect.recordedCents === 0) return storedEntry;
    const entry = createRecordedPayment(context, {
      home,
      charge: after,
      amountCents: effect.recordedCents,
      paidDate: after.paidDate,
      estimatedDate: change.before ? null : after.dueDate,
      writeVersion: getWriteVersion(change.time),
    });
    transaction.create(entryReference, entry);
    return { ...entry, id: entryReference.id };
  });
}
