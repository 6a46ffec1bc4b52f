import { notifyTenant } from '../notifications/notifications.js';

/**
 * Invalidates every session of `caller.uid` that began before the current second, except the caller's own.
 * Only writes, so it can follow the other writes of `transaction`.
 */
export function endOtherSessions({ firestore }, transaction, { uid, token }) {
  transaction.update(firestore.doc(`accounts/${uid}`), {
    // Compared with `auth_time`, which Firebase Auth takes from the system clock.
    sessionsValidAfter: Math.floor(Date.now() / 1000),
    keptAuthTime: token.auth_time ?? null,
    sessionsEndedBy: 'other-phone',
  });
}

/** Idempotent for one `id`. */
export function sendSecurityAlert(context, uid, { id, title, body }) {
  return notifyTenant(context, { id, tenantId: uid, kind: 'security', title, body, path: 'account' });
}

export async function signOutOtherPhones(context, caller) {
  await context.firestore.runTransaction(async (transaction) =>
    endOtherSessions(context, transaction, caller),
  );
}
