import { randomInt, randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { toCalendarDate } from '../../functions/domain/calendarDate.js';
import { INVITE_CODE_LENGTH } from '../../functions/domain/inviteCode.js';
import { TEST_PASSWORD } from '../seed/logins.js';

const INVITE_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
const INVITE_LIFETIME_DAYS = 14;

const DEFAULT_CONTACT = {
  name: 'Alder Property Group',
  phone: '(312) 555-0142',
  email: 'office@alder.example',
  officeHours: 'Mon–Fri, 9 AM–5 PM',
  emergencyPhone: '(312) 555-0199',
};

const DEFAULT_PAYMENT_SETTINGS = {
  onlineEnabled: true,
  cardSurchargePercent: 2.9,
  cardSurchargeFixedCents: 30,
};

export const getManagerId = (propertyId) => `manager-${propertyId}`;

const createInviteCode = () =>
  Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');

/** Creates the records that a manager console writes, and tenants who have joined through the real callables. */
export function createRecordBuilders({ firestore, auth, getCurrentTime, callFunction }) {
  async function createProperty({
    propertyId = randomUUID(),
    name = 'Alder Court',
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    contact = DEFAULT_CONTACT,
    paymentSettings,
  } = {}) {
    const batch = firestore.batch();
    batch.set(firestore.doc(`properties/${propertyId}`), { name, timeZone });
    batch.set(firestore.doc(`managers/${getManagerId(propertyId)}`), { propertyIds: [propertyId] });
    batch.set(firestore.doc(`paymentSettings/${propertyId}`), {
      propertyId,
      ...DEFAULT_PAYMENT_SETTINGS,
      ...paymentSettings,
    });
    if (contact) batch.set(firestore.doc(`landlordContacts/${propertyId}`), { propertyId, ...contact });
    await batch.commit();
    return propertyId;
  }

  /** Creates a unit, its invited tenancy and the invite, in a new property unless `propertyId` is given. */
  async function createInvite(options = {}) {
    const {
      code = createInviteCode(),
      email = `${randomUUID().slice(0, 8)}@tenant.example`,
      invitedAt = getCurrentTime(),
    } = options;
    const propertyId = options.propertyId ?? (await createProperty(options.property));
    const [unitId, tenancyId] = [randomUUID(), randomUUID()];
    const terms = {
      startDate: toCalendarDate(getCurrentTime()),
      rentAmountCents: 120_000,
      currency: 'USD',
      dueDay: 1,
      ...options.terms,
    };
    await firestore
      .batch()
      .set(firestore.doc(`units/${unitId}`), {
        propertyId,
        label: 'Apt 4B',
        addressLine: '218 Alder Street',
        ...options.unit,
      })
      .set(firestore.doc(`tenancies/${tenancyId}`), { tenantId: null, unitId, status: 'invited', ...terms })
      .set(firestore.doc(`invites/${code}`), {
        code,
        propertyId,
        unitId,
        tenancyId,
        email,
        expiresAt: addDays(invitedAt, INVITE_LIFETIME_DAYS),
        usedAt: null,
        usedByTenantId: null,
      })
      .commit();
    return { code, email, propertyId, unitId, tenancyId };
  }

  async function createUser(email = `${randomUUID().slice(0, 8)}@tenant.example`) {
    const { uid } = await auth.createUser({ email, password: TEST_PASSWORD });
    return { uid, email, password: TEST_PASSWORD };
  }

  return {
    createProperty,
    createInvite,
    createUser,

    async createTenant({ fullName = 'Maya Ortiz', user, ...inviteOptions } = {}) {
      const invite = await createInvite(inviteOptions);
      const tenant = { ...invite, ...(user ?? (await createUser(invite.email))) };
      await callFunction(tenant, 'redeemInvite', { code: invite.code, fullName });
      return tenant;
    },

    /** Writes a request as the app does. `fields` may backdate it or give it a later status. */
    async addRequest({ tenancyId }, fields = {}) {
      const { id = randomUUID(), createdAt = getCurrentTime(), ...otherFields } = fields;
      await firestore.doc(`maintenanceRequests/${id}`).set({
        tenancyId,
        clientDraftId: id,
        category: 'plumbing',
        title: 'Kitchen sink is leaking',
        description: 'Drips from the pipe under the sink whenever the tap runs.',
        entryAllowed: true,
        preferredTime: null,
        isUrgent: false,
        previousRequestId: null,
        photos: [],
        status: 'reported',
        scheduledFor: null,
        createdAt,
        updatedAt: createdAt,
        ...otherFields,
      });
      return id;
    },

    /** Writes a report as `createConditionReport` does. `fields` may backdate it. Resolves to its id. */
    async addConditionReport({ tenancyId }, { id = randomUUID(), ...fields } = {}) {
      const item = { id: 'walls', name: 'Walls', condition: 'good', note: '', photos: [] };
      await firestore.doc(`conditionReports/${id}`).set({
        tenancyId,
        kind: 'move_in',
        rooms: [{ id: 'kitchen', name: 'Kitchen', items: [item] }],
        meters: [],
        keys: [],
        createdAt: getCurrentTime(),
        ...fields,
      });
      return id;
    },
  };
}
