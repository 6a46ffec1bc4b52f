import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTenantStores } from '../context/AppContext';
import { getAutopayQuery } from '../services/queries';
import { selectQueryData } from '../stores/queries/selectors';
import { useTenancies } from './useHomes';

function selectTenancyIds(state, tenancies, methodId) {
  const results = tenancies.map(({ id }) => selectQueryData(state, getAutopayQuery(id)));
  if (results.includes(undefined)) return undefined;
  return results
    .flat()
    .filter((autopay) => autopay.enabled && autopay.methodId === methodId)
    .map(({ tenancyId }) => tenancyId);
}

/** Lists the tenancies whose autopay uses `methodId`. Returns undefined until every home's autopay has loaded. */
export function useAutopayTenancyIds(methodId) {
  const { queries } = useTenantStores();
  const tenancies = useTenancies().data;
  useEffect(() => {
    const stopFunctions = tenancies.map(({ id }) => queries.watchQuery(getAutopayQuery(id)));
    return () => stopFunctions.forEach((stopSubscription) => stopSubscription());
  }, [queries, tenancies]);
  return useStore(
    queries,
    useShallow((state) => selectTenancyIds(state, tenancies, methodId)),
  );
}
