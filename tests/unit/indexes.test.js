import { indexes } from '../../firestore.indexes.json';
import * as queries from '../../src/services/queries';

// The emulator runs any query without an index, so this compares each of the app's queries with the file.
// The server also reads a tenancy's unpaid charges by due date, as the app does, and the upcoming visits.

const DIRECTIONS = { asc: 'ASCENDING', desc: 'DESCENDING' };

const { getDocumentQuery, ...listQueryBuilders } = queries;
const UPCOMING_VISITS_QUERY = {
  collectionName: 'maintenanceRequests',
  filters: [['status', '==', 'scheduled']],
  order: ['scheduledFor', 'asc'],
};
const listQueries = [
  UPCOMING_VISITS_QUERY,
  ...Object.values(listQueryBuilders).map((getQuery) => getQuery('id')),
  queries.getDocumentsQuery('id', 'receipt'),
];

/** Firestore serves equality filters alone, or an order alone, from its automatic single-field indexes. */
const needsCompositeIndex = ({ filters, order }) =>
  filters.length > 0 &&
  (Boolean(order) || filters.some(([, operator]) => !['==', 'in', 'array-contains'].includes(operator)));

const toIndex = ({ collectionName, filters, order }) => ({
  collectionGroup: collectionName,
  queryScope: 'COLLECTION',
  fields: [...filters.map(([field]) => [field, 'asc']), ...(order ? [order] : [])].map(
    ([fieldPath, direction]) => ({ fieldPath, order: DIRECTIONS[direction] }),
  ),
});

/** A range filter on the ordered field uses that field's entry in the index. */
const omitOrderFilters = (query) => ({
  ...query,
  filters: query.filters.filter(([field]) => field !== query.order?.[0]),
});

test('firestore.indexes.json holds exactly the composite indexes that the queries need', () => {
  const requiredIndexes = listQueries.map(omitOrderFilters).filter(needsCompositeIndex).map(toIndex);
  const serializeIndexes = (list) => new Set(list.map((index) => JSON.stringify(index)));
  expect(serializeIndexes(indexes)).toEqual(serializeIndexes(requiredIndexes));
});
