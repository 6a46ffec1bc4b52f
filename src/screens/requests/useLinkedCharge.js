import { useTenancy } from '../../context/AppContext';
import { useQuery } from '../../hooks/useQuery';
import { getDocumentQuery } from '../../services/queries';
import { isRefusal } from '../../utils/errors';

/** Watches a question's charge. `isRemoved` is true once it is deleted or belongs to another tenancy. */
export function useLinkedCharge(chargeId) {
  const tenancyId = useTenancy().id;
  const { data, error } = useQuery(getDocumentQuery('charges', chargeId));
  const isRemoved = isRefusal(error) || (data !== undefined && data?.tenancyId !== tenancyId);
  return { charge: isRemoved ? null : data, isRemoved };
}
