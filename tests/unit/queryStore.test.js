import {
  getClosedRequestsQuery,
  getDocumentQuery,
  getDocumentsQuery,
  getLatestRentQuery,
  getOpenRequestsQuery,
  getUnpaidChargesQuery,
} from '../../src/services/queries';
import { getBackoffDelayMs } from '../../src/stores/backoff';
import { createDocuments, openQueryStore, TENANCY_ID } from '../support/queryStore';

const allDocuments = getDocumentsQuery(TENANCY_ID);
const sharedDocuments = getDocumentsQuery(TENANCY_ID, 'shared');
const search = { ...allDocuments, limit: 10_000 };
const openRequests = getOpenRequestsQuery(TENANCY_ID);
const closedRequests = getClosedRequestsQuery(TENANCY_ID);
const requestDetail = getDocumentQuery('maintenanceRequests', 'r1');
const unpaidCharges = getUnpaidChargesQuery(TENANCY_ID);
const latestRent = getLatestRentQuery(TENANCY_ID);
const rent = { id: 'c1', kind: 'rent', amountCents: 120_000, dueDate: '2027-01-01', status: 'open' };

let cache;
beforeEach(async () => {
  jest.useFakeTimers();
  cache = await openQueryStore();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('one copy of each record', () => {
  test('a change that a list receives reaches a detail that is no longer watched', async () => {
    await cache.visitQuery(requestDetail, { id: 'r1', status: 'scheduled', scheduledFor: 1000 });
    cache.watchWithSnapshot(openRequests, [{ id: 'r1', status: 'scheduled', scheduledFor: 2000 }]);
    expect(cache.readData(requestDetail).scheduledFor).toBe(2000);
  });

  test('an unchanged record keeps its identity', () => {
    cache.watchWithSnapshot(allDocuments, createDocuments(1));
    const [document] = cache.readData(allDocuments);
    cache.sendSnapshot(allDocuments, createDocuments(2));
    expect(cache.readData(allDocuments)[1]).toBe(document);
  });

  test('a live list holds only its page', async () => {
    await cache.visitQuery(search, createDocuments(20));
    cache.watchWithSnapshot(allDocuments, createDocuments(20).slice(0, 12));
    expect(cache.readIds(allDocuments)).toHaveLength(12);
  });

  test('offline, a list holds every cached match in its order', async () => {
    const [newest, middle, oldest] = createDocuments(3);
    await cache.visitQuery(getDocumentQuery('documents', 'd1'), oldest);
    await cache.visitQuery(getDocumentQuery('documents', 'd2'), { ...middle, tenancyId: 'another' });
    cache.watchWithSnapshot({ ...allDocuments, limit: 1 }, [newest]);
    cache.getListener(allDocuments).onUnreachable();
    expect(cache.readIds(allDocuments)).toEqual(['d3', 'd1']);
  });

  test('a filter that never loaded shows what another list has cached', async () => {
    await cache.visitQuery(allDocuments, createDocuments(1));
    expect(cache.readIds(sharedDocuments, { allowsPartial: true })).toEqual(['d1']);
  });

  test('unpaid charges that never loaded are not guessed from another list', () => {
    cache.watchWithSnapshot(latestRent, [rent]);
    expect(cache.readData(unpaidCharges)).toBeUndefined();
  });

  test('an empty result differs from one that never loaded', async () => {
    await cache.visitQuery(sharedDocuments, []);
    const restarted = await cache.restartStore();
    expect(restarted.readData(sharedDocuments)).toEqual([]);
    expect(restarted.readData(allDocuments, { allowsPartial: true })).toBeUndefined();
  });
});

describe('a record that leaves a result', () => {
  test('is removed from other lists and from its detail', async () => {
    const detail = getDocumentQuery('documents', 'd1');
    await cache.visitQuery(sharedDocuments, createDocuments(1));
    await cache.visitQuery(detail, createDocuments(1)[0]);
    cache.watchWithSnapshot(allDocuments, []);
    const restarted = await cache.restartStore();
    expect(restarted.readData(sharedDocuments)).toEqual([]);
    expect(restarted.readData(detail)).toBeUndefined();
  });

  test('is removed when its document listener finds nothing', async () => {
    await cache.visitQuery(allDocuments, createDocuments(2));
    cache.watchWithSnapshot(getDocumentQuery('documents', 'd1'), null);
    expect(cache.readIds(allDocuments)).toEqual(['d2']);
  });

  test('is removed if it was deleted while the app was closed', async () => {
    await cache.visitQuery(search, createDocuments(14));
    const restarted = await cache.restartStore();
    const remainingDocuments = createDocuments(14).filter(({ id }) => id !== 'd5');
    await restarted.visitQuery(allDocuments, remainingDocuments.slice(0, 12));
    expect(restarted.readIds(allDocuments)).toEqual(remainingDocuments.map(({ id }) => id));
  });

  test('stays if a newer record pushed it off the page', async () => {
    await cache.visitQuery(allDocuments, createDocuments(12));
    await cache.visitQuery(allDocuments, createDocuments(13).slice(0, 12));
    expect(cache.readIds(allDocuments)).toContain('d1');
  });

  test('stays on its open detail while it moves to another list', () => {
    cache.watchWithSnapshot(requestDetail, { id: 'r1', status: 'scheduled' });
    cache.watchWithSnapshot(openRequests, [{ id: 'r1', status: 'scheduled' }]);
    cache.sendSnapshot(openRequests, []);
    expect(cache.readData(requestDetail)).toMatchObject({ id: 'r1' });
  });

  test.each([
    ['open', 'closed'],
    ['closed', 'open'],
  ])('moves between lists when the %s list hears before the %s one', async (...listNames) => {
    const snapshots = {
      open: [openRequests, []],
      closed: [closedRequests, [{ id: 'r1', status: 'resolved' }]],
    };
    cache.watchWithSnapshot(openRequests, [{ id: 'r1', status: 'scheduled' }]);
    cache.watchWithSnapshot(closedRequests, []);
    listNames.forEach((name) => cache.sendSnapshot(...snapshots[name]));
    const restarted = await cache.restartStore();
    expect([restarted.readIds(openRequests), restarted.readIds(closedRequests)]).toEqual([[], ['r1']]);
  });

  test('is still the latest rent once it is paid', async () => {
    cache.watchWithSnapshot(unpaidCharges, [rent]);
    cache.watchWithSnapshot(latestRent, [rent]);
    cache.sendSnapshot(unpaidCharges, []);
    cache.sendSnapshot(latestRent, [{ ...rent, status: 'paid' }]);
    const restarted = await cache.restartStore();
    expect([restarted.readIds(unpaidCharges), restarted.readIds(latestRent)]).toEqual([[], ['c1']]);
  });

  test('takes its file once every live list has lost it', () => {
    cache.fileUrls.add('media://d1');
    cache.watchWithSnapshot(allDocuments, createDocuments(1));
    cache.watchWithSnapshot(sharedDocuments, createDocuments(1));
    cache.sendSnapshot(allDocuments, []);
    cache.sendSnapshot(sharedDocuments, []);
    expect([...cache.fileUrls]).toEqual([]);
  });

  test('leaves a file that another document uses', () => {
    cache.fileUrls.add('media://lease');
    const documents = createDocuments(2, { fileUrl: 'media://lease' });
    cache.watchWithSnapshot(allDocuments, documents);
    cache.sendSnapshot(allDocuments, documents.slice(1));
    expect([...cache.fileUrls]).toEqual(['media://lease']);
  });
});

describe('listeners', () => {
  test('a listener narrows again when its widest subscriber leaves', async () => {
    cache.store.watchQuery(allDocuments);
    await cache.visitQuery(search, []);
    expect(cache.getListener(allDocuments).query.limit).toBe(12);
  });

  test('a next page restarts the listener once', async () => {
    cache.store.watchQuery(allDocuments);
    cache.store.watchQuery({ ...allDocuments, limit: 24 })();
    cache.store.watchQuery({ ...allDocuments, limit: 48 });
    await Promise.resolve();
    expect(cache.database.watchQuery.mock.calls.map(([query]) => query.limit)).toEqual([12, 24, 48]);
  });

  test('an error keeps the list', () => {
    cache.watchWithSnapshot(allDocuments, createDocuments(1));
    cache.getListener(allDocuments).onError({ code: 'internal' });
    expect(cache.readIds(allDocuments)).toEqual(['d1']);
  });

  test('an error is reported', () => {
    const error = { code: 'failed-precondition', message: 'The query requires an index' };
    cache.store.watchQuery(allDocuments);
    cache.getListener(allDocuments).onError(error);
    expect(cache.reportError).toHaveBeenCalledWith(error);
  });

  test('a listener that keeps failing waits twice as long each time', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    cache.store.watchQuery(allDocuments);
    const delays = Array.from({ length: 3 }, () => {
      const failedAt = Date.now();
      cache.getListener(allDocuments).onError({ code: 'internal' });
      jest.runOnlyPendingTimers();
      return Date.now() - failedAt;
    });
    expect(delays).toEqual([500, 1000, 2000]);
  });

  test('the longest backoff varies between 30 and 60 seconds', () => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);
    expect([getBackoffDelayMs(20), getBackoffDelayMs(20)]).toEqual([30_000, 60_000]);
  });

  test('a permission refusal asks for an access check', () => {
    cache.store.watchQuery(allDocuments);
    cache.getListener(allDocuments).onError({ code: 'permission-denied' });
    expect(cache.onAccessDenied).toHaveBeenCalledTimes(1);
  });
});
