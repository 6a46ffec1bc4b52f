/** Skips, limits, checks and outages stop some of the 12 runs. A system that debits less often than this is broken. */
export const MIN_DEBITS_PER_YEAR = 4;

/** Adds up the `counts` of several years, sorted by name. */
export function sumCounts(yearCounts) {
  const totals = {};
  for (const [name, count] of yearCounts.flatMap(Object.entries).sort()) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  return totals;
}
