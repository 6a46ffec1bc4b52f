import { getDocumentQuery, getTenanciesQuery } from '../../services/queries';
import { listMatchingRecords } from './cacheState';

/** The tenancies query is watched for the whole session, so its listener stands for the connection. */
export const isServerUnreachable = ({ listeners }, uid) =>
  listeners[getTenanciesQuery(uid).key]?.status === 'unreachable';

/**
 * Returns a query's data: undefined until it has loaded, and null for a document that does not exist. A list
 * is the server's result while its listener is live, and otherwise every cached record that matches.
 *
 * With `allowsPartial`, a list that never loaded returns its cached matches, if it has any. A list that is
 * summed, such as the unpaid charges, must not use it. Lists are new arrays, so compare them shallowly.
 *
 * @param {import('./queryStore').QueryState} state
 * @param {import('../../services/queries').Query} query
 */
export function selectQueryData({ records, results, listeners }, query, { allowsPartial = false } = {}) {
  const result = results.get(query.key);
  if (query.documentId) return records.get(query.key) ?? (result ? null : undefined);
  if (listeners[query.key]?.status === 'live') return result.recordPaths.map((path) => records.get(path));
  const matches = listMatchingRecords(records, query);
  return result || (allowsPartial && matches.length > 0) ? matches : undefined;
}

/** Returns undefined until the document has loaded, and null unless it is a shared document of `tenancy`. */
export function selectLeaseDocument(state, tenancy) {
  const query = getDocumentQuery('documents', tenancy.leaseDocumentId);
  if (!query) return null;
  const document = selectQueryData(state, query);
  // The rules deny another tenant's document.
  if (!document && state.listeners[query.key]?.error?.code === 'permission-denied') return null;
  return document && (document.tenancyId === tenancy.id && document.kind === 'shared' ? document : null);
}
