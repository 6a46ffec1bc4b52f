import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppStores, useDevice } from '../context/AppContext';
import { useColors, useIsMotionReduced } from '../context/AppearanceContext';
import { getRouteForLink } from './links';

const Stack = createNativeStackNavigator();

// Screens are told apart by the record they show, so a link to another record opens a new screen.
const getScreenId = ({ params }) => params?.requestId ?? params?.paymentId ?? params?.documentId;

/**
 * A stack of `screens`, keyed by route name. A pending link opens as soon as a stack has its screen, and
 * `prepareLink(link)` returns whether it may. `onReady` receives the navigation container.
 */
export function AppStack({ screens, prepareLink = () => true, onReady }) {
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  const { openLink } = useAppStores();
  const pendingLink = useDevice((state) => state.pendingLink);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  const followLink = useEffectEvent((link) => {
    const route = getRouteForLink(link);
    if (route && !screens[route.name]) return;
    openLink(null);
    if (route && prepareLink(link)) navigationRef.navigate(route.name, route.params, { pop: true });
  });
  useEffect(() => {
    if (isReady && pendingLink) followLink(pendingLink);
  }, [isReady, pendingLink]);

  function handleReady() {
    setIsReady(true);
    onReady?.(navigationRef);
  }

  const baseTheme = colors.isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={handleReady}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} getId={getScreenId} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
