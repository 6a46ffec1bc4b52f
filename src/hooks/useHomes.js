import { useMemo } from 'react';
import { formatHomeName } from '../../functions/domain/homeName';
import { useTenantStores } from '../context/AppContext';
import { getDocumentQuery, getTenanciesQuery } from '../services/queries';
import { sortTenancies } from '../utils/homes';
import { useQuery } from './useQuery';

/** Lists the tenant's tenancies, the newest active one first. */
export function useTenancies() {
  const result = useQuery(getTenanciesQuery(useTenantStores().uid));
  const data = useMemo(() => result.data && sortTenancies(result.data), [result.data]);
  return { ...result, data };
}

/** Returns the name of one of the tenant's homes, or null if they have no other home to tell it from. */
export function useHomeName(tenancyId) {
  const tenancies = useTenancies().data ?? [];
  const tenancy = tenancies.find(({ id }) => id === tenancyId);
  const unit = useQuery(getDocumentQuery('units', tenancy?.unitId)).data;
  return tenancies.length > 1 && unit ? formatHomeName(unit) : null;
}
