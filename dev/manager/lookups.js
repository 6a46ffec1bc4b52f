import { toMediaPath } from '../../functions/domain/media.js';
import { getFunctionUrl } from '../profiles.js';

/** Finds the active home of the tenant whose email is `name`, or starts with `name@`. */
export async function findTenant(manager, name) {
  const searchText = name.trim().toLowerCase();
  const tenants = await manager.listRecords('tenants');
  const tenant = tenants.find(({ email }) => email === searchText || email.startsWith(`${searchText}@`));
  if (!tenant) throw new Error(`No tenant has the email ${name}. Run the tenants command to list them.`);
  const tenancies = await manager.listRecords('tenancies', { tenantId: tenant.id });
  const tenancy = tenancies.find(({ status }) => status === 'active') ?? tenancies[0];
  const unit = await manager.readRecord(`units/${tenancy.unitId}`);
  return {
    uid: tenant.id,
    email: tenant.email,
    tenancyId: tenancy.id,
    unitId: unit.id,
    propertyId: unit.propertyId,
  };
}

/** Returns the one document id in a collection that starts with `idPrefix`. */
export async function findId(manager, collectionName, idPrefix) {
  const ids = (await manager.listRecords(collectionName))
    .map(({ id }) => id)
    .filter((id) => id.startsWith(idPrefix));
  if (ids.length !== 1) {
    throw new Error(`${ids.length} documents in ${collectionName} have an id that starts with ${idPrefix}.`);
  }
  return ids[0];
}

export const sortByCreation = (records) =>
  records.toSorted((left, right) => left.createdAt.toMillis() - right.createdAt.toMillis());

/** Lists a collection's records for the tenant's active home, oldest first. */
export async function listTenancyRecords(manager, collectionName, tenantName) {
  const { tenancyId } = await findTenant(manager, tenantName);
  return sortByCreation(await manager.listRecords(collectionName, { tenancyId }));
}

export const getDownloadUrl = (profile, fileUrl) =>
  `${getFunctionUrl(profile, 'fakeProviders')}/media?path=${toMediaPath(fileUrl)}`;
