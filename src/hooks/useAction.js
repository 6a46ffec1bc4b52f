import { useRef, useState } from 'react';
import { useAppStores, useScreenHomeName } from '../context/AppContext';
import { showErrorToast } from '../services/toasts';
import { getErrorMessage } from '../utils/errorMessages';
import { useMountedRef } from './useMountedRef';

/**
 * Wraps an async action: ignores a second press while it runs, and reports a failure. The failure is a toast,
 * unless `isErrorInline` and the component is still there to show `errorMessage`.
 */
export function useAction(performAction, { isErrorInline = false, messages } = {}) {
  const { reportError } = useAppStores();
  const homeName = useScreenHomeName();
  const isMounted = useMountedRef();
  const isRunning = useRef(false);
  const [state, setState] = useState({ isPending: false, error: null });

  async function runAction(...parameters) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isPending: true, error: null });
    try {
      await performAction(...parameters);
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error });
      reportError(error);
      if (!isErrorInline || !isMounted.current) showErrorToast(error, messages, homeName);
    } finally {
      isRunning.current = false;
    }
  }

  return {
    ...state,
    run: runAction,
    errorMessage: state.error && getErrorMessage(state.error, messages),
    clearError: () => setState((current) => ({ ...current, error: null })),
  };
}
