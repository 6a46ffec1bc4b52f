import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, TRANSITION_MS } from '../theme/tokens';
import { useDevice } from './AppContext';

const ColorsContext = createContext(LIGHT_PALETTE);
const ReducedMotionContext = createContext(false);

const styleSheetsByPalette = new Map([LIGHT_PALETTE, DARK_PALETTE].map((colors) => [colors, new WeakMap()]));

export function AppearanceProvider({ children }) {
  const appearance = useDevice((state) => state.appearance);
  const systemScheme = useColorScheme();
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ColorsContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ColorsContext>
  );
}

export const useColors = () => use(ColorsContext);

export const useIsMotionReduced = () => use(ReducedMotionContext);

export const useTransitionMs = () => (useIsMotionReduced() ? 0 : TRANSITION_MS);

/** Builds `buildStyles(colors)` once per palette, for all instances of a component. */
export function useStyles(buildStyles) {
  const colors = useColors();
  const styleSheets = styleSheetsByPalette.get(colors);
  if (!styleSheets.has(buildStyles)) styleSheets.set(buildStyles, StyleSheet.create(buildStyles(colors)));
  return styleSheets.get(buildStyles);
}
