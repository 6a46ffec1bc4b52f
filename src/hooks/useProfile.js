import { useTenantStores } from '../context/AppContext';
import { getDocumentQuery } from '../services/queries';
import { useQuery } from './useQuery';

export const useProfile = () => useQuery(getDocumentQuery('tenants', useTenantStores().uid));
