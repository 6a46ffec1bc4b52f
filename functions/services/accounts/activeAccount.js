import { AppError } from '../../domain/errors.js';
import { readDocument } from '../firestore.js';

/** Repeats the guard's status check inside `transaction`, so that its writes cannot commit after a deletion has begun. */
export async function readActiveAccount({ firestore }, uid, transaction) {
  const account = await readDocument(firestore.doc(`accounts/${uid}`), transaction);
  if (account?.status !== 'active') throw new AppError('access-denied', `Account ${uid} is not active`);
  return account;
}
