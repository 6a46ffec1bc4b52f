import { onDocumentWritten } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import {
  handleAutopayChange,
  reconcileChargeAutopays,
  reconcileMethodAutopays,
  reconcilePaymentAutopay,
} from '../services/autopay/autopayEvents.js';
import { handleChargeChange, handleChargeDeletion } from '../services/charges/chargeEvents.js';
import { handleDocumentChange, handleDocumentDeletion } from '../services/documents/documents.js';
import { toRecord } from '../services/firestore.js';
import { handleContactChange } from '../services/homes/contacts.js';
import {
  handlePaymentSettingsChange,
  handlePaymentSettingsDeletion,
  handlePropertyChange,
  handleTenancyChange,
  handleTenancyDeletion,
  handleUnitChange,
} from '../services/homes/homeEvents.js';
import { InvalidRecordError, requireValidFields } from '../services/invalidRecords.js';
import { handlePaymentChange } from '../services/payments/paymentOutcomes.js';
import { waitForAll } from '../services/promises.js';
import { handleMessageChange, handleRequestChange } from '../services/requests/requestEvents.js';
import { TRIGGER_OPTIONS } from './options.js';

/** Runs `handleSecond` after `handleFirst`, so that it sees the first one's writes, and also if that one fails. */
const combineHandlers = (handleFirst, handleSecond) => (context, change) => {
  const firstResult = handleFirst(context, change);
  return waitForAll([
    firstResult,
    Promise.allSettled([firstResult]).then(() => handleSecond(context, change)),
  ]);
};

/** Each entry is `[documentPattern, handleChange, handleDeletion]`. Most triggers ignore deletions. */
export const TRIGGERS = {
  onRequestWritten: ['maintenanceRequests/{requestId}', handleRequestChange],
  onMessageWritten: ['maintenanceRequests/{requestId}/messages/{messageId}', handleMessageChange],
  onChargeWritten: [
    'charges/{chargeId}',
    combineHandlers(handleChargeChange, reconcileChargeAutopays),
    combineHandlers(handleChargeDeletion, reconcileChargeAutopays),
  ],
  onPaymentWritten: ['payments/{paymentId}', combineHandlers(handlePaymentChange, reconcilePaymentAutopay)],
  onPaymentMethodWritten: ['paymentMethods/{methodId}', reconcileMethodAutopays, reconcileMethodAutopays],
  onPaymentSettingsWritten: [
    'paymentSettings/{propertyId}',
    handlePaymentSettingsChange,
    handlePaymentSettingsDeletion,
  ],
  onAutopayWritten: ['autopays/{tenancyId}', handleAutopayChange],
  onTenancyWritten: ['tenancies/{tenancyId}', handleTenancyChange, handleTenancyDeletion],
  onUnitWritten: ['units/{unitId}', handleUnitChange],
  onPropertyWritten: ['properties/{propertyId}', handlePropertyChange],
  onDocumentWritten: ['documents/{documentId}', handleDocumentChange, handleDocumentDeletion],
  onContactWritten: ['landlordContacts/{propertyId}', handleContactChange],
};

const getWriteId = (time) => `${time.seconds}-${time.nanoseconds}`;

/**
 * Calls `handleChange(context, change)` for a create or update, then throws if the write made a field invalid.
 * `change.time` and `change.id` derive from the commit time, so every delivery of one write has the same values.
 */
async function handleWrite(context, { data, params }, handleChange) {
  const [before, after] = [toRecord(data.before), toRecord(data.after)];
  const time = data.after.updateTime;
  await handleChange(context, { before, after, params, time, id: getWriteId(time) });
  const newInvalidFields = (after.invalidFields ?? []).filter(
    (name) => !before?.invalidFields.includes(name),
  );
  requireValidFields(data.after.ref.parent.id, after, newInvalidFields);
}

/** An InvalidRecordError is logged and ends the delivery, because a retry would read the same data. */
function createTrigger(context, [document, handleChange, handleDeletion]) {
  return onDocumentWritten({ ...TRIGGER_OPTIONS, document }, async (event) => {
    const { before, after } = event.data;
    try {
      if (after.exists) await handleWrite(context, event, handleChange);
      else {
        await handleDeletion?.(context, {
          before: toRecord(before),
          id: `${getWriteId(before.updateTime)}-deleted`,
        });
      }
    } catch (error) {
      if (!(error instanceof InvalidRecordError)) throw error;
      logger.error(`Processing ${after.ref.path} failed`, error);
    }
  });
}

export function createTriggers(context) {
  return Object.fromEntries(
    Object.entries(TRIGGERS).map(([name, definition]) => [name, createTrigger(context, definition)]),
  );
}
