import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { DialogProvider } from '../components/ui/Dialog';
import { useAppStores, useDevice } from '../context/AppContext';
import { useColors, useIsMotionReduced } from '../context/AppearanceContext';
import { createScreenComponent } from './createScreenComponent';
import { getRouteForLink, openRoute } from './links';

const Stack = createNativeStackNavigator();

// Screens are told apart by the record they show, so a link to another record opens a new screen.
const getScreenId = ({ params }) =>
  params?.requestId ?? params?.chargeId ?? params?.paymentId ?? params?.documentId;

/**
 * A stack of `screens`, keyed by route name, with its own dialog. A pending link waits until the stack has its
 * screen and `isLinkReady(link)`, and then goes to `onLink(navigation, route, link)`. `onReady` receives the
 * navigation container.
 */
export function AppStack({ screens, screenLayout, isLinkReady = () => true, onLink = openRoute, onReady }) {
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  const { openLink } = useAppStores();
  const pendingLink = useDevice((state) => state.pendingLink);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  const components = useMemo(
    () => Object.entries(screens).map(([name, getComponent]) => [name, createScreenComponent(getComponent)]),
    [screens],
  );

  const followLink = useEffectEvent((link) => {
    const route = getRouteForLink(link);
    if (route && !screens[route.name]) return;
    openLink(null);
    if (route) onLink(navigationRef, route, link);
  });
  const readyLink = isReady && pendingLink && isLinkReady(pendingLink) ? pendingLink : null;
  useEffect(() => {
    if (readyLink) followLink(readyLink);
  }, [readyLink]);

  function handleReady() {
    setIsReady(true);
    onReady?.(navigationRef);
  }

  const baseTheme = colors.isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  return (
    <DialogProvider>
      <NavigationContainer ref={navigationRef} theme={theme} onReady={handleReady}>
        <Stack.Navigator
          screenLayout={screenLayout}
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        >
          {components.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} getId={getScreenId} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </DialogProvider>
  );
}
