import { getMediaPrefix } from '../../domain/media.js';
import { deleteResults, processQuery, readDocument, updateResults } from '../firestore.js';
import { getTenanciesQuery } from '../homes/homes.js';
import { getDeviceTokensQuery } from '../notifications/deviceTokens.js';
import { getPaymentMethodsQuery } from '../payments/paymentMethods.js';

const ANONYMOUS_SENDER_ID = 'deleted';

async function ignoreErrorCode(code, promise) {
  try {
    await promise;
  } catch (error) {
    if (error.code !== code) throw error;
  }
}

function processTenancies(firestore, uid, processTenancy) {
  return processQuery(getTenanciesQuery(firestore, uid), processTenancy);
}

/** Deleting the Auth user also revokes its refresh tokens. */
function deleteAuthUser({ auth }, uid) {
  return ignoreErrorCode('auth/user-not-found', auth.deleteUser(uid));
}

async function deletePrivateRecords({ firestore }, uid) {
  await deleteResults(getDeviceTokensQuery(firestore, uid));
  await deleteResults(firestore.collection('notifications').where('tenantId', '==', uid));
  await firestore.doc(`twoFactorSecrets/${uid}`).delete();
}

function deletePaymentMethods({ firestore, paymentGateway }, uid) {
  return processQuery(getPaymentMethodsQuery(firestore, uid), async (method) => {
    await paymentGateway.detachMethod(method.providerRef);
    await firestore.doc(`paymentMethods/${method.id}`).delete();
  });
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

async function anonymizeProfile({ firestore, getCurrentTime }, uid) {
  await updateResults(firestore.collection('invites').where('usedByTenantId', '==', uid), { email: '' });
  const reference = firestore.doc(`tenants/${uid}`);
  if (!(await readDocument(reference))) return;
  await reference.update({
    email: '',
    fullName: 'Former tenant',
    phone: null,
    twoFactorEnabled: false,
    notificationPreferences: {},
    deletedAt: getCurrentTime(),
  });
}

/** With no media provider nothing was ever uploaded, so there is nothing to remove. */
async function deletePersonalFiles({ mediaStore }, uid) {
  for (const area of ['photos', 'insurance']) {
    await ignoreErrorCode('provider-not-configured', mediaStore.removeAll(getMediaPrefix(uid, area)));
  }
}

// Each step is idempotent, so an interrupted deletion restarts from the first.
export const DELETION_STEPS = [
  deleteAuthUser,
  deletePrivateRecords,
  deletePaymentMethods,
  deleteInsuranceRecords,
  anonymizeRequests,
  anonymizeProfile,
  deletePersonalFiles,
];
