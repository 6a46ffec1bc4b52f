import { t } from '../../domain/translation.js';
import { notifyTenancy } from '../notifications/notifications.js';
import { processPropertyTenancies } from './homeNotices.js';

const CONTACT_FIELDS = ['name', 'phone', 'email', 'officeHours', 'emergencyPhone'];

export async function handleContactChange(context, { before, after, id, time }) {
  if (CONTACT_FIELDS.every((field) => (before?.[field] ?? null) === after[field])) return;
  await processPropertyTenancies(context, { propertyId: after.id, time }, (tenancy) =>
    notifyTenancy(context, tenancy, {
      id: `contact-${tenancy.id}-${id}`,
      kind: 'contact',
      createText: () => ({
        title: t('Your landlord’s contact details changed'),
        body: t('The new details are on your Home tab.'),
      }),
      path: 'home',
      createdAt: time,
    }),
  );
}
