import { useTenancy } from '../context/AppContext';
import { getInsurancePolicyQuery } from '../services/queries';
import { useOptionalRecord } from './useOptionalRecord';

export const useInsurancePolicy = () => useOptionalRecord(getInsurancePolicyQuery(useTenancy().id));
