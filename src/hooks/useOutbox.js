import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTenantStores } from '../context/AppContext';
import { describeDelivery } from '../utils/requestPresentation';
import { useIsOffline } from './useIsOffline';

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
