const rowsByRecord = new WeakMap();

/** Returns one object for each `record` and `fields`, so that the list skips the rows that did not change. */
function getRow(record, fields) {
  if (!rowsByRecord.has(record)) rowsByRecord.set(record, new Map());
  const rows = rowsByRecord.get(record);
  const key = JSON.stringify(fields);
  if (!rows.has(key)) rows.set(key, { ...fields, record });
  return rows.get(key);
}

export const isUnreadMessage = (message) => message.senderRole === 'manager' && !message.readAt;

/**
 * Merges confirmed `messages` (oldest first) with queued ones into list rows. Only the tenant's latest confirmed
 * message shows its receipt. The first day's label belongs to the list's header: the list holds its position by
 * the key of its first visible row, which must still exist after earlier messages have loaded.
 *
 * @param {object} [options]
 * @param {{messageId: string, count: number, hasMore: boolean}} [options.unread] Where the "new" divider goes.
 * @param {string} [options.gapBeforeId] The message that follows a range that has not been loaded.
 */
export function buildThreadRows(messages, queuedItems, clock, { unread, gapBeforeId } = {}) {
  const confirmedIds = new Set(messages.map((message) => message.id));
  const receiptId = messages.findLast((message) => message.senderRole === 'tenant')?.id;
  const messageRows = [
    ...messages.map((message) =>
      getRow(message, { id: message.id, type: message.senderRole, hasReceipt: message.id === receiptId }),
    ),
    ...queuedItems
      .filter((item) => !confirmedIds.has(item.id))
      .map((item) => getRow(item, { id: item.id, type: 'queued' })),
  ];
  const dates = messageRows.map(({ record }) => clock.getDate(record.createdAt));
  return messageRows.flatMap((row, index) => {
    const { id, record } = row;
    const startsDay = index > 0 && dates[index] !== dates[index - 1];
    return [
      // The key changes with each page, so the list does not hold this row in view above the loaded ones.
      id === gapBeforeId && getRow(record, { id: `gap-${messageRows[index - 1]?.id}`, type: 'gap' }),
      startsDay && getRow(record, { id: `day-${id}`, type: 'day' }),
      id === unread?.messageId && getRow(unread, { id: 'unread', type: 'unread' }),
      row,
    ].filter(Boolean);
  });
}
