import { useStore } from 'zustand';
import { useDevice, useTenantStores } from '../context/AppContext';
import { isServerUnreachable } from '../stores/queries/selectors';

/** True with no connection, and also when the phone is connected but Firestore does not answer. */
export function useIsOffline() {
  const { queries, uid } = useTenantStores();
  const isOnline = useDevice((state) => state.isOnline);
  const isUnreachable = useStore(queries, (state) => isServerUnreachable(state, uid));
  return !isOnline || isUnreachable;
}
