/** Marks where each group of consecutive records starts and ends, so that a virtualized list can draw cards. */
export function groupRows(records, getGroupTitle) {
  const titles = records.map(getGroupTitle);
  return records.map((record, index) => ({
    id: record.id,
    record,
    groupTitle: titles[index] === titles[index - 1] ? null : titles[index],
    isLastInGroup: titles[index] !== titles[index + 1],
  }));
}
