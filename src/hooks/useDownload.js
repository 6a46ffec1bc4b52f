import { useEffect, useEffectEvent, useRef } from 'react';
import { useTenantStores } from '../context/AppContext';
import { useAsyncValue } from './useAsyncValue';
import { useIsOffline } from './useIsOffline';

/** Like `useAsyncValue`, and loads again after each reconnection if the load has failed or goes on to fail. */
export function useDownload(key, loadValue) {
  const { reportError } = useTenantStores();
  const result = useAsyncValue(key, () =>
    loadValue().catch((error) => {
      reportError(error);
      throw error;
    }),
  );
  const isOffline = useIsOffline();
  const isRetryDue = useRef(false);
  const reload = useEffectEvent(result.reload);

  useEffect(() => {
    if (isOffline) {
      isRetryDue.current = true;
    } else if (result.error && isRetryDue.current) {
      isRetryDue.current = false;
      reload();
    }
  }, [isOffline, result.error]);

  return result;
}
