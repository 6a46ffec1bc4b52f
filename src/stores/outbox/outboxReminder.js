import { t } from '../../../functions/domain/translation';
import { OUTBOX_KINDS } from './outboxKinds';

const SELF_RETRYING_DELIVERIES = [undefined, 'sending', 'waiting'];

/** The notification opens `items[0]`. It contains none of the tenant's text, because the lock screen shows it. */
function createReminder(uid, [item], text) {
  const path = OUTBOX_KINDS[item.kind].getLinkPath(item);
  return { ...text, data: { tenantId: uid, tenancyId: item.tenancyId, path } };
}

/** Returns the content of the notification for `items` that cannot be sent until the tenant acts. */
export const createFailureReminder = (uid, items) =>
  createReminder(uid, items, {
    title:
      items.length > 1
        ? t('{{count}} things you wrote couldn’t be sent', { count: items.length })
        : OUTBOX_KINDS[items[0].kind].getFailureTitle(),
    body: t('Nothing is lost. Open Porchlight to see what to do.'),
  });

/** Returns the content of the notification for an outbox's state, or null if it has no items. */
export function getOutboxReminder(uid, { items, deliveries }) {
  if (items.length === 0) return null;
  const failedItems = items.filter(({ id }) => !SELF_RETRYING_DELIVERIES.includes(deliveries[id]));
  if (failedItems.length > 0) return createFailureReminder(uid, failedItems);
  return createReminder(uid, items, {
    title:
      items.length > 1
        ? t('{{count}} things you wrote are waiting to send', { count: items.length })
        : OUTBOX_KINDS[items[0].kind].getWaitingTitle(),
    body: t('Saved on this phone. Porchlight will try again, or you can open it once you’re online.'),
  });
}
