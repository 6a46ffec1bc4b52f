import { getMonth } from '../../functions/domain/autopayPlan';
import { useApi, useTenancy } from '../context/AppContext';
import { useAutopayChange } from './useAutopayChange';

/** Returns the action that skips or restores a run. Its `run` takes `{ runDate, isSkipped }`. */
export function useAutopaySkip() {
  const api = useApi();
  const tenancyId = useTenancy().id;
  return useAutopayChange({
    sendChange: (change) => api.setAutopaySkipped({ tenancyId, ...change }),
    isApplied: ({ nextRunDate, skippedMonth }, { runDate, isSkipped }) =>
      nextRunDate === runDate && (skippedMonth === getMonth(runDate)) === isSkipped,
  });
}
