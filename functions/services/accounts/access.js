import { readDocument } from '../firestore.js';

/** Returns `needs-invite`, `closed`, `needs-code` or `ready`. firestore.rules admits exactly the `ready` state. */
export async function readAccessState({ firestore }, { uid, token }) {
  const account = await readDocument(firestore.doc(`accounts/${uid}`));
  if (!account) return 'needs-invite';
  if (account.status !== 'active') return 'closed';
  const enrollmentId = account.twoFactorEnrollmentId;
  return enrollmentId && token.twoFactorEnrollmentId !== enrollmentId ? 'needs-code' : 'ready';
}

export async function getAccessState(context, caller) {
  return { state: await readAccessState(context, caller) };
}
