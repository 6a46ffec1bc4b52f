import { useMemo } from 'react';
import { useTenancy } from '../context/AppContext';
import { getOpenRequestsQuery } from '../services/queries';
import { toQueuedRequest } from '../utils/requestPresentation';
import { useOutboxItems } from './useOutbox';
import { useFocusedQuery } from './useQuery';

/** Lists queued requests first, then open ones by their latest activity. */
export function useOpenRequests({ includesRefused = true } = {}) {
  const tenancy = useTenancy();
  const result = useFocusedQuery(getOpenRequestsQuery(tenancy.id));
  const queuedItems = useOutboxItems(
    (item) =>
      item.kind === 'request' && item.tenancyId === tenancy.id && (includesRefused || !item.refusalCode),
  );
  const data = useMemo(() => {
    if (!result.data && queuedItems.length === 0) return undefined;
    const sentRequests = [...(result.data ?? [])].sort((left, right) => right.updatedAt - left.updatedAt);
    const unsentItems = queuedItems.filter((item) => !sentRequests.some(({ id }) => id === item.id));
    return [...unsentItems.map(toQueuedRequest).reverse(), ...sentRequests];
  }, [result.data, queuedItems]);
  return { ...result, data };
}
