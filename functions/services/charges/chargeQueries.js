import { mergeCharges, UNPAID_CHARGE_STATUSES } from '../../domain/charges.js';
import { readDocuments, readQuery } from '../firestore.js';

/** Narrows `query` to the two queries that together return every charge of a balance. Their results can overlap. */
const getBalanceQueries = (query) => [
  query.where('status', 'in', UNPAID_CHARGE_STATUSES).orderBy('dueDate'),
  query.where('isUnreconciled', '==', true),
];

/** Reads outside any transaction, because a query inside one can lock a range that holds other tenancies' charges. */
export async function readBalanceCharges({ firestore }, tenancyId) {
  const queries = getBalanceQueries(firestore.collection('charges').where('tenancyId', '==', tenancyId));
  return mergeCharges(...(await Promise.all(queries.map((query) => readQuery(query)))));
}

/** Drops the charges that were deleted or moved between a query and a later read by id. */
export const selectTenancyCharges = (charges, tenancyId) =>
  charges.filter((charge) => charge?.tenancyId === tenancyId);

export async function readTenancyCharges({ firestore }, tenancyId, chargeIds, transaction) {
  return selectTenancyCharges(
    await readDocuments(firestore.collection('charges'), chargeIds, transaction),
    tenancyId,
  );
}
