import { findMissingRequestId, findOpenRequest, listRepairChain } from '../../src/utils/repairChain';

const createRequests = (previousIdsById) =>
  Object.entries(previousIdsById).map(([id, previousRequestId], index) => ({
    id,
    previousRequestId,
    createdAt: index,
    status: 'resolved',
  }));

const listIds = (chain) => chain.map(({ id }) => id);

test.each([
  ['a line', { a: null, b: 'a', c: 'b' }],
  ['several follow-ups of one request', { a: null, b: 'a', c: 'a' }],
  ['a cycle', { a: 'c', b: 'a', c: 'b' }],
  ['a request that links to itself', { a: 'a', b: 'a', c: 'b' }],
  ['follow-ups of a deleted request', { a: 'deleted', b: 'deleted', c: 'b' }],
])('every request of %s gives the same chain, oldest first', (_, previousIdsById) => {
  const requests = createRequests(previousIdsById);
  const candidates = [...requests, ...createRequests({ x: null, y: 'x' })].reverse();
  for (const request of requests) {
    expect(listIds(listRepairChain(request, candidates))).toEqual(['a', 'b', 'c']);
  }
});

test('a queued follow-up is last when the phone’s clock is behind', () => {
  const [original, followUp] = createRequests({ a: null, b: 'a' });
  expect(listIds(listRepairChain(original, [{ ...followUp, createdAt: -1, isQueued: true }]))).toEqual([
    'a',
    'b',
  ]);
});

test('a stored request replaces its queued version', () => {
  const [original, followUp] = createRequests({ a: null, b: 'a' });
  expect(listRepairChain(original, [{ ...followUp, isQueued: true }, followUp])).toEqual([
    original,
    followUp,
  ]);
});

test('a link to a deleted request is reported', () => {
  expect(findMissingRequestId(createRequests({ b: 'a', c: 'b' }))).toBe('a');
});

test('a request with an unknown status counts as open', () => {
  expect(findOpenRequest([{ status: 'waiting_for_parts' }, { status: 'cancelled' }])).toEqual({
    status: 'waiting_for_parts',
  });
});
