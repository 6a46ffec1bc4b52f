import { useEffect } from 'react';
import { useTenantStores } from '../context/AppContext';
import {
  getClosedRequestsQuery,
  getConditionReportsQuery,
  getDocumentQuery,
  getDocumentsQuery,
  getNotificationsQuery,
  getPaymentMethodsQuery,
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
      getPaymentMethodsQuery(uid),
      getPaymentsQuery(tenancyId),
      getDocumentsQuery(tenancyId),
      getConditionReportsQuery(tenancyId),
      // The current policy may be older than that page, and its file must leave the phone when it is removed.
      { ...getDocumentsQuery(tenancyId, 'insurance'), limit: 1 },
    ].map(queries.watchQuery);
    return () => stopFunctions.forEach((stopSubscription) => stopSubscription());
  }, [queries, uid, tenancyId]);
}
