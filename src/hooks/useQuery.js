import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTenantStores } from '../context/AppContext';
import { selectQueryData } from '../stores/queries/selectors';

const MAX_QUERY_LIMIT = 10_000;

/**
 * Watches a query, which may be null. `data` is undefined until the cache or the server has supplied it, and
 * keeps its identity until one of its records changes. `error` is set while `hasFailed`.
 */
export function useQuery(query, { isWatched = true, allowsPartial = false } = {}) {
  const { queries } = useTenantStores();
  const watchQuery = useEffectEvent(() => (query && isWatched ? queries.watchQuery(query) : undefined));
  useEffect(() => watchQuery(), [queries, query?.key, query?.limit, isWatched]);
  const data = useStore(
    queries,
    useShallow((state) => (query ? selectQueryData(state, query, { allowsPartial }) : undefined)),
  );
  const error = useStore(queries, ({ listeners }) => listeners[query?.key]?.error);
  return { key: query?.key, data, hasFailed: Boolean(error), error };
}

/** The limit doubles with each page, so reading a whole history costs at most twice its length. */
export function usePagedQuery(query, { isWatched, isExhaustive = false } = {}) {
  const { queries } = useTenantStores();
  const [limits, setLimits] = useState({});
  const limit = isExhaustive ? MAX_QUERY_LIMIT : (limits[query.key] ?? query.limit);
  const result = useQuery({ ...query, limit }, { isWatched, allowsPartial: true });
  const hasMore = useStore(queries, ({ results }) => results.get(query.key)?.hasMore ?? false);
  const loadedLimit = useStore(queries, ({ results }) => results.get(query.key)?.limit ?? query.limit);
  const isLoadingMore = hasMore && limit > loadedLimit;

  // A list reports its end again after each render, so a page that is already requested must not set state.
  function loadMore() {
    if (hasMore && !isLoadingMore) setLimits({ ...limits, [query.key]: limit * 2 });
  }

  return { ...result, hasMore, isLoadingMore, loadMore };
}
