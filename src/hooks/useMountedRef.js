import { useEffect, useRef } from 'react';

/** `current` tells asynchronous work whether the component that started it is still mounted. */
export function useMountedRef() {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}
