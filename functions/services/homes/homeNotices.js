import { formatMoney } from '../../domain/money.js';
import { t } from '../../domain/translation.js';
import { processQuery, readDocument } from '../firestore.js';
import { notifyTenancy } from '../notifications/notifications.js';

const TERM_FIELDS = ['rentAmountCents', 'currency', 'dueDay'];

/**
 * Calls `processTenancy` for each active tenancy of the property. A trigger can run late, so it leaves out a tenant
 * who joined after the change at `time` and never saw the old values.
 */
export function processPropertyTenancies({ firestore }, { propertyId, time }, processTenancy) {
  const processUnit = (unit) =>
    processQuery(
      firestore.collection('tenancies').where('unitId', '==', unit.id).where('status', '==', 'active'),
      (tenancy) => (tenancy.joinedAt > time.toMillis() ? null : processTenancy(tenancy)),
    );
  return processQuery(firestore.collection('units').where('propertyId', '==', propertyId), processUnit);
}

function describeTerms(before, after) {
  if (after.invalidFields.length > 0) {
    return {
      title: t('Your landlord needs to fix your rent details'),
      body: t('They are incomplete. Ask your landlord to correct them.'),
    };
  }
  const isSameRent = before.rentAmountCents === after.rentAmountCents && before.currency === after.currency;
  return {
    title: isSameRent ? t('Your rent’s due day changed') : t('Your rent changed'),
    body: t('Rent is now {{amount}}, due on day {{day}} of each month.', {
      amount: formatMoney(after.rentAmountCents, after.currency),
      day: after.dueDay,
    }),
  };
}

export async function announceTermsChange(context, { before, after, id, time }) {
  const isSameActiveTenancy = before?.status === 'active' && after.status === 'active';
  if (!isSameActiveTenancy || TERM_FIELDS.every((name) => before[name] === after[name])) return;
  await notifyTenancy(context, after, {
    id: `terms-${after.id}-${id}`,
    kind: 'payments',
    createText: () => describeTerms(before, after),
    path: 'home',
    createdAt: time,
  });
}

function describeSurcharge({ cardSurchargePercent, cardSurchargeFixedCents }, currency) {
  const parts = [
    cardSurchargePercent > 0 && `${cardSurchargePercent}%`,
    cardSurchargeFixedCents > 0 && formatMoney(cardSurchargeFixedCents, currency),
  ].filter(Boolean);
  return parts.length > 0
    ? t('Paying by credit card costs {{surcharge}}.', { surcharge: parts.join(' + ') })
    : t('Paying by card costs nothing extra.');
}

const hasNewSurcharge = (before, after) =>
  ['cardSurchargePercent', 'cardSurchargeFixedCents'].some((name) => before[name] !== after[name]);

const describePartPayments = ({ partPaymentsEnabled }) =>
  partPaymentsEnabled
    ? { title: t('Part payments are on'), body: t('You can now pay part of what you owe.') }
    : { title: t('Part payments are off'), body: t('Each charge now has to be paid in full.') };

function describeSettings(before, after, currency) {
  if (!after.onlineEnabled) {
    return { title: t('Online payments are off'), body: t('Ask your landlord how to pay.') };
  }
  const surchargeText = describeSurcharge(after, currency);
  if (!before.onlineEnabled) return { title: t('You can now pay online'), body: surchargeText };
  if (!hasNewSurcharge(before, after)) return describePartPayments(after);
  const partPaymentsText =
    before.partPaymentsEnabled !== after.partPaymentsEnabled && describePartPayments(after).body;
  return {
    title: t('The card surcharge changed'),
    body: [surchargeText, partPaymentsText].filter(Boolean).join(' '),
  };
}

export async function announceSettingsChange(context, { before, after, id, time }) {
  const isToggled = before.onlineEnabled !== after.onlineEnabled;
  const hasNewOptions =
    hasNewSurcharge(before, after) || before.partPaymentsEnabled !== after.partPaymentsEnabled;
  if (!isToggled && !(after.onlineEnabled && hasNewOptions)) return;
  await processPropertyTenancies(context, { propertyId: after.id, time }, async (tenancy) => {
    // An autopay announces its own pause or resumption.
    if (isToggled && (await readDocument(context.firestore.doc(`autopays/${tenancy.id}`)))?.enabled) return;
    await notifyTenancy(context, tenancy, {
      id: `settings-${tenancy.id}-${id}`,
      kind: 'payments',
      createText: () => describeSettings(before, after, tenancy.currency),
      path: 'pay',
      createdAt: time,
    });
  });
}
