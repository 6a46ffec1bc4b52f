import { onDocumentWritten } from 'firebase-functions/firestore';
import { handleAutopayChange } from '../services/autopay/autopayNotices.js';
import { handlePaymentSettingsChange, handleTenancyChange } from '../services/autopay/autopaySettings.js';
import { handleChargeChange } from '../services/charges/chargeReminders.js';
import { handleDocumentChange } from '../services/documents/documents.js';
import { toRecord } from '../services/firestore.js';
import { handleContactChange } from '../services/homes/contacts.js';
import { handlePaymentChange } from '../services/payments/paymentOutcomes.js';
import { handleMessageChange, handleRequestChange } from '../services/requests/requestEvents.js';
import { TRIGGER_OPTIONS } from './options.js';

export const TRIGGERS = {
  onRequestWritten: ['maintenanceRequests/{requestId}', handleRequestChange],
  onMessageWritten: ['maintenanceRequests/{requestId}/messages/{messageId}', handleMessageChange],
  onChargeWritten: ['charges/{chargeId}', handleChargeChange],
  onPaymentWritten: ['payments/{paymentId}', handlePaymentChange],
  onPaymentSettingsWritten: ['paymentSettings/{propertyId}', handlePaymentSettingsChange],
  onAutopayWritten: ['autopays/{tenancyId}', handleAutopayChange],
  onTenancyWritten: ['tenancies/{tenancyId}', handleTenancyChange],
  onDocumentWritten: ['documents/{documentId}', handleDocumentChange],
  onContactWritten: ['landlordContacts/{propertyId}', handleContactChange],
};

/**
 * Calls `handleChange(context, change)` for each create and update. `change.time` and `change.id` derive from
 * the commit time, so every delivery of one write has the same values.
 */
function createTrigger(context, document, handleChange) {
  return onDocumentWritten({ ...TRIGGER_OPTIONS, document }, async ({ data, params }) => {
    if (!data.after.exists) return;
    const time = data.after.updateTime;
    const id = `${time.seconds}-${time.nanoseconds}`;
    await handleChange(context, {
      before: toRecord(data.before),
      after: toRecord(data.after),
      params,
      time,
      id,
    });
  });
}

export function createTriggers(context) {
  return Object.fromEntries(
    Object.entries(TRIGGERS).map(([name, [document, handleChange]]) => [
      name,
      createTrigger(context, document, handleChange),
    ]),
  );
}
