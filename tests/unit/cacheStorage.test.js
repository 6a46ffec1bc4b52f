import { getDocumentQuery, getDocumentsQuery, getUnpaidChargesQuery } from '../../src/services/queries';
import { createMemoryStorage } from '../support/memoryStorage';
import { createDocuments, openQueryStore, TENANCY_ID } from '../support/queryStore';

const KEY_PREFIX = 'porchlight:user:u1:cache:';
const allDocuments = getDocumentsQuery(TENANCY_ID);
const search = { ...allDocuments, limit: 10_000 };
const unpaidCharges = getUnpaidChargesQuery(TENANCY_ID);
const rent = { id: 'c1', amountCents: 120_000, dueDate: '2027-01-01', status: 'open' };

const getDetailQuery = (id) => getDocumentQuery('documents', id);
const listStoredNames = async ({ asyncStorage }) =>
  (await asyncStorage.getAllKeys()).map((key) => key.slice(KEY_PREFIX.length));

test('a snapshot writes only the records that changed', async () => {
  const cache = await openQueryStore();
  await cache.visitQuery(allDocuments, createDocuments(5));
  const restarted = await cache.restartStore();
  const setItem = jest.spyOn(cache.asyncStorage, 'setItem');
  restarted.watchWithSnapshot(allDocuments, createDocuments(6));
  expect(setItem.mock.calls.map(([key]) => key.slice(KEY_PREFIX.length))).toEqual([
    'record:documents/d6',
    `result:${allDocuments.key}`,
  ]);
});

test('a full disk leaves the data on screen', async () => {
  const cache = await openQueryStore({ asyncStorage: createMemoryStorage([], { capacity: 10 }) });
  await cache.visitQuery(allDocuments, createDocuments(1));
  expect(cache.readIds(allDocuments)).toEqual(['d1']);
});

test.each(['not json', '{"version":1,"value":5}', '{"version":1,"value":null}'])(
  'a result whose record is stored as %j reads as never loaded',
  async (value) => {
    const cache = await openQueryStore();
    await cache.visitQuery(unpaidCharges, [rent]);
    await cache.asyncStorage.setItem(`${KEY_PREFIX}record:charges/c1`, value);
    expect((await cache.restartStore()).readData(unpaidCharges)).toBeUndefined();
  },
);

describe('limits', () => {
  test('a long search is shown whole and stored in part', async () => {
    const cache = await openQueryStore();
    cache.watchWithSnapshot(search, createDocuments(1500));
    expect(cache.readIds(search)).toHaveLength(1500);
    expect(await listStoredNames(cache)).toHaveLength(1000);
  });

  test('the oldest record stays while its file is on the phone', async () => {
    const cache = await openQueryStore({ downloadedUrls: ['media://d1'] });
    await cache.visitQuery(search, createDocuments(1500));
    expect((await cache.restartStore()).readIds(allDocuments).at(-1)).toBe('d1');
  });

  test('the oldest result that is not watched is evicted first', async () => {
    const cache = await openQueryStore();
    const title = 'x'.repeat(400_000);
    cache.watchWithSnapshot(getDetailQuery('watched'), { id: 'watched', title });
    await cache.visitQuery(getDetailQuery('old'), { id: 'old', title });
    await cache.visitQuery(getDetailQuery('new'), { id: 'new', title });
    const restarted = await cache.restartStore();
    const ids = ['watched', 'old', 'new'].map((id) => restarted.readData(getDetailQuery(id))?.id);
    expect(ids).toEqual(['watched', undefined, 'new']);
  });
});

describe('entries of release 1.0.1', () => {
  const toEntry = ({ key, collectionName }, data, updatedAt) => [
    KEY_PREFIX + key,
    JSON.stringify({ version: 1, value: { collectionName, data, updatedAt } }),
  ];
  const [lease] = createDocuments(1, { tenancyId: TENANCY_ID, title: 'Lease' });
  const openLegacyCache = () =>
    openQueryStore({
      asyncStorage: createMemoryStorage([
        toEntry(allDocuments, [lease], 2),
        toEntry(getDetailQuery('d1'), { ...lease, title: 'Draft lease' }, 1),
        toEntry(unpaidCharges, [], 2),
        [`${KEY_PREFIX}damaged`, 'not json'],
      ]),
    });

  test('open offline with the newest copy of each record', async () => {
    const cache = await openLegacyCache();
    expect(cache.readData(getDetailQuery('d1')).title).toBe('Lease');
    expect(cache.readData(unpaidCharges)).toEqual([]);
  });

  test('are replaced at the first snapshot', async () => {
    const cache = await openLegacyCache();
    cache.watchWithSnapshot(unpaidCharges, []);
    expect((await listStoredNames(cache)).filter((name) => !/^(record|result):/.test(name))).toEqual([]);
    expect((await cache.restartStore()).readIds(allDocuments)).toEqual(['d1']);
  });
});
