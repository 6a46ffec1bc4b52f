import { randomUUID } from 'node:crypto';
import { getInsurancePath } from '../../functions/domain/media';
import { JPEG_BYTES } from './files';

/** Creates a tenant who has one of each record: autopay, a processing payment, a policy, a report, a photo, a device and 2FA. */
export async function createTenantWithAllRecords(backend) {
  const payer = await backend.createPayer();
  const { uid, tenancyId } = payer;
  const uploadId = randomUUID();
  const [photo, policyFile, reportPhoto] = await Promise.all(
    [
      `tenants/${uid}/photos/photo.jpg`,
      getInsurancePath(uid, uploadId),
      `tenants/${uid}/photos/meter.jpg`,
    ].map((path) => backend.mediaStore.upload({ bytes: JPEG_BYTES }, path)),
  );
  const requestId = await backend.addRequest(payer, { photos: [{ fileUrl: photo.url }] });
  const policy = {
    tenancyId,
    uploadId,
    insurer: 'Harbor',
    policyNumber: '1',
    startDate: '2027-01-01',
    expiryDate: '2028-01-01',
  };
  const photos = [{ id: 'meter', fileUrl: reportPhoto.url, width: 1, height: 1 }];
  const report = {
    reportId: randomUUID(),
    tenancyId,
    kind: 'move_in',
    rooms: [],
    meters: [{ id: 'water', name: 'Water', reading: '312', photos }],
    keys: [],
  };
  const [paymentId] = await Promise.all([
    backend.payCharge(payer),
    backend.sendMessage(requestId, 'Hello', { senderRole: 'tenant', senderId: uid, photoUrl: photo.url }),
    backend.callFunction(payer, 'saveInsurancePolicy', policy),
    backend.callFunction(payer, 'createConditionReport', report),
    backend.updateRecord(`notifications/${uid}`, { tenantId: uid }),
    backend.enableAutopay(payer, { methodId: payer.methodId }),
  ]);
  const { token } = await backend.enableTwoFactor(payer);
  const deviceToken = await backend.registerDevice({ ...payer, token });
  return {
    ...payer,
    token,
    requestId,
    paymentId,
    deviceToken,
    policy,
    report,
    fileUrls: [photo.url, policyFile.url, reportPhoto.url],
  };
}

export const deleteAccount = (backend, tenant) =>
  backend.callFunction(tenant, 'deleteAccount', { confirmation: 'DELETE' });

/** Names each kind of the tenant's personal data that still exists. */
export async function listPersonalData(backend, { uid, email, tenancyId, requestId, fileUrls }) {
  const hasRecords = async (path, fields) => (await backend.listRecords(path, fields)).length > 0;
  const checks = {
    signIn: backend.auth.getUsers([{ uid }]).then(({ users }) => users.length > 0),
    autopay: hasRecords('autopays', { tenancyId, enabled: true }),
    deviceToken: hasRecords('deviceTokens', { tenantId: uid }),
    paymentMethod: hasRecords('paymentMethods', { tenantId: uid }),
    providerMethod: [...backend.recordStore.records.values()].some(
      (record) => record.tenantId === uid && !record.isDetached,
    ),
    notification: hasRecords('notifications', { tenantId: uid }),
    secret: backend.readRecord(`twoFactorSecrets/${uid}`),
    policy: backend.readRecord(`insurancePolicies/${tenancyId}`),
    policyDocument: hasRecords('documents', { tenancyId, kind: 'insurance' }),
    messageSender: hasRecords(`maintenanceRequests/${requestId}/messages`, { senderId: uid }),
    profile: hasRecords('tenants', { email }),
    inviteEmail: hasRecords('invites', { email }),
    photo: backend.mediaStore.read(fileUrls[0]),
    policyFile: backend.mediaStore.read(fileUrls[1]),
    report: hasRecords('conditionReports', { tenancyId }),
    reportPhoto: backend.mediaStore.read(fileUrls[2]),
  };
  const results = await Promise.all(Object.values(checks));
  return Object.keys(checks).filter((name, index) => results[index]);
}
