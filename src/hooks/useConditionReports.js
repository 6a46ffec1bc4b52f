import { useTenancy } from '../context/AppContext';
import { getConditionReportsQuery } from '../services/queries';
import { useQuery } from './useQuery';

/** Watches the home's sent reports, in no order. The result and `options` are those of `useQuery`. */
export const useConditionReports = (options) => useQuery(getConditionReportsQuery(useTenancy().id), options);
