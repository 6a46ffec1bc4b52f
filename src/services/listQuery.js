/** Builds a list query from `queries.js` with `sdk`, which is the full Firestore SDK or Firestore Lite. */
export function buildListQuery(sdk, firestore, { path, filters, order, limit }) {
  return sdk.query(
    sdk.collection(firestore, path),
    ...filters.map((filter) => sdk.where(...filter)),
    ...(order ? [sdk.orderBy(...order)] : []),
    ...(limit ? [sdk.limit(limit)] : []),
  );
}
