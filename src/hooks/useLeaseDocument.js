import { useStore } from 'zustand';
import { useTenancy, useTenantStores } from '../context/AppContext';
import { selectLeaseDocument } from '../stores/queries/selectors';

/** Returns this home's lease document, which the lease file store watches. See `selectLeaseDocument`. */
export function useLeaseDocument() {
  const tenancy = useTenancy();
  return useStore(useTenantStores().queries, (state) => selectLeaseDocument(state, tenancy));
}
