import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from './useAction';

/**
 * A `useAction` with an inline error, for a write to a watched record. The response can be lost after the write,
 * so a failure counts as success as soon as the record satisfies `isApplied`.
 *
 * @param {object} options
 * @param {?object} options.record The record of this render.
 * @param {() => ?object} options.getLatestRecord Reads the store, because the component may have unmounted.
 * @param {(change: any) => Promise<void>} options.sendChange Receives the argument of `run`.
 * @param {(record: object, change: any) => boolean} options.isApplied
 * @param {() => void} [options.onApplied]
 * @param {Record<string, string>} [options.messages] Rewords error codes.
 */
export function useRecordChange({ record, getLatestRecord, sendChange, isApplied, onApplied, messages }) {
  const [lastChange, setLastChange] = useState();

  const action = useAction(
    async (change) => {
      setLastChange(change);
      try {
        await sendChange(change);
      } catch (error) {
        const latestRecord = getLatestRecord();
        if (!latestRecord || !isApplied(latestRecord, change)) throw error;
      }
      onApplied?.();
    },
    { isErrorInline: true, messages },
  );

  const isAppliedAfterError = Boolean(action.error && record && isApplied(record, lastChange));
  const resolveError = useEffectEvent(() => {
    action.clearError();
    onApplied?.();
  });
  useEffect(() => {
    if (isAppliedAfterError) resolveError();
  }, [isAppliedAfterError]);

  return action;
}
