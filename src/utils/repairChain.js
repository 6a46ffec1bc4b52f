import { CLOSED_REQUEST_STATUSES } from '../../functions/domain/requests';
import { t } from '../../functions/domain/translation';

/** A queued request has the phone's time, which may be behind the server's, so it always sorts last. */
const compareRequests = (left, right) =>
  Number(Boolean(left.isQueued)) - Number(Boolean(right.isQueued)) ||
  left.createdAt - right.createdAt ||
  left.id.localeCompare(right.id);

/**
 * Returns `request` and every one of `candidates` that `previousRequestId` connects to it, oldest first. The
 * links may branch, form a cycle or name a deleted request. Of two candidates with one id, the later is used.
 */
export function listRepairChain(request, candidates) {
  const requests = [...new Map([request, ...candidates].map((entry) => [entry.id, entry])).values()];
  const chainIds = new Set([request.id]);
  // A Set's iterator also visits the ids that the loop adds.
  for (const chainId of chainIds) {
    for (const { id, previousRequestId } of requests) {
      if (previousRequestId === chainId) chainIds.add(id);
      if (id === chainId && previousRequestId) chainIds.add(previousRequestId);
    }
  }
  return requests.filter(({ id }) => chainIds.has(id)).sort(compareRequests);
}

/** Returns the id that a request of `chain` links to and that is not in `chain`. There is at most one. */
export const findMissingRequestId = (chain) =>
  chain
    .map(({ previousRequestId }) => previousRequestId)
    .find((previousId) => previousId && !chain.some(({ id }) => id === previousId));

/** Returns the newest request of `chain` that is queued or open. */
export const findOpenRequest = (chain) =>
  chain.findLast(({ status }) => !CLOSED_REQUEST_STATUSES.includes(status));

export function getChainLabel(chain, request) {
  if (!request.previousRequestId) return t('Original request');
  const followUps = chain.filter(({ previousRequestId }) => previousRequestId);
  return followUps.length === 1
    ? t('Follow-up')
    : t('Follow-up {{number}}', { number: followUps.indexOf(request) + 1 });
}
