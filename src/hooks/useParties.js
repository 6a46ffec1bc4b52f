import { useProfile } from './useProfile';
import { useLandlordContact, useProperty, useUnit } from './useProperty';

/** Returns the names that head a record or a payment. */
export function useParties() {
  const unit = useUnit().data;
  const contact = useLandlordContact().data;
  const property = useProperty().data;
  return {
    tenantName: useProfile().data?.fullName,
    landlordName: contact?.name ?? property?.name,
    unitLabel: unit?.label,
    addressLine: unit?.addressLine,
  };
}
