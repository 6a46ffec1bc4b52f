import { AppError } from '../../domain/errors.js';
import { parsePaymentSettings } from '../../domain/paymentSettings.js';
import { readDocument } from '../firestore.js';

/** Reads a tenancy with its unit and property. Returns null if the tenancy does not exist. */
export async function readHome({ firestore }, tenancyId) {
  const tenancy = await readDocument(firestore.doc(`tenancies/${tenancyId}`));
  if (!tenancy) return null;
  const unit = await readDocument(firestore.doc(`units/${tenancy.unitId}`));
  const property = await readDocument(firestore.doc(`properties/${unit.propertyId}`));
  return { tenancy: { ...tenancy, currency: tenancy.currency.toUpperCase() }, unit, property };
}

/** A missing tenancy and another tenant's tenancy get the same refusal, which reveals neither. */
export async function readOwnHome(context, caller, tenancyId) {
  const home = await readHome(context, tenancyId);
  if (home?.tenancy.tenantId !== caller.uid) {
    throw new AppError('forbidden', `Tenancy ${tenancyId} does not belong to the caller`);
  }
  return home;
}

export async function readOwnActiveHome(context, caller, tenancyId) {
  const home = await readOwnHome(context, caller, tenancyId);
  if (home.tenancy.status !== 'active') {
    throw new AppError('tenancy-ended', `Tenancy ${tenancyId} is not active`);
  }
  return home;
}

export async function readPaymentSettings({ firestore }, propertyId, transaction) {
  return parsePaymentSettings(
    await readDocument(firestore.doc(`paymentSettings/${propertyId}`), transaction),
  );
}

/** Returns the property's payment settings, or throws if it does not accept online payments. */
export async function requireOnlinePayments(context, propertyId, transaction) {
  const paymentSettings = await readPaymentSettings(context, propertyId, transaction);
  if (!paymentSettings.onlineEnabled) {
    throw new AppError('online-payments-off', `onlineEnabled is false for property ${propertyId}`);
  }
  return paymentSettings;
}
