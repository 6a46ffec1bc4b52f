import { dequal } from 'dequal/lite';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTenantStores } from '../context/AppContext';
import { selectQueryData } from '../stores/queries/selectors';
import { useFocusedStore } from './useFocusedStore';

const MAX_QUERY_LIMIT = 10_000;

function useWatch(query, isWatched) {
  const { queries } = useTenantStores();
  const watchQuery = useEffectEvent(() => (query && isWatched ? queries.watchQuery(query) : undefined));
  useEffect(() => watchQuery(), [queries, query?.key, query?.limit, isWatched]);
  const error = useStore(queries, ({ listeners }) => listeners[query?.key]?.error);
  return { key: query?.key, hasFailed: Boolean(error), error };
}

/**
 * Watches a query, which may be null. `data` is undefined until the cache or the server has supplied it, and
 * keeps its identity until one of its records changes. `error` is set while `hasFailed`.
 */
export function useQuery(query, { isWatched = true, allowsPartial = false } = {}) {
  const data = useStore(
    useTenantStores().queries,
    useShallow((state) => (query ? selectQueryData(state, query, { allowsPartial }) : undefined)),
  );
  return { ...useWatch(query, isWatched), data };
}

/** Like `useQuery`, but a change does not render a screen that another one covers. */
export function useFocusedQuery(query) {
  const { queries } = useTenantStores();
  const selectData = useShallow((state) => selectQueryData(state, query));
  const data = useFocusedStore(() => selectData(queries.getState()), queries);
  return { ...useWatch(query, true), data };
}

/** Like `useQuery` for one document, but `data` keeps its last value while only `ignoredFields` change. */
export function useDocument(query, { isWatched = true, ignoredFields = [] } = {}) {
  const lastRecord = useRef(undefined);
  const listComparedEntries = (record) =>
    record && Object.entries(record).filter(([name]) => !ignoredFields.includes(name));
  const data = useStore(useTenantStores().queries, (state) => {
    const record = query ? selectQueryData(state, query) : undefined;
    if (!dequal(listComparedEntries(record), listComparedEntries(lastRecord.current))) {
      lastRecord.current = record;
    }
    return lastRecord.current;
  });
  return { ...useWatch(query, isWatched), data };
}

/** `query` may be null. The limit doubles with each page, so reading a whole history costs at most twice its length. */
export function usePagedQuery(query, { isWatched, isExhaustive = false } = {}) {
  const { queries } = useTenantStores();
  const [limits, setLimits] = useState({});
  const key = query?.key;
  const limit = isExhaustive ? MAX_QUERY_LIMIT : (limits[key] ?? query?.limit);
  const result = useQuery(query && { ...query, limit }, { isWatched, allowsPartial: true });
  const hasMore = useStore(queries, ({ results }) => results.get(key)?.hasMore ?? false);
  const loadedLimit = useStore(queries, ({ results }) => results.get(key)?.limit ?? query?.limit);
  const isLoadingMore = hasMore && limit > loadedLimit;

  // A list reports its end again after each render, so a page that is already requested must not set state.
  const loadMore = useCallback(() => {
    if (hasMore && !isLoadingMore) setLimits({ ...limits, [key]: limit * 2 });
  }, [hasMore, isLoadingMore, limits, key, limit]);

  return { ...result, hasMore, isLoadingMore, loadMore };
}
