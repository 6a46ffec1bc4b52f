import { addCalendarDays, formatFullDate, getNextMonthlyDate } from '../../domain/calendarDate.js';
import { formatPaymentMethod } from '../../domain/payments.js';
import { t } from '../../domain/translation.js';
import { notifyTenant } from '../notifications/notifications.js';
import { getReminderInstant } from '../timeZone.js';

const EXPIRY_NOTICE_DAYS = 30;

const getLastValidDate = (expiryMonth) => addCalendarDays(getNextMonthlyDate(`${expiryMonth}-02`, 1), -1);

/** Returns null for a method without an expiry. */
export const getExpiryNoticeAt = ({ expiryMonth }, timeZone) =>
  expiryMonth &&
  getReminderInstant(addCalendarDays(getLastValidDate(expiryMonth), -EXPIRY_NOTICE_DAYS), timeZone);

/** Returns the autopay's `expiringCard`, which is null until the method's notice is due. */
export function getExpiringCard(method, timeZone, now) {
  if (!method.expiryMonth || now < getExpiryNoticeAt(method, timeZone)) return null;
  return { methodId: method.id, brand: method.brand, last4: method.last4, expiryMonth: method.expiryMonth };
}

/** The id names the card and its expiry, so homes that share the card send one notification. */
export function announceCardExpiry(context, { id, tenantId, expiringCard }) {
  const { methodId, brand, last4, expiryMonth } = expiringCard;
  return notifyTenant(context, {
    id: `card-expiry-${methodId}-${expiryMonth}`,
    tenantId,
    tenancyId: id,
    kind: 'payments',
    createText: () => ({
      title: t('Your autopay card is expiring'),
      body: t('{{card}} doesn’t work after {{date}}. Choose another method for autopay.', {
        card: formatPaymentMethod({ kind: 'card', brand, last4 }),
        date: formatFullDate(getLastValidDate(expiryMonth)),
      }),
    }),
    path: 'autopay',
  });
}
