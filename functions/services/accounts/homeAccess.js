import { readDocument, readDocuments, readQuery } from '../firestore.js';
import { getTenanciesQuery } from '../homes/homes.js';

const listDistinctIds = (ids) => [...new Set(ids.filter(Boolean))];

const haveSameIds = (left, right) => left.length === right.length && left.every((id) => right.includes(id));

/**
 * Sets the account's `unitIds` and `propertyIds`, which firestore.rules checks, to those that the tenant's
 * tenancies use now. It reads current data, so the order of events does not matter.
 */
export async function updateHomeAccess({ firestore }, tenantId) {
  if (!tenantId) return;
  const reference = firestore.doc(`accounts/${tenantId}`);
  await firestore.runTransaction(async (transaction) => {
    const account = await readDocument(reference, transaction);
    if (account?.status !== 'active') return;
    const tenancies = await readQuery(getTenanciesQuery(firestore, tenantId), transaction);
    const unitIds = listDistinctIds(tenancies.map((tenancy) => tenancy.unitId));
    const units = await readDocuments(firestore.collection('units'), unitIds, transaction);
    const propertyIds = listDistinctIds(units.map((unit) => unit?.propertyId));
    if (haveSameIds(unitIds, account.unitIds) && haveSameIds(propertyIds, account.propertyIds)) return;
    transaction.update(reference, { unitIds, propertyIds });
  });
}
