import { useTenantStores } from '../context/AppContext';
import { getPaymentMethodsQuery } from '../services/queries';
import { useQuery } from './useQuery';

export const usePaymentMethods = () => useQuery(getPaymentMethodsQuery(useTenantStores().uid));
