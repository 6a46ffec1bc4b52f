import { useTenancy } from '../context/AppContext';
import { getLatestRentQuery, getUnpaidChargesQuery } from '../services/queries';
import { useQuery } from './useQuery';

export const useUnpaidCharges = () => useQuery(getUnpaidChargesQuery(useTenancy().id));

export const useLatestRent = () => useQuery(getLatestRentQuery(useTenancy().id));
