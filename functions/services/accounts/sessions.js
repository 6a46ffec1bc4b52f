import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { t } from '../../domain/translation.js';
import { readDocument } from '../firestore.js';
import { hashValue } from '../hashing.js';
import { pruneDeviceTokens } from '../notifications/deviceTokens.js';
import { notifyTenant } from '../notifications/notifications.js';
import { queueNotification, sendQueuedPush } from '../notifications/queuedNotifications.js';
import { getCredentialChanges } from './sessionValidity.js';

const ALERT_FIELDS = { tenancyId: null, kind: 'security', path: 'account' };

const CREDENTIAL_ALERTS = {
  'password-changed': () => ({
    title: t('Your password was changed'),
    body: t('Your other phones were signed out. If it wasn’t you, reset your password now.'),
  }),
  'email-changed': () => ({
    title: t('Your email was changed'),
    body: t('Sign in with the new address. If it wasn’t you, tell your landlord now.'),
  }),
};

/**
 * Every phone listens to `tenants/{uid}`, and Firestore evaluates the rules again when that document changes.
 * The write therefore makes an ended session's listener fail immediately.
 */
function updateSessions(firestore, transaction, uid, accountFields, profileFields = {}) {
  transaction.update(firestore.doc(`accounts/${uid}`), accountFields);
  transaction.update(firestore.doc(`tenants/${uid}`), {
    ...profileFields,
    sessionsUpdatedAt: FieldValue.serverTimestamp(),
  });
}

/**
 * Invalidates every session of `caller.uid` that began before the current second, except the caller's own.
 * Only writes, so it can follow the other writes of `transaction`.
 */
export function endOtherSessions({ firestore }, transaction, { uid, token }) {
  updateSessions(firestore, transaction, uid, {
    // Compared with `auth_time`, which Firebase Auth takes from the system clock.
    sessionsValidAfter: Math.floor(Date.now() / 1000),
    keptAuthTime: token.auth_time,
    sessionsEndedBy: 'other-phone',
  });
}

/** Idempotent for one `id`. The change that it reports is committed, so a failed alert must not fail the call. */
export function sendSecurityAlert(context, uid, { id, createText }) {
  return notifyTenant(context, { ...ALERT_FIELDS, id, tenantId: uid, createText }).catch((error) =>
    logger.error(`Security alert ${id} failed`, error),
  );
}

export async function signOutOtherPhones(context, caller) {
  await context.firestore.runTransaction(async (transaction) =>
    endOtherSessions(context, transaction, caller),
  );
  await pruneDeviceTokens(context, caller.uid);
}

/** Records a password or email change, ends the sessions from before it and alerts once. Returns the current account. */
export async function reconcileCredentials(context, account, credentials) {
  if (!getCredentialChanges(account, credentials)) return account;
  const { firestore } = context;
  const { id: uid } = account;
  const { email } = credentials;
  const alertId = `credentials-${uid}-${credentials.validAfter}-${hashValue(String(email))}`;
  const currentAccount = await firestore.runTransaction(async (transaction) => {
    const storedAccount = await readDocument(firestore.doc(`accounts/${uid}`), transaction);
    const changes = storedAccount.status === 'active' && getCredentialChanges(storedAccount, credentials);
    if (!changes) return storedAccount;
    updateSessions(firestore, transaction, uid, changes, { email });
    // With no recorded credentials, the change can be arbitrarily old.
    if (storedAccount.credentials) {
      const createText = CREDENTIAL_ALERTS[changes.sessionsEndedBy];
      await queueNotification(context, transaction, {
        ...ALERT_FIELDS,
        createText,
        id: alertId,
        tenantId: uid,
      });
    }
    return { ...storedAccount, ...changes };
  });
  // The inbox row is committed, so a push provider's failure must not fail the unrelated call.
  await sendQueuedPush(context, alertId).catch((error) => logger.error(`Push ${alertId} failed`, error));
  return currentAccount;
}
