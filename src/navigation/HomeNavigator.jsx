import { useRef } from 'react';
import { TenancyContext, useAppStores, useTenantStores } from '../context/AppContext';
import { useAction } from '../hooks/useAction';
import { useBackgroundQueries } from '../hooks/useBackgroundQueries';
import { showErrorToast } from '../services/toasts';
import { AppStack } from './AppStack';
import { HomeClockProvider } from './HomeClockProvider';
import { HomeNameScope } from './HomeNameScope';
import { openRoute } from './links';
import { HOME_SCREENS, TENANT_SCREENS } from './screens';
import { useForegroundPushes } from './useForegroundPushes';

const renderScreenLayout = ({ route, children }) =>
  route.name in HOME_SCREENS ? <HomeNameScope>{children}</HomeNameScope> : children;

/** Every screen of one home. It is keyed by the tenancy's id, so no screen outlives a switch. */
export function HomeNavigator({ tenancy, tenancies }) {
  const { session } = useAppStores();
  const { uid, drafts } = useTenantStores();
  const navigationRef = useRef(null);
  useBackgroundQueries(tenancy.id);
  useForegroundPushes(navigationRef, tenancy.id);

  // A home that was joined a moment ago, or on another phone, can reach the list after its link.
  const isLinkReady = ({ tenancyId }) => !tenancyId || tenancies.some(({ id }) => id === tenancyId);

  function handleLink(navigation, route, link) {
    if (link.tenantId && link.tenantId !== uid) return;
    if (!link.tenancyId || link.tenancyId === tenancy.id) openRoute(navigation, route);
    else navigation.reset({ routes: [{ name: 'SwitchHome', params: { tenancyId: link.tenancyId, route } }] });
  }

  const recoverPhotosAction = useAction(async (navigation) => {
    const route = await drafts.recoverPickedPhotos();
    if (route && navigation.isReady()) openRoute(navigation, route);
  });

  function handleReady(navigation) {
    navigationRef.current = navigation;
    const joinError = session.takeJoinError();
    if (joinError) showErrorToast(joinError);
    recoverPhotosAction.run(navigation);
  }

  return (
    <TenancyContext value={tenancy}>
      <HomeClockProvider>
        <AppStack
          screens={TENANT_SCREENS}
          screenLayout={renderScreenLayout}
          isLinkReady={isLinkReady}
          onLink={handleLink}
          onReady={handleReady}
        />
      </HomeClockProvider>
    </TenancyContext>
  );
}
