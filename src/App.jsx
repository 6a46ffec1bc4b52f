import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from './components/ui/SheetHost';
import { ToastHost } from './components/ui/ToastHost';
import { AppStoresContext, ServicesContext } from './context/AppContext';
import { AppearanceProvider } from './context/AppearanceContext';
import RootNavigator from './navigation/RootNavigator';
import RecoveryScreen from './screens/RecoveryScreen';
import { createAppStores } from './stores/appStores';

/** `services` holds every dependency that does I/O. `children` are provider sheets, drawn above the screens. */
export default function App({ services, children }) {
  const [stores] = useState(() => createAppStores(services));
  useFonts(Ionicons.font);

  useEffect(() => {
    const started = stores.start();
    return () => void started.then((stopStores) => stopStores());
  }, [stores]);

  return (
    <ServicesContext value={services}>
      <AppStoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppearanceProvider>
                <StatusBar style="light" />
                <ErrorBoundary FallbackComponent={RecoveryScreen} onError={stores.reportError}>
                  <SheetHost>
                    <RootNavigator />
                    {children}
                  </SheetHost>
                </ErrorBoundary>
                <ToastHost />
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppStoresContext>
    </ServicesContext>
  );
}
