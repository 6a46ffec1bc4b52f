import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * Like zustand's `useStore`, for a `getSnapshot` that reads one or two stores. While another screen covers
 * this one, their changes do not render it. It catches up when it regains focus.
 */
export function useFocusedStore(getSnapshot, firstStore, secondStore) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange) => {
      const notifyIfFocused = () => navigation.isFocused() && onChange();
      const stopFunctions = [
        navigation.addListener('focus', onChange),
        firstStore.subscribe(notifyIfFocused),
        secondStore?.subscribe(notifyIfFocused),
      ];
      return () => stopFunctions.forEach((stopSubscription) => stopSubscription?.());
    },
    [navigation, firstStore, secondStore],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
