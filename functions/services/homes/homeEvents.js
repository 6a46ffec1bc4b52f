import { Timestamp } from 'firebase-admin/firestore';
import { parseRecord } from '../../domain/records.js';
import { updateHomeAccess } from '../accounts/homeAccess.js';
import {
  reconcileAutopay,
  reconcileAutopays,
  updateAutopayProperty,
} from '../autopay/autopayReconciliation.js';
import { processQuery } from '../firestore.js';
import { waitForAll } from '../promises.js';
import { announceSettingsChange, announceTermsChange } from './homeNotices.js';
import { scheduleLeaseReminder } from './leaseReminders.js';
import { enforceTenancyOwner } from './tenancyOwners.js';

const hasChanged = ({ before, after }, fieldNames) =>
  !before || fieldNames.some((name) => before[name] !== after[name]);

async function reconcileTenancy(context, tenancy) {
  await updateHomeAccess(context, tenancy.tenantId);
  await updateAutopayProperty(context, tenancy.id);
  await reconcileAutopay(context, tenancy.id);
}

async function reconcileTenancyChange(context, change) {
  const { before, after } = change;
  if (!hasChanged(change, ['tenantId', 'unitId', 'status', 'dueDay', 'currency'])) return;
  if (before?.tenantId !== after.tenantId) {
    await enforceTenancyOwner(context, after.id, before);
    await updateHomeAccess(context, before?.tenantId);
  }
  await reconcileTenancy(context, after);
}

/** A charge without `kind` is rent by its amount, so it needs a mark to stay rent once `rentAmountCents` changes. */
async function markFormerRentCharges({ firestore }, { before, after }) {
  if (!before?.rentAmountCents || before.rentAmountCents === after.rentAmountCents) return;
  const query = firestore
    .collection('charges')
    .where('tenancyId', '==', after.id)
    .where('amountCents', '==', before.rentAmountCents);
  await processQuery(query, async (charge, snapshot) => {
    if (!charge.kind) await snapshot.ref.update({ isFormerRent: true });
  });
}

export const handleTenancyChange = (context, change) =>
  waitForAll([
    reconcileTenancyChange(context, change),
    markFormerRentCharges(context, change),
    announceTermsChange(context, change),
    scheduleLeaseReminder(context, change),
  ]);

export async function handleTenancyDeletion(context, { before }) {
  await enforceTenancyOwner(context, before.id, before);
  await reconcileTenancy(context, before);
  await scheduleLeaseReminder(context, { before });
}

export async function handleUnitChange(context, change) {
  if (!hasChanged(change, ['propertyId'])) return;
  const query = context.firestore.collection('tenancies').where('unitId', '==', change.after.id);
  await processQuery(query, (tenancy) => reconcileTenancy(context, tenancy));
}

/** Handles a write to a property or to its payment settings, which share the property's id. */
export function handlePropertyChange(context, { after }) {
  const query = context.firestore
    .collection('autopays')
    .where('propertyId', '==', after.id)
    .where('enabled', '==', true);
  return reconcileAutopays(context, query);
}

/** Settings that do not exist read as online payments off. */
const createMissingSettings = ({ id }) => parseRecord('paymentSettings', { id });

export function handlePaymentSettingsChange(context, change) {
  const before = change.before ?? createMissingSettings(change.after);
  return waitForAll([
    handlePropertyChange(context, change),
    announceSettingsChange(context, { ...change, before }),
  ]);
}

export function handlePaymentSettingsDeletion(context, { before, id }) {
  const time = Timestamp.fromDate(context.getCurrentTime());
  return handlePaymentSettingsChange(context, { before, after: createMissingSettings(before), id, time });
}
