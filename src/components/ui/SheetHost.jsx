import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import {
  HomeClockContext,
  ScreenHomeNameContext,
  TenancyContext,
  TenantStoresContext,
} from '../../context/AppContext';
import { ConfirmContext } from '../../context/ConfirmContext';

const HOST_NAME = 'sheets';

/** A portal's children lose each context that is provided below SheetHost, so SheetPortal provides it again. */
const FORWARDED_CONTEXTS = [
  TenantStoresContext,
  TenancyContext,
  HomeClockContext,
  ScreenHomeNameContext,
  ConfirmContext,
  NavigationContext,
  NavigationRouteContext,
];

const useOpenSheets = create(() => ({ ids: [] }));

/**
 * Draws sheets above `children`, which it hides from screen readers while one is open. A native Modal would cover
 * toasts, and iOS can neither present a dialog beside one nor dismiss one while an image picker is closing.
 */
export function SheetHost({ children }) {
  const hasOpenSheet = useOpenSheets(({ ids }) => ids.length > 0);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.screens}>
        {children}
      </View>
      <PortalHost name={HOST_NAME} />
    </PortalProvider>
  );
}

/** Renders `children` in SheetHost. Screen readers reach only the sheet that opened last. */
export function SheetPortal({ children }) {
  const id = useId();
  const isTopmost = useOpenSheets(({ ids }) => ids.at(-1) === id);

  useLayoutEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
  }, [id]);

  let content = children;
  for (const Context of FORWARDED_CONTEXTS) content = <Context value={use(Context)}>{content}</Context>;
  return (
    <Portal hostName={HOST_NAME}>
      <View key={id} aria-hidden={!isTopmost} collapsable={false} style={StyleSheet.absoluteFill}>
        {content}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
