const isActive = (tenancy) => tenancy.status === 'active';

/** Orders active tenancies before ended ones, and each group from the most recently joined. */
export function sortTenancies(tenancies) {
  return [...tenancies].sort(
    (left, right) =>
      Number(isActive(right)) - Number(isActive(left)) || (right.joinedAt ?? 0) - (left.joinedAt ?? 0),
  );
}
