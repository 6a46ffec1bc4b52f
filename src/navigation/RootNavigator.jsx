import { useEffect } from 'react';
import { TenantStoresContext, useLanguage, useServices, useSession } from '../context/AppContext';
import CodeStepScreen from '../screens/auth/CodeStepScreen';
import ConnectingScreen from '../screens/auth/ConnectingScreen';
import { isConnectionFailure } from '../utils/errors';
import { AppStack } from './AppStack';
import { NO_HOME_SCREENS, SIGNED_OUT_SCREENS } from './screens';
import TenantNavigator from './TenantNavigator';

const CODE_STEP_SCREENS = { CodeStep: () => CodeStepScreen };

export default function RootNavigator() {
  const { hideSplashScreen } = useServices();
  const status = useSession((state) => state.status);
  const tenantStores = useSession((state) => state.tenantStores);
  const checkError = useSession((state) => state.checkError);
  // ConnectingScreen is shown outside a stack, so it renders again from here.
  useLanguage();
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading, hideSplashScreen]);

  switch (status) {
    case 'loading':
      return null;
    case 'signed-out':
      return <AppStack key={status} screens={SIGNED_OUT_SCREENS} />;
    case 'needs-invite':
      return <AppStack key={status} screens={NO_HOME_SCREENS} />;
    case 'needs-code':
      return <AppStack key={status} screens={CODE_STEP_SCREENS} />;
    case 'ready':
      return (
        <TenantStoresContext value={tenantStores}>
          <TenantNavigator />
        </TenantStoresContext>
      );
    default:
      return <ConnectingScreen isOffline={isConnectionFailure(checkError)} hasFailed={Boolean(checkError)} />;
  }
}
