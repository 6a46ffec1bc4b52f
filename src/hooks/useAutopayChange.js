import { useEffect, useEffectEvent, useState } from 'react';
import { useTenancy, useTenantStores } from '../context/AppContext';
import { getAutopayQuery } from '../services/queries';
import { selectQueryData } from '../stores/queries/selectors';
import { useAction } from './useAction';
import { useAutopay } from './useAutopay';

/**
 * A `useAction` with an inline error, for a write to the autopay record. The response can be lost after the write,
 * so a failure counts as success as soon as the record satisfies `isApplied`.
 *
 * @param {object} options
 * @param {(change: any) => Promise<void>} options.sendChange Receives the argument of `run`.
 * @param {(autopay: object, change: any) => boolean} options.isApplied
 * @param {() => void} [options.onApplied]
 * @param {Record<string, string>} [options.messages] Rewords error codes.
 */
export function useAutopayChange({ sendChange, isApplied, onApplied, messages }) {
  const { queries } = useTenantStores();
  const query = getAutopayQuery(useTenancy().id);
  const autopay = useAutopay().data;
  const [lastChange, setLastChange] = useState();

  const action = useAction(
    async (change) => {
      setLastChange(change);
      try {
        await sendChange(change);
      } catch (error) {
        // Reads the store, because the component may have unmounted meanwhile.
        const latestAutopay = selectQueryData(queries.getState(), query)?.[0];
        if (!latestAutopay || !isApplied(latestAutopay, change)) throw error;
      }
      onApplied?.();
    },
    { isErrorInline: true, messages },
  );

  const isAppliedAfterError = Boolean(action.error && autopay && isApplied(autopay, lastChange));
  const resolveError = useEffectEvent(() => {
    action.clearError();
    onApplied?.();
  });
  useEffect(() => {
    if (isAppliedAfterError) resolveError();
  }, [isAppliedAfterError]);

  return action;
}
