import { useTenancy } from '../context/AppContext';
import { getPaymentsQuery } from '../services/queries';
import { useQuery } from './useQuery';

/** Lists the home's newest payments, newest first. The list is empty until it has loaded. */
export const useRecentPayments = () =>
  useQuery(getPaymentsQuery(useTenancy().id), { allowsPartial: true }).data ?? [];
