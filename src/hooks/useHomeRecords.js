import { useTenancy, useTenantStores } from '../context/AppContext';
import {
  getAutopayQuery,
  getDocumentQuery,
  getInsurancePolicyQuery,
  getLatestRentQuery,
  getPaymentMethodsQuery,
  getUnpaidChargesQuery,
} from '../services/queries';
import { useQuery } from './useQuery';

export const useProfile = () => useQuery(getDocumentQuery('tenants', useTenantStores().uid));

export const useUnit = () => useQuery(getDocumentQuery('units', useTenancy().unitId));

function usePropertyDocument(collectionName) {
  const unit = useUnit();
  const result = useQuery(getDocumentQuery(collectionName, unit.data?.propertyId));
  if (unit.data === undefined) return unit;
  return unit.data?.propertyId ? result : { ...result, data: null };
}

export const useLandlordContact = () => usePropertyDocument('landlordContacts');

export const usePaymentSettings = () => usePropertyDocument('paymentSettings');

export const useUnpaidCharges = () => useQuery(getUnpaidChargesQuery(useTenancy().id));

export const useLatestRent = () => useQuery(getLatestRentQuery(useTenancy().id));

export const usePaymentMethods = () => useQuery(getPaymentMethodsQuery(useTenantStores().uid));

/** `data` is the query's only result, or null if it has none. */
function useOptionalRecord(query) {
  const result = useQuery(query);
  return { ...result, data: result.data && (result.data[0] ?? null) };
}

export const useAutopay = () => useOptionalRecord(getAutopayQuery(useTenancy().id));

export const useInsurancePolicy = () => useOptionalRecord(getInsurancePolicyQuery(useTenancy().id));

/** Returns the names that head a record or a payment. */
export function useParties() {
  const unit = useUnit().data;
  const contact = useLandlordContact().data;
  const property = usePropertyDocument('properties').data;
  return {
    tenantName: useProfile().data?.fullName,
    landlordName: contact?.name ?? property?.name,
    unitLabel: unit?.label,
    addressLine: unit?.addressLine,
  };
}
