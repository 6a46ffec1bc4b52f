import { useTenancy } from '../context/AppContext';
import { getAutopayQuery } from '../services/queries';
import { useOptionalRecord } from './useOptionalRecord';

export const useAutopay = () => useOptionalRecord(getAutopayQuery(useTenancy().id));
