import { useTenancy } from '../context/AppContext';
import { getDocumentQuery } from '../services/queries';
import { useQuery } from './useQuery';

/** `data` is null if the tenancy names no unit, or one that does not exist. */
export function useUnit() {
  const { unitId } = useTenancy();
  const result = useQuery(getDocumentQuery('units', unitId));
  return unitId ? result : { ...result, data: null };
}

function usePropertyDocument(collectionName) {
  const unit = useUnit();
  const result = useQuery(getDocumentQuery(collectionName, unit.data?.propertyId));
  if (unit.data === undefined) return unit;
  return unit.data?.propertyId ? result : { ...result, data: null };
}

export const useProperty = () => usePropertyDocument('properties');

export const useLandlordContact = () => usePropertyDocument('landlordContacts');

export const usePaymentSettings = () => usePropertyDocument('paymentSettings');
