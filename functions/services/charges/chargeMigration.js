import { isChargeUnreconciled, isChargeValid } from '../../domain/charges.js';
import { toRecord } from '../firestore.js';
import { findHome } from '../homes/homes.js';
import { runMigration } from '../migrations.js';
import {
  createRecordedPayment,
  getRecordedPaymentReference,
  getWriteVersion,
  readUnexplainedCents,
} from '../payments/recordedPayments.js';

/** Sets `isUnreconciled`, and records what no payment explains as an entry of the landlord's. Idempotent. */
export function migrateCharge(context, chargeId) {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`charges/${chargeId}`));
    const charge = toRecord(snapshot);
    if (!charge) return;
    const isUnreconciled = isChargeUnreconciled(charge);
    const amountCents = isChargeValid(charge) ? await readUnexplainedCents(context, charge, transaction) : 0;
    if (amountCents === 0) {
      if (isUnreconciled !== charge.isUnreconciled) transaction.update(snapshot.ref, { isUnreconciled });
      return;
    }
    const ledgerVersion = getWriteVersion(snapshot.updateTime);
    const entry = createRecordedPayment(context, {
      home: await findHome(context, charge.tenancyId),
      charge,
      amountCents,
      paidDate: charge.paidDate,
      estimatedDate: charge.dueDate,
      writeVersion: ledgerVersion,
    });
    transaction.create(getRecordedPaymentReference(firestore, chargeId, ledgerVersion), entry);
    transaction.update(snapshot.ref, { isUnreconciled, ledgerVersion });
  });
}

/** Upgrades the charges of format version 1, and sends nothing. */
export function migrateCharges(context) {
  return runMigration(context, { name: 'chargeLedger', collectionName: 'charges' }, (chargeId) =>
    migrateCharge(context, chargeId),
  );
}
