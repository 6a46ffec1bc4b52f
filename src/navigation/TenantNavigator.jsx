import { useEffect, useRef } from 'react';
import { formatHomeName } from '../../functions/domain/homeName';
import { t } from '../../functions/domain/translation';
import { TenancyContext, useAppStores, useSession } from '../context/AppContext';
import { useTenancies } from '../hooks/useHomes';
import { useIsOffline } from '../hooks/useIsOffline';
import { useLandlordContact } from '../hooks/useProperty';
import { useQuery } from '../hooks/useQuery';
import ConnectingScreen from '../screens/auth/ConnectingScreen';
import { getDocumentQuery } from '../services/queries';
import { showToast } from '../services/toasts';
import { AppStack } from './AppStack';
import { HomeNavigator } from './HomeNavigator';
import { NO_HOME_SCREENS } from './screens';

/** Stores a default choice as the selection, so that a home joined or ended later does not change it. */
function useSelectedTenancy(tenancies) {
  const { session } = useAppStores();
  const activeTenancyId = useSession((state) => state.activeTenancyId);
  const tenancy = tenancies.find(({ id }) => id === activeTenancyId) ?? tenancies[0];
  useEffect(() => {
    if (tenancy.id !== activeTenancyId) session.selectTenancy(tenancy.id);
  }, [session, tenancy.id, activeTenancyId]);
  return tenancy;
}

function useSwitchAnnouncement(tenancy) {
  const unit = useQuery(getDocumentQuery('units', tenancy.unitId)).data;
  const announcedId = useRef(tenancy.id);
  useEffect(() => {
    if (announcedId.current === tenancy.id || !unit) return;
    announcedId.current = tenancy.id;
    showToast(t('Switched to {{homeName}}', { homeName: formatHomeName(unit) }));
  }, [tenancy.id, unit]);
}

/** Keeps a home's name and emergency line on the phone, also while another home is selected. */
function HomeWatcher() {
  useLandlordContact();
  return null;
}

function SelectedHome({ tenancies }) {
  const tenancy = useSelectedTenancy(tenancies);
  useSwitchAnnouncement(tenancy);
  return (
    <>
      <HomeNavigator key={tenancy.id} tenancy={tenancy} tenancies={tenancies} />
      {tenancies.map((watchedTenancy) => (
        <TenancyContext key={`watcher-${watchedTenancy.id}`} value={watchedTenancy}>
          <HomeWatcher />
        </TenancyContext>
      ))}
    </>
  );
}

export default function TenantNavigator() {
  const { data: tenancies, hasFailed } = useTenancies();
  const isOffline = useIsOffline();
  if (!tenancies) return <ConnectingScreen isOffline={isOffline} hasFailed={hasFailed} />;
  return tenancies.length > 0 ? (
    <SelectedHome tenancies={tenancies} />
  ) : (
    <AppStack screens={NO_HOME_SCREENS} />
  );
}
