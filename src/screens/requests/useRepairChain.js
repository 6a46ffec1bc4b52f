import { useTenancy } from '../../context/AppContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOutboxItems } from '../../hooks/useOutbox';
import { useQuery } from '../../hooks/useQuery';
import { getDocumentQuery, getFollowUpsQuery } from '../../services/queries';
import { findMissingRequestId, listRepairChain } from '../../utils/repairChain';
import { toQueuedRequest } from '../../utils/requestPresentation';

/** Watches the chain of `request`: the home's follow-ups, queued ones included, and the request that began it. */
export function useRepairChain(request) {
  const tenancyId = useTenancy().id;
  const isOffline = useIsOffline();
  const followUpsResult = useQuery(getFollowUpsQuery(tenancyId), { allowsPartial: true });
  const queuedItems = useOutboxItems((item) => item.kind === 'request' && item.tenancyId === tenancyId);
  const partialChain = listRepairChain(request, [
    ...queuedItems.map(toQueuedRequest),
    ...(followUpsResult.data ?? []),
  ]);
  const originalResult = useQuery(
    getDocumentQuery('maintenanceRequests', findMissingRequestId(partialChain)),
  );
  const hasFailed = followUpsResult.hasFailed || originalResult.hasFailed;
  return {
    chain: originalResult.data ? listRepairChain(originalResult.data, partialChain) : partialChain,
    hasDeletedRequest: originalResult.data === null,
    isLoading: !followUpsResult.data && !hasFailed && !isOffline,
    hasFailed,
  };
}
