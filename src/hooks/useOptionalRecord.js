import { useQuery } from './useQuery';

/** `data` is the query's only result, or null if it has none. */
export function useOptionalRecord(query) {
  const result = useQuery(query);
  return { ...result, data: result.data && (result.data[0] ?? null) };
}
