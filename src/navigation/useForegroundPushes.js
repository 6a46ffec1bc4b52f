import { dequal } from 'dequal/lite';
import { useEffect } from 'react';
import { useAppStores, useServices, useTenantStores } from '../context/AppContext';
import { showToast } from '../services/toasts';
import { getRouteForLink } from './links';

const PAYMENT_ROUTE_NAMES = ['ReviewPayment', 'PaymentResult'];

/** A toast would interrupt a payment, and is redundant on the screen that `link` opens. */
function isToastAllowed(currentRoute, tenancyId, link) {
  const linkedRoute = getRouteForLink(link);
  const isLinkedRouteOpen =
    link.tenancyId === tenancyId &&
    currentRoute?.name === linkedRoute?.name &&
    dequal(currentRoute?.params, linkedRoute?.params);
  return !isLinkedRouteOpen && !PAYMENT_ROUTE_NAMES.includes(currentRoute?.name);
}

/** Shows each push for this tenant that arrives in the foreground as a toast. */
export function useForegroundPushes(navigationRef, tenancyId) {
  const { pushService } = useServices();
  const { openLink } = useAppStores();
  const { uid } = useTenantStores();
  useEffect(
    () =>
      pushService.onReceive(({ title, body, data }) => {
        if (
          data?.tenantId === uid &&
          isToastAllowed(navigationRef.current?.getCurrentRoute(), tenancyId, data)
        ) {
          showToast(title, { detail: body, onOpen: () => openLink(data) });
        }
      }),
    [pushService, openLink, uid, navigationRef, tenancyId],
  );
}
