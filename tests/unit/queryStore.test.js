import { createQueryStore } from '../../src/stores/queryStore';

const query = { key: 'charges', collectionName: 'charges' };

function watchQuery() {
  const listeners = [];
  const onAccessDenied = jest.fn();
  const database = { watchQuery: (watchedQuery, listener) => listeners.push(listener) && (() => {}) };
  const store = createQueryStore({
    database,
    storage: { list: () => [], set: async () => 0 },
    getCurrentTime: () => 0,
    onAccessDenied,
  });
  store.start();
  store.watchQuery(query);
  listeners[0].onData([{ id: 'rent' }]);
  return { listeners, onAccessDenied, readData: () => store.getState().entries.charges.data };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a listener error keeps the list', () => {
  const { listeners, readData } = watchQuery();
  listeners[0].onError({ code: 'internal' });
  expect(readData()).toEqual([{ id: 'rent' }]);
});

test('a listener that keeps failing waits twice as long each time', () => {
  const { listeners } = watchQuery();
  const delays = [0, 1, 2].map((index) => {
    const failedAt = Date.now();
    listeners[index].onError({ code: 'internal' });
    jest.runOnlyPendingTimers();
    return Date.now() - failedAt;
  });
  expect(delays).toEqual([1000, 2000, 4000]);
});

test('a permission refusal asks for an access check', () => {
  const { listeners, onAccessDenied } = watchQuery();
  listeners[0].onError({ code: 'permission-denied' });
  expect(onAccessDenied).toHaveBeenCalledTimes(1);
});

test('an unchanged record keeps its identity', () => {
  const { listeners, readData } = watchQuery();
  const [rent] = readData();
  listeners[0].onData([{ id: 'water' }, { id: 'rent' }]);
  expect(readData()[1]).toBe(rent);
});
