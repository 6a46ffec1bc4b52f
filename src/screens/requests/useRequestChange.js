import { useRef } from 'react';
import { useServices, useTenantStores } from '../../context/AppContext';
import { useRecordChange } from '../../hooks/useRecordChange';
import { getDocumentQuery } from '../../services/queries';
import { selectQueryData } from '../../stores/queries/selectors';

/**
 * A `useRecordChange` for `request`. `sendChange(change, changeId)` gets the same `changeId` for each retry of an
 * equal `change`, so the server applies it once.
 */
export function useRequestChange(request, { sendChange, ...options }) {
  const { createId } = useServices();
  const { queries } = useTenantStores();
  const lastAttempt = useRef(null);
  const query = getDocumentQuery('maintenanceRequests', request.id);

  function getChangeId(change) {
    const key = JSON.stringify([change]);
    if (lastAttempt.current?.key !== key) lastAttempt.current = { key, changeId: createId() };
    return lastAttempt.current.changeId;
  }

  return useRecordChange({
    record: request,
    getLatestRecord: () => selectQueryData(queries.getState(), query),
    sendChange: (change) => sendChange(change, getChangeId(change)),
    ...options,
  });
}
