import { processQuery } from '../firestore.js';
import { notifyTenancy } from '../notifications/notifications.js';

const CONTACT_FIELDS = ['name', 'phone', 'email', 'officeHours', 'emergencyPhone'];

/** A trigger can run late. Someone who joined after the change never saw the old details. */
const hasJoinedAfter = (tenancy, time) => tenancy.joinedAt > time.toMillis();

export async function handleContactChange(context, { before, after, id, time }) {
  if (CONTACT_FIELDS.every((field) => (before?.[field] ?? null) === after[field])) return;
  const { firestore } = context;
  const notifyUnit = (unit) =>
    processQuery(
      firestore.collection('tenancies').where('unitId', '==', unit.id).where('status', '==', 'active'),
      (tenancy) =>
        !hasJoinedAfter(tenancy, time) &&
        notifyTenancy(context, tenancy, {
          id: `contact-${tenancy.id}-${id}`,
          kind: 'contact',
          title: 'Your landlord’s contact details changed',
          body: 'The new details are on your Home tab.',
          path: 'home',
          createdAt: time,
        }),
    );
  await processQuery(firestore.collection('units').where('propertyId', '==', after.id), notifyUnit);
}
