import { addMinutes } from 'date-fns/addMinutes';
import { FieldValue } from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';
import { AppError } from '../../domain/errors.js';
import { parseInviteCode } from '../../domain/inviteCode.js';
import { DEFAULT_LANGUAGE } from '../../domain/translation.js';
import { readDocument } from '../firestore.js';
import { hashValue } from '../hashing.js';
import { findTenancy, getTenancyOwnerReference, readHome } from '../homes/homes.js';
import { findTenancyOwnerId } from '../homes/tenancyOwners.js';
import { createSessionFields } from './sessionValidity.js';

export const MAX_FAILED_LOOKUPS = 100;
const LOOKUP_WINDOW_MINUTES = 15;

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, because one subscriber controls a whole /64. */
function getNetworkKey(address) {
  if (!ipaddr.isValid(address)) return address;
  const parsedAddress = ipaddr.process(address);
  return parsedAddress.kind() === 'ipv6'
    ? parsedAddress.parts.slice(0, 4).join(':')
    : parsedAddress.toString();
}

/** The redeemer may repeat a redemption whose response was lost, while the tenancy is still active and theirs. */
function getUsedInviteRefusal({ invite, tenancy, uid }) {
  if (!uid || invite.usedByTenantId !== uid || tenancy.tenantId !== uid) return 'already-used';
  if (tenancy.status === 'ended') return 'invite-tenancy-ended';
  return tenancy.status === 'active' ? null : 'already-used';
}

async function readInviteRefusal(context, { uid }, invite, transaction) {
  const tenancy = await findTenancy(context, invite.tenancyId, transaction);
  if (!tenancy) return 'not-found';
  if (invite.usedAt) return getUsedInviteRefusal({ invite, tenancy, uid });
  if (tenancy.status === 'active') return 'already-used';
  const ownerId = await findTenancyOwnerId(context, tenancy, transaction);
  if (ownerId && ownerId !== uid) return 'tenancy-already-owned';
  const isExpired = invite.expiresAt <= context.getCurrentTime().getTime();
  return isExpired || tenancy.status !== 'invited' ? 'expired' : null;
}

/**
 * Runs `onUsableInvite(transaction, invite)` if the caller may use the invite. An unknown code is counted in the
 * same transaction as the lookup, so parallel guesses cannot exceed the limit.
 */
async function runInviteTransaction(context, caller, input, onUsableInvite) {
  const { firestore, getCurrentTime } = context;
  const now = getCurrentTime();
  const code = parseInviteCode(input);
  if (!code) throw new AppError('not-found', 'Argument code is not a well-formed invite code');
  const counterReference = firestore.doc(`inviteLookups/${hashValue(getNetworkKey(caller.address))}`);
  const { refusal, result } = await firestore.runTransaction(async (transaction) => {
    const storedCounter = await readDocument(counterReference, transaction);
    const { failedCount, expiresAt } =
      storedCounter?.expiresAt.toDate() > now
        ? storedCounter
        : { failedCount: 0, expiresAt: addMinutes(now, LOOKUP_WINDOW_MINUTES) };
    if (failedCount >= MAX_FAILED_LOOKUPS) return { refusal: 'rate-limited' };

    const invite = await readDocument(firestore.doc(`invites/${code}`), transaction);
    if (!invite) {
      transaction.set(counterReference, { failedCount: failedCount + 1, expiresAt });
      return { refusal: 'not-found' };
    }
    const inviteRefusal = await readInviteRefusal(context, caller, invite, transaction);
    return inviteRefusal ? { refusal: inviteRefusal } : { result: await onUsableInvite(transaction, invite) };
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

export function redeemInvite(context, caller, { code, fullName, language = DEFAULT_LANGUAGE }) {
  const { firestore, getCurrentTime } = context;
  const { uid } = caller;
  return runInviteTransaction(context, caller, code, async (transaction, invite) => {
    if (invite.usedAt) return { tenancyId: invite.tenancyId };
    const { unit, property } = await readHome(context, invite.tenancyId, transaction);
    const accountReference = firestore.doc(`accounts/${uid}`);
    const account = await readDocument(accountReference, transaction);
    if (account && account.status !== 'active') {
      throw new AppError('access-denied', `Account ${uid} has status ${account.status}, expected active`);
    }
    if (!account) {
      if (!fullName) throw new AppError('invalid-input', 'Argument fullName is required for a first home');
      transaction.create(firestore.doc(`tenants/${uid}`), {
        authSubject: uid,
        email: caller.token.email,
        fullName,
        phone: null,
        language,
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
    const newAccount = account
      ? {}
      : { status: 'active', twoFactorEnrollmentId: null, ...createSessionFields(caller.access.credentials) };
    transaction.set(accountReference, { ...newAccount, ...scope }, { merge: true });
    transaction.update(firestore.doc(`invites/${invite.id}`), {
      usedAt: getCurrentTime(),
      usedByTenantId: uid,
    });
    transaction.set(getTenancyOwnerReference(context, invite.tenancyId), { tenantId: uid });
    transaction.update(firestore.doc(`tenancies/${invite.tenancyId}`), {
      tenantId: uid,
      status: 'active',
      joinedAt: FieldValue.serverTimestamp(),
    });
    return { tenancyId: invite.tenancyId };
  });
}
