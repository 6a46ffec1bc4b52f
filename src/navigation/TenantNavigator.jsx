import { useRef } from 'react';
import { TenancyContext, useAppStores, useSession, useTenantStores } from '../context/AppContext';
import { useBackgroundQueries } from '../hooks/useBackgroundQueries';
import { useIsOffline } from '../hooks/useIsOffline';
import { useQuery } from '../hooks/useQuery';
import ConnectingScreen from '../screens/auth/ConnectingScreen';
import { getTenanciesQuery } from '../services/queries';
import { showErrorToast } from '../services/toasts';
import { AppStack } from './AppStack';
import { NO_HOME_SCREENS, TENANT_SCREENS } from './screens';
import { useForegroundPushes } from './useForegroundPushes';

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
    if (joinError) showErrorToast(joinError);
    const route = await drafts.recoverPickedPhotos().catch(showErrorToast);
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
