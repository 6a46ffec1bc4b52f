import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTenancy, useTenantStores } from '../context/AppContext';
import { getOpenRequestsQuery } from '../services/queries';
import { describeDelivery, toQueuedRequest } from '../utils/requestPresentation';
import { useIsOffline } from './useIsOffline';
import { useQuery } from './useQuery';

export function useOutboxItems(predicate) {
  return useStore(
    useTenantStores().outbox,
    useShallow(({ items }) => items.filter(predicate)),
  );
}

export function useDelivery(itemId) {
  const delivery = useStore(useTenantStores().outbox, ({ deliveries }) => deliveries[itemId]);
  const isOffline = useIsOffline();
  return { isSending: delivery === 'sending' && !isOffline, ...describeDelivery(delivery, isOffline) };
}

/** Lists queued requests first, then open ones by their latest activity. */
export function useOpenRequests() {
  const tenancy = useTenancy();
  const result = useQuery(getOpenRequestsQuery(tenancy.id));
  const queuedItems = useOutboxItems((item) => item.kind === 'request' && item.tenancyId === tenancy.id);
  const data = useMemo(() => {
    if (!result.data && queuedItems.length === 0) return undefined;
    const sentRequests = [...(result.data ?? [])].sort((left, right) => right.updatedAt - left.updatedAt);
    const unsentItems = queuedItems.filter((item) => !sentRequests.some(({ id }) => id === item.id));
    return [...unsentItems.map(toQueuedRequest).reverse(), ...sentRequests];
  }, [result.data, queuedItems]);
  return { ...result, data };
}
