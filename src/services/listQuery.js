const RANGE_OPERATORS = ['<', '>='];

const toOperand = (operator, value) => (RANGE_OPERATORS.includes(operator) ? new Date(value) : value);

/** Builds a list query from `queries.js` with `sdk`, which is the full Firestore SDK or Firestore Lite. */
export function buildListQuery(sdk, firestore, { path, filters, order, limit }) {
  return sdk.query(
    sdk.collection(firestore, path),
    ...filters.map(([field, operator, value]) => sdk.where(field, operator, toOperand(operator, value))),
    ...(order ? [sdk.orderBy(...order)] : []),
    ...(limit ? [sdk.limit(limit)] : []),
  );
}
