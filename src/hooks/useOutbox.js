import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTenantStores } from '../context/AppContext';
import { selectDeliveryStatus } from '../stores/outbox/outboxSelectors';
import { describeDelivery } from '../utils/deliveryPresentation';
import { useIsOffline } from './useIsOffline';

export function useOutboxItems(predicate) {
  return useStore(
    useTenantStores().outbox,
    useShallow(({ items }) => items.filter(predicate)),
  );
}

export function useDelivery(itemId) {
  const isOffline = useIsOffline();
  const status = useStore(useTenantStores().outbox, (state) =>
    selectDeliveryStatus(state, itemId, isOffline),
  );
  return { isSending: status === 'sending', ...describeDelivery(status) };
}
