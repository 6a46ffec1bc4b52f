import { useTenancy, useTenantStores } from '../context/AppContext';
import { getAutopayQuery } from '../services/queries';
import { selectQueryData } from '../stores/queries/selectors';
import { useAutopay } from './useAutopay';
import { useRecordChange } from './useRecordChange';

/** A `useRecordChange` for the home's autopay record. */
export function useAutopayChange(options) {
  const { queries } = useTenantStores();
  const query = getAutopayQuery(useTenancy().id);
  return useRecordChange({
    record: useAutopay().data,
    getLatestRecord: () => selectQueryData(queries.getState(), query)?.[0],
    ...options,
  });
}
