import { useEffect, useRef } from 'react';
import { showToast } from '../components/ui';
import {
  TenancyContext,
  useAppStores,
  useServices,
  useSession,
  useTenantStores,
} from '../context/AppContext';
import { showDraftError } from '../hooks/useDraft';
import { useIsOffline, useQuery } from '../hooks/useQuery';
import ConnectingScreen from '../screens/auth/ConnectingScreen';
import {
  getClosedRequestsQuery,
  getDocumentQuery,
  getDocumentsQuery,
  getNotificationsQuery,
  getPaymentsQuery,
  getTenanciesQuery,
  getUnreadNotificationsQuery,
} from '../services/queries';
import { getErrorMessage } from '../utils/errorMessages';
import { AppStack } from './AppStack';
import { getRouteForLink } from './links';
import { NO_HOME_SCREENS, TENANT_SCREENS } from './screens';

/** Keeps the first page of each list current, so that a tab that was never opened still works offline. */
function useBackgroundQueries(tenancyId) {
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
    return () => stopFunctions.forEach((stop) => stop());
  }, [queries, uid, tenancyId]);
}

function isRouteOnScreen(navigation, route) {
  const current = navigation?.getCurrentRoute();
  return current?.name === route?.name && JSON.stringify(current?.params) === JSON.stringify(route?.params);
}

/** Shows a foreground push as a toast, unless the tenant is already looking at its subject. */
function useForegroundPushes(navigationRef) {
  const { pushService } = useServices();
  const { openLink } = useAppStores();
  const { uid } = useTenantStores();
  useEffect(
    () =>
      pushService.onReceive(({ title, body, data }) => {
        const isPaying = ['ReviewPayment', 'PaymentResult'].includes(
          navigationRef.current?.getCurrentRoute()?.name,
        );
        if (
          data?.tenantId !== uid ||
          isPaying ||
          isRouteOnScreen(navigationRef.current, getRouteForLink(data))
        ) {
          return;
        }
        showToast(title, { detail: body, onOpen: () => openLink(data) });
      }),
    [pushService, openLink, uid, navigationRef],
  );
}

function HomeNavigator({ tenancy }) {
  const { session } = useAppStores();
  const { uid, drafts } = useTenantStores();
  const navigationRef = useRef(null);
  useBackgroundQueries(tenancy.id);
  useForegroundPushes(navigationRef);

  function prepareLink({ tenantId, tenancyId }) {
    if (tenantId && tenantId !== uid) return false;
    if (tenancyId && tenancyId !== tenancy.id) session.selectTenancy(tenancyId);
    return true;
  }

  async function handleReady(navigation) {
    navigationRef.current = navigation;
    const { joinError } = session.getState();
    if (joinError) showToast(getErrorMessage(joinError), { isError: true });
    const route = await drafts.recoverPickedPhotos().catch(showDraftError);
    if (route) navigation.navigate(route.name, route.params);
  }

  return (
    <TenancyContext value={tenancy}>
      <AppStack screens={TENANT_SCREENS} prepareLink={prepareLink} onReady={handleReady} />
    </TenancyContext>
  );
}

export default function TenantNavigator() {
  const { uid } = useTenantStores();
  const activeTenancyId = useSession((state) => state.activeTenancyId);
  const { data: tenancies, hasFailed } = useQuery(getTenanciesQuery(uid));
  const isOffline = useIsOffline();
  if (!tenancies) return <ConnectingScreen hasFailed={hasFailed || isOffline} />;
  const tenancy =
    tenancies.find(({ id }) => id === activeTenancyId) ??
    tenancies.find(({ status }) => status === 'active') ??
    tenancies[0];
  return tenancy ? <HomeNavigator tenancy={tenancy} /> : <AppStack screens={NO_HOME_SCREENS} />;
}
