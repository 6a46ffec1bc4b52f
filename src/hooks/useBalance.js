import { useMemo } from 'react';
import { calculateBalance, findNextRent } from '../../functions/domain/balance';
import { mergeCharges } from '../../functions/domain/charges';
import { useTenancy } from '../context/AppContext';
import {
  getLatestRentQuery,
  getRentSizedChargesQuery,
  getUnpaidChargesQuery,
  getUnreconciledChargesQuery,
} from '../services/queries';
import { useToday } from './useClock';
import { useIsOffline } from './useIsOffline';
import { useQuery } from './useQuery';

const NO_CHARGES = [];

/**
 * Watches the home's balance. `data` is a Balance with `nextRent` and the `charges` behind both, and is undefined
 * until they have loaded.
 */
export function useBalance() {
  const tenancy = useTenancy();
  const today = useToday();
  const isOffline = useIsOffline();
  const unpaid = useQuery(getUnpaidChargesQuery(tenancy.id));
  const results = [
    useQuery(getUnreconciledChargesQuery(tenancy.id)),
    useQuery(getLatestRentQuery(tenancy.id)),
    useQuery(getRentSizedChargesQuery(tenancy.id, tenancy.rentAmountCents)),
  ];
  // These three are usually empty, so offline the unpaid charges are shown without one that never loaded.
  const [unreconciled, latestRent, rentSized] = results.map(
    ({ data }) => data ?? (isOffline ? NO_CHARGES : undefined),
  );

  const data = useMemo(() => {
    if (!unpaid.data || !unreconciled || !latestRent || !rentSized) return undefined;
    const balance = calculateBalance(mergeCharges(unpaid.data, unreconciled), today);
    const charges = mergeCharges(unpaid.data, unreconciled, latestRent, rentSized);
    return { ...balance, charges, nextRent: findNextRent({ tenancy, balance, charges, today }) };
  }, [unpaid.data, unreconciled, latestRent, rentSized, tenancy, today]);

  const error = [unpaid, ...results].find((result) => result.error)?.error;
  return { key: unpaid.key, data, hasFailed: Boolean(error), error };
}
