import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { getWorkerProfile, LOOPBACK_HOST } from '../../dev/profiles';

const TENANCY_STATUSES = { former: 'ended', invited: 'invited' };

/** One document per readable collection, all belonging to the tenant `uid`. */
export function getOwnedDocuments(uid) {
  const tenancyId = `${uid}-tenancy`;
  return {
    [`tenants/${uid}`]: {
      fullName: 'Maya',
      phone: null,
      email: 'maya@tenant.example',
      twoFactorEnabled: false,
      notificationPreferences: {},
    },
    [`tenancies/${tenancyId}`]: { tenantId: uid, status: TENANCY_STATUSES[uid] ?? 'active' },
    [`units/${uid}-unit`]: { label: '4B' },
    [`properties/${uid}-property`]: { name: 'Alder Court' },
    [`landlordContacts/${uid}-property`]: { name: 'Alder' },
    [`paymentSettings/${uid}-property`]: { onlineEnabled: true },
    [`maintenanceRequests/${uid}-request`]: { tenancyId, status: 'reported' },
    [`maintenanceRequests/${uid}-request/messages/first`]: { senderId: uid, readAt: null },
    [`charges/${uid}`]: { tenancyId },
    [`payments/${uid}`]: { tenancyId, tenantId: uid },
    [`paymentMethods/${uid}`]: { tenantId: uid },
    [`autopays/${tenancyId}`]: { tenancyId },
    [`documents/${uid}`]: { tenancyId },
    [`conditionReports/${uid}`]: { tenancyId },
    [`insurancePolicies/${tenancyId}`]: { tenancyId },
    [`notifications/${uid}`]: { tenantId: uid, readAt: null },
  };
}

export const SERVER_ONLY_COLLECTIONS = [
  'accounts',
  'twoFactorSecrets',
  'managers',
  'invites',
  'inviteLookups',
  'tenancyOwners',
  'abandonedPaymentIds',
  'creationLogs',
  'deviceTokens',
  'methodDetachments',
  'fileRemovals',
  'leaseReminders',
  'migrations',
];

const ACCOUNTS = {
  owner: {},
  other: {},
  former: {},
  invited: {},
  reassigned: {},
  requestsBlocked: { blockedUntil: { requests: new Date('2999-01-01') } },
  messagesBlocked: { blockedUntil: { messages: new Date('2999-01-01') } },
  blocksExpired: { blockedUntil: { requests: new Date(0), messages: new Date(0) } },
  protected: { twoFactorEnrollmentId: 'current' },
  revoked: { sessionsValidAfter: 2000, keptAuthTime: 1000 },
  deleting: { status: 'deleting' },
  deleted: { status: 'deleted' },
};

/** Registers the suite's setup. Returns `getFirestore(uid, claims)`, where a null `uid` is signed out. */
export function setUpRulesEnvironment() {
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    const firestore = {
      host: LOOPBACK_HOST,
      port: getWorkerProfile(process.env.JEST_WORKER_ID).ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    };
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      firestore,
    });
    await environment.withSecurityRulesDisabled(async (context) => {
      const database = context.firestore();
      const batch = writeBatch(database);
      for (const [uid, fields] of Object.entries(ACCOUNTS)) {
        const account = {
          status: 'active',
          twoFactorEnrollmentId: null,
          propertyIds: [`${uid}-property`],
          unitIds: [`${uid}-unit`],
          ...fields,
        };
        const documents = { ...getOwnedDocuments(uid), [`accounts/${uid}`]: account };
        for (const [path, data] of Object.entries(documents)) batch.set(doc(database, path), data);
      }
      for (const uid of ['owner', 'reassigned']) {
        batch.set(doc(database, `tenancyOwners/${uid}-tenancy`), { tenantId: 'owner' });
      }
      await batch.commit();
    });
  });

  afterAll(() => environment.cleanup());

  const clients = new Map();
  return function getFirestore(uid, claims) {
    const key = JSON.stringify([uid, claims]);
    if (!clients.has(key)) {
      clients.set(
        key,
        (uid
          ? environment.authenticatedContext(uid, claims)
          : environment.unauthenticatedContext()
        ).firestore(),
      );
    }
    return clients.get(key);
  };
}

/** Resolves to `allowed` or `denied`. */
export function getAccessResult(operation) {
  return operation.then(
    () => 'allowed',
    (error) => (error.code === 'permission-denied' ? 'denied' : Promise.reject(error)),
  );
}
