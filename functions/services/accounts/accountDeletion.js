import { addMinutes } from 'date-fns/addMinutes';
import * as logger from 'firebase-functions/logger';
import { createDisabledFields } from '../autopay/autopayFields.js';
import { processDueRecords, readQuery } from '../firestore.js';
import { waitForAll } from '../promises.js';
import { DELETION_STEPS } from './accountDeletionSteps.js';

/** An ID token is valid for 60 minutes, and a call or upload that it started can write until shortly after that. */
const LATE_WRITE_WINDOW_MINUTES = 75;

/** Runs every step, also if another fails. The account stays due until a complete run starts after `finalDeletionAt`. */
async function runDeletionSteps(context, { id: uid, finalDeletionAt }) {
  const startTime = context.getCurrentTime();
  await waitForAll(DELETION_STEPS.map((runStep) => runStep(context, uid)));
  const schedule = finalDeletionAt > startTime && { nextDeletionAt: startTime, finalDeletionAt };
  // The document stays, because the user's ID token is valid for up to an hour and must not start a new account.
  await context.firestore.doc(`accounts/${uid}`).set({ status: 'deleted', ...schedule });
}

async function readExpiredInvites({ firestore, getCurrentTime }, email, transaction) {
  if (!email) return [];
  const invites = await readQuery(firestore.collection('invites').where('email', '==', email), transaction);
  return invites.filter(({ usedAt, expiresAt }) => !usedAt && expiresAt <= getCurrentTime().getTime());
}

export async function deleteAccount(context, { uid, token }) {
  const { firestore } = context;
  const now = context.getCurrentTime();
  const finalDeletionAt = addMinutes(now, LATE_WRITE_WINDOW_MINUTES);
  await firestore.runTransaction(async (transaction) => {
    const autopays = await transaction.get(firestore.collection('autopays').where('tenantId', '==', uid));
    // Only the email links these invites to the user, and a retried step no longer has it.
    for (const { id } of await readExpiredInvites(context, token.email, transaction)) {
      transaction.update(firestore.doc(`invites/${id}`), { email: '' });
    }
    for (const autopay of autopays.docs) {
      transaction.update(autopay.ref, createDisabledFields('account-deleted'));
    }
    transaction.set(firestore.doc(`accounts/${uid}`), {
      status: 'deleting',
      nextDeletionAt: now,
      finalDeletionAt,
    });
  });
  try {
    await runDeletionSteps(context, { id: uid, finalDeletionAt });
  } catch (error) {
    // Access has already ended, and finishAccountDeletions completes the remaining steps.
    logger.error(`Deletion of account ${uid} was interrupted`, error);
  }
}

export function finishAccountDeletions(context) {
  return processDueRecords(context, { collectionName: 'accounts', fieldName: 'nextDeletionAt' }, (account) =>
    runDeletionSteps(context, { id: account.id, finalDeletionAt: account.finalDeletionAt?.toDate() }),
  );
}
