import { useRef, useState } from 'react';
import { showErrorToast } from '../components/ui/ToastHost';
import { useServices } from '../context/AppContext';
import { getErrorMessage, isExpectedError } from '../utils/errorMessages';

/**
 * Wraps an async action: ignores a second press while it runs, and reports a failure. The failure is a
 * toast unless `isErrorInline`, in which case the screen shows `errorMessage`.
 */
export function useAction(performAction, { isErrorInline = false, messages } = {}) {
  const { crashReporter } = useServices();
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
      if (!isExpectedError(error)) crashReporter.reportError(error);
      if (!isErrorInline) showErrorToast(error, messages);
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
