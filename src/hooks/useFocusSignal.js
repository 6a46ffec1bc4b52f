import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Returns `getFocusSignal()`, whose `AbortSignal` aborts when the screen next loses focus or unmounts. */
export function useFocusSignal() {
  const controller = useRef(null);
  useFocusEffect(
    useCallback(() => {
      controller.current = new AbortController();
      return () => controller.current.abort();
    }, []),
  );
  return () => controller.current.signal;
}
