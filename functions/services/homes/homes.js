import { AppError } from '../../domain/errors.js';
import { parsePaymentSettings } from '../../domain/paymentSettings.js';
import { readDocument, readDocumentById } from '../firestore.js';
import { requireRecord, requireValidFields } from '../invalidRecords.js';

export const getTenanciesQuery = (firestore, tenantId) =>
  firestore.collection('tenancies').where('tenantId', '==', tenantId);

export const getTenancyOwnerReference = ({ firestore }, tenancyId) =>
  firestore.doc(`tenancyOwners/${tenancyId}`);

export const findTenancy = ({ firestore }, tenancyId, transaction) =>
  readDocumentById(firestore.collection('tenancies'), tenancyId, transaction);

export const findUnit = ({ firestore }, tenancy, transaction) =>
  readDocumentById(firestore.collection('units'), tenancy?.unitId, transaction);

export async function readTenancy(context, tenancyId, transaction) {
  return requireRecord(await findTenancy(context, tenancyId, transaction), `tenancies/${tenancyId}`);
}

/** Reads a tenancy with its unit and property. Each is null if it does not exist. */
export async function findHome(context, tenancyId, transaction) {
  const tenancy = await findTenancy(context, tenancyId, transaction);
  const unit = await findUnit(context, tenancy, transaction);
  const property = await readDocumentById(
    context.firestore.collection('properties'),
    unit?.propertyId,
    transaction,
  );
  return { tenancy, unit, property };
}

/** Returns the result of `findHome`, or throws an InvalidRecordError if one of its records does not exist. */
export function requireHome(home, tenancyId) {
  const { unitId } = requireRecord(home.tenancy, `tenancies/${tenancyId}`);
  const { propertyId } = requireRecord(home.unit, `units/${unitId}`);
  requireRecord(home.property, `properties/${propertyId}`);
  return home;
}

export async function readHome(context, tenancyId, transaction) {
  return requireHome(await findHome(context, tenancyId, transaction), tenancyId);
}

export function requireCurrency(tenancy) {
  requireValidFields('tenancies', tenancy, ['currency']);
  return tenancy.currency;
}

export function requireTimeZone(property) {
  requireValidFields('properties', property, ['timeZone']);
  return property.timeZone;
}

/** Throws unless the home has the currency and the time zone that every payment needs. */
export function requireBillableHome({ tenancy, property }) {
  requireCurrency(tenancy);
  requireTimeZone(property);
}

/** A missing tenancy and another tenant's tenancy get the same refusal, which reveals neither. */
export async function readOwnTenancy(context, caller, tenancyId) {
  const tenancy = await findTenancy(context, tenancyId);
  const owner = tenancy && (await readDocument(getTenancyOwnerReference(context, tenancyId)));
  if (tenancy?.tenantId !== caller.uid || (owner && owner.tenantId !== caller.uid)) {
    throw new AppError('forbidden', `Tenancy ${tenancyId} does not belong to the caller`);
  }
  return tenancy;
}

export async function readOwnActiveTenancy(context, caller, tenancyId) {
  const tenancy = await readOwnTenancy(context, caller, tenancyId);
  if (tenancy.status !== 'active') throw new AppError('tenancy-ended', `Tenancy ${tenancyId} is not active`);
  return tenancy;
}

export async function readOwnActiveHome(context, caller, tenancyId) {
  await readOwnActiveTenancy(context, caller, tenancyId);
  return readHome(context, tenancyId);
}

export async function readPaymentSettings({ firestore }, propertyId, transaction) {
  const paymentSettings = await readDocument(firestore.doc(`paymentSettings/${propertyId}`), transaction);
  return paymentSettings ?? parsePaymentSettings(null);
}

/** Returns the property's payment settings, or throws if it does not accept online payments. */
export async function requireOnlinePayments(context, propertyId, transaction) {
  const paymentSettings = await readPaymentSettings(context, propertyId, transaction);
  if (!paymentSettings.onlineEnabled) {
    throw new AppError('online-payments-off', `onlineEnabled is false for property ${propertyId}`);
  }
  return paymentSettings;
}
