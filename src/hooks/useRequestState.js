import { describeRequestState } from '../utils/requestPresentation';
import { useDelivery } from './useOutbox';

/** Returns the `label` and `tone` of a stored request's status, or of a queued request's delivery. */
export function useRequestState(request) {
  const { label } = useDelivery(request?.id);
  return request?.isQueued ? { label } : request && describeRequestState(request);
}
