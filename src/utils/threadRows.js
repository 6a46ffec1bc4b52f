/**
 * Merges confirmed messages (newest first) with queued ones into list rows, oldest first, with a divider
 * before each day. Only the tenant's latest confirmed message shows its receipt.
 */
export function buildThreadRows(messages, queuedItems, clock) {
  const confirmedIds = new Set(messages.map((message) => message.id));
  const receiptId = messages.find((message) => message.senderRole === 'tenant')?.id;
  const messageRows = [
    ...[...messages].reverse().map((message) => ({
      id: message.id,
      type: message.senderRole,
      record: message,
      hasReceipt: message.id === receiptId,
    })),
    ...queuedItems
      .filter((item) => !confirmedIds.has(item.id))
      .map((item) => ({ id: item.id, type: 'queued', record: item })),
  ];
  const dates = messageRows.map(({ record }) => clock.getDate(record.createdAt));
  return messageRows.flatMap((row, index) => {
    const startsDay = dates[index] !== dates[index - 1];
    return startsDay ? [{ id: `day-${row.id}`, type: 'day', record: row.record }, row] : [row];
  });
}
