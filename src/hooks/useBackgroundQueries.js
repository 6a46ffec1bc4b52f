import { useEffect } from 'react';
import { useTenantStores } from '../context/AppContext';
import {
  getClosedRequestsQuery,
  getDocumentQuery,
  getDocumentsQuery,
  getNotificationsQuery,
  getPaymentsQuery,
  getUnreadNotificationsQuery,
} from '../services/queries';

/** Keeps the first page of each list current, so that a tab that was never opened still works offline. */
export function useBackgroundQueries(tenancyId) {
  const { queries, uid } = useTenantStores();
  useEffect(() => {
    const stopFunctions = [
      getDocumentQuery('tenants', uid),
      getUnreadNotificationsQuery(uid),
      getNotificationsQuery(uid),
      getClosedRequestsQuery(tenancyId),
      getPaymentsQuery(tenancyId),
      getDocumentsQuery(tenancyId),
    ].map(queries.watchQuery);
    return () => stopFunctions.forEach((stopSubscription) => stopSubscription());
  }, [queries, uid, tenancyId]);
}
