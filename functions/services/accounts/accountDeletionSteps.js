import { getMediaPrefix } from '../../domain/media.js';
import { createDisabledFields } from '../autopay/autopayFields.js';
import { deleteResults, processQuery, updateResults } from '../firestore.js';
import { getTenanciesQuery } from '../homes/homes.js';
import { getDeviceTokensQuery } from '../notifications/deviceTokens.js';
import { detachTenantMethods, queueDetachment } from '../payments/methodDetachments.js';
import { getPaymentMethodsQuery } from '../payments/paymentMethods.js';
import { waitForAll } from '../promises.js';

const ANONYMOUS_SENDER_ID = 'deleted';

async function ignoreErrorCode(code, promise) {
  try {
    await promise;
  } catch (error) {
    if (error.code !== code) throw error;
  }
}

/** The owner record also finds a tenancy that the manager has reset or deleted. `processTenancy` can run twice for one. */
async function processTenancies(firestore, uid, processTenancy) {
  await processQuery(getTenanciesQuery(firestore, uid), processTenancy);
  await processQuery(firestore.collection('tenancyOwners').where('tenantId', '==', uid), processTenancy);
}

/** Deleting the Auth user also revokes its refresh tokens. */
function deleteAuthUser({ auth }, uid) {
  return ignoreErrorCode('auth/user-not-found', auth.deleteUser(uid));
}

async function deletePrivateRecords({ firestore }, uid) {
  await deleteResults(getDeviceTokensQuery(firestore, uid));
  await deleteResults(firestore.collection('notifications').where('tenantId', '==', uid));
  await deleteResults(firestore.collection('creationLogs').where('tenantId', '==', uid));
  await firestore.doc(`twoFactorSecrets/${uid}`).delete();
}

function disableAutopays({ firestore }, uid) {
  const query = firestore.collection('autopays').where('tenantId', '==', uid).where('enabled', '==', true);
  return updateResults(query, createDisabledFields('account-deleted'));
}

async function deletePaymentMethods(context, uid) {
  await processQuery(getPaymentMethodsQuery(context.firestore, uid), (method, snapshot) => {
    const batch = context.firestore.batch().delete(snapshot.ref);
    queueDetachment(context, batch, method);
    return batch.commit();
  });
  await detachTenantMethods(context, uid);
}

function deleteInsuranceRecords({ firestore }, uid) {
  return processTenancies(firestore, uid, async (tenancy) => {
    await firestore.doc(`insurancePolicies/${tenancy.id}`).delete();
    const query = firestore
      .collection('documents')
      .where('tenancyId', '==', tenancy.id)
      .where('kind', '==', 'insurance');
    await deleteResults(query);
  });
}

/** `deletePersonalFiles` removes their photos. */
function deleteConditionReports({ firestore }, uid) {
  return processTenancies(firestore, uid, (tenancy) =>
    deleteResults(firestore.collection('conditionReports').where('tenancyId', '==', tenancy.id)),
  );
}

function anonymizeRequests({ firestore }, uid) {
  const requests = firestore.collection('maintenanceRequests');
  const anonymizeRequest = async (request) => {
    const messages = requests.doc(request.id).collection('messages');
    await updateResults(messages.where('senderId', '==', uid), {
      senderId: ANONYMOUS_SENDER_ID,
      photoUrl: null,
    });
    await requests.doc(request.id).update({ photos: [] });
  };
  return processTenancies(firestore, uid, (tenancy) =>
    processQuery(requests.where('tenancyId', '==', tenancy.id), anonymizeRequest),
  );
}

/** A tenancy can also have unused invites, which the manager replaced with the one that the tenant redeemed. */
async function anonymizeInvites({ firestore }, uid) {
  const clearEmails = (fieldName, value) =>
    updateResults(firestore.collection('invites').where(fieldName, '==', value), { email: '' });
  await clearEmails('usedByTenantId', uid);
  await processTenancies(firestore, uid, (tenancy) => clearEmails('tenancyId', tenancy.id));
}

/** Copies the name to the payments first, because a payment that settles or is reversed later gets a new receipt. */
async function anonymizeProfile({ firestore, getCurrentTime }, uid) {
  const profile = await firestore.doc(`tenants/${uid}`).get();
  if (!profile.exists) return;
  const { fullName, deletedAt } = profile.data();
  if (!deletedAt) {
    await updateResults(firestore.collection('payments').where('tenantId', '==', uid), {
      payerName: fullName,
    });
  }
  await profile.ref.update({
    email: '',
    // eslint-disable-next-line no-restricted-syntax -- Only the manager console shows it.
    fullName: 'Former tenant',
    phone: null,
    twoFactorEnabled: false,
    notificationPreferences: {},
    deletedAt: deletedAt ?? getCurrentTime(),
  });
}

/** With no media provider nothing was ever uploaded, so there is nothing to remove. */
function deletePersonalFiles({ mediaStore }, uid) {
  return waitForAll(
    ['photos', 'insurance'].map((area) =>
      ignoreErrorCode('provider-not-configured', mediaStore.removeAll(getMediaPrefix(uid, area))),
    ),
  );
}

// The steps are idempotent and independent of each other, so they run concurrently and can all be repeated.
export const DELETION_STEPS = [
  deleteAuthUser,
  deletePrivateRecords,
  disableAutopays,
  deletePaymentMethods,
  deleteInsuranceRecords,
  deleteConditionReports,
  anonymizeRequests,
  anonymizeInvites,
  anonymizeProfile,
  deletePersonalFiles,
];
