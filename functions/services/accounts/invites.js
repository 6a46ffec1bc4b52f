import { addMinutes } from 'date-fns/addMinutes';
import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../domain/errors.js';
import { parseInviteCode } from '../../domain/inviteCode.js';
import { readDocument } from '../firestore.js';
import { hashValue } from '../hashing.js';
import { findTenancy, readHome } from '../homes/homes.js';

export const MAX_FAILED_LOOKUPS = 10;
const LOOKUP_WINDOW_MINUTES = 15;

function getInviteRefusal({ invite, tenancy, uid, now }) {
  if (!invite || !tenancy) return 'not-found';
  if (invite.usedAt) return uid && invite.usedByTenantId === uid ? null : 'already-used';
  if (tenancy.status === 'active') return 'already-used';
  return invite.expiresAt <= now.getTime() || tenancy.status !== 'invited' ? 'expired' : null;
}

/**
 * Runs `onUsableInvite(transaction, invite)` if the caller may use the invite. A failure is counted in the
 * same transaction as the lookup, so parallel guesses cannot exceed the limit.
 */
async function runInviteTransaction(context, caller, input, onUsableInvite) {
  const { firestore, getCurrentTime } = context;
  const now = getCurrentTime();
  const code = parseInviteCode(input);
  const counterReference = firestore.doc(`inviteLookups/${hashValue(caller.address)}`);
  const { refusal, result } = await firestore.runTransaction(async (transaction) => {
    const storedCounter = await readDocument(counterReference, transaction);
    const { failedCount, expiresAt } =
      storedCounter?.expiresAt.toDate() > now
        ? storedCounter
        : { failedCount: 0, expiresAt: addMinutes(now, LOOKUP_WINDOW_MINUTES) };
    if (failedCount >= MAX_FAILED_LOOKUPS) return { refusal: 'rate-limited' };

    const invite = code && (await readDocument(firestore.doc(`invites/${code}`), transaction));
    const tenancy = invite && (await findTenancy(context, invite.tenancyId, transaction));
    const inviteRefusal = getInviteRefusal({ invite, tenancy, uid: caller.uid, now });
    if (!inviteRefusal) return { result: await onUsableInvite(transaction, invite) };
    transaction.set(counterReference, { failedCount: failedCount + 1, expiresAt });
    return { refusal: inviteRefusal };
  });
  if (refusal) throw new AppError(refusal, `Invite lookup refused: ${refusal}`);
  return result;
}

export async function validateInvite(context, caller, { code }) {
  const invite = await runInviteTransaction(
    context,
    caller,
    code,
    (transaction, usableInvite) => usableInvite,
  );
  const { unit, property } = await readHome(context, invite.tenancyId);
  return {
    code: invite.id,
    email: invite.email,
    propertyName: property.name,
    unitLabel: unit.label,
    addressLine: unit.addressLine,
  };
}

export function redeemInvite(context, caller, { code, fullName }) {
  const { firestore, getCurrentTime } = context;
  const { uid } = caller;
  return runInviteTransaction(context, caller, code, async (transaction, invite) => {
    if (invite.usedAt) return { tenancyId: invite.tenancyId };
    const { unit, property } = await readHome(context, invite.tenancyId, transaction);
    const accountReference = firestore.doc(`accounts/${uid}`);
    const account = await readDocument(accountReference, transaction);
    if (!account) {
      if (!fullName) throw new AppError('invalid-input', 'Argument fullName is required for a first home');
      transaction.create(firestore.doc(`tenants/${uid}`), {
        authSubject: uid,
        email: caller.token.email,
        fullName,
        phone: null,
        twoFactorEnabled: false,
        notificationPreferences: {},
        createdAt: getCurrentTime(),
        deletedAt: null,
      });
    }
    const scope = {
      propertyIds: FieldValue.arrayUnion(property.id),
      unitIds: FieldValue.arrayUnion(unit.id),
    };
    const newAccount = account ? {} : { status: 'active', twoFactorEnrollmentId: null };
    transaction.set(accountReference, { ...newAccount, ...scope }, { merge: true });
    transaction.update(firestore.doc(`invites/${invite.id}`), {
      usedAt: getCurrentTime(),
      usedByTenantId: uid,
    });
    transaction.update(firestore.doc(`tenancies/${invite.tenancyId}`), {
      tenantId: uid,
      status: 'active',
      joinedAt: FieldValue.serverTimestamp(),
    });
    return { tenancyId: invite.tenancyId };
  });
}
