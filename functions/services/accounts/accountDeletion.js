import * as logger from 'firebase-functions/logger';
import { createDisabledFields } from '../autopay/autopayFields.js';
import { processDueRecords } from '../firestore.js';
import { DELETION_STEPS } from './accountDeletionSteps.js';

async function runDeletionSteps(context, uid) {
  for (const runStep of DELETION_STEPS) await runStep(context, uid);
  // The document stays, because the user's ID token is valid for up to an hour and must not start a new account.
  await context.firestore.doc(`accounts/${uid}`).set({ status: 'deleted' });
}

export async function deleteAccount(context, { uid }) {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const autopays = await transaction.get(firestore.collection('autopays').where('tenantId', '==', uid));
    for (const autopay of autopays.docs) {
      transaction.update(autopay.ref, createDisabledFields('account-deleted'));
    }
    transaction.set(firestore.doc(`accounts/${uid}`), {
      status: 'deleting',
      nextDeletionAt: context.getCurrentTime(),
    });
  });
  try {
    await runDeletionSteps(context, uid);
  } catch (error) {
    // Access has already ended, and finishAccountDeletions completes the remaining steps.
    logger.error(`Deletion of account ${uid} was interrupted`, error);
  }
}

export function finishAccountDeletions(context) {
  return processDueRecords(context, { collectionName: 'accounts', fieldName: 'nextDeletionAt' }, (account) =>
    runDeletionSteps(context, account.id),
  );
}
