import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useTenantStores } from '../context/AppContext';
import { selectQueryData } from '../stores/queryStore';

const MAX_QUERY_LIMIT = 10_000;

/** Watches a query, which may be null. `data` is undefined until the cache or the server has supplied it. */
export function useQuery(query, { isWatched = true } = {}) {
  const { queries } = useTenantStores();
  const watchQuery = useEffectEvent(() => (query && isWatched ? queries.watchQuery(query) : undefined));
  useEffect(() => watchQuery(), [queries, query?.key, query?.limit, isWatched]);
  const data = useStore(queries, ({ entries }) => (query ? selectQueryData(entries, query) : undefined));
  const hasFailed = useStore(queries, ({ entries }) => entries[query?.key]?.status === 'failed');
  return { key: query?.key, data, hasFailed };
}

/** The limit doubles with each page, so reading a whole history costs at most twice its length. */
export function usePagedQuery(query, { isWatched, isExhaustive = false } = {}) {
  const { queries } = useTenantStores();
  const [limits, setLimits] = useState({});
  const limit = isExhaustive ? MAX_QUERY_LIMIT : (limits[query.key] ?? query.limit);
  const result = useQuery({ ...query, limit }, { isWatched });
  const loadedLimit = useStore(queries, ({ entries }) => entries[query.key]?.limit ?? query.limit);
  const hasMore = result.data?.length >= loadedLimit;
  const isLoadingMore = hasMore && limit > loadedLimit;

  // A list reports its end again after each render, so a page that is already requested must not set state.
  function loadMore() {
    if (hasMore && !isLoadingMore) setLimits({ ...limits, [query.key]: loadedLimit * 2 });
  }

  return { ...result, hasMore, isLoadingMore, loadMore };
}
