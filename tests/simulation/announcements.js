const DEBIT_PATTERN = /We’ll take \$([\d,]+)\.(\d\d)/;
const DATE_PATTERN = /on \w{3}, (\w{3} \d{1,2})/;

/** A notice names no year, so this takes the one that puts `monthDay` nearest to `today`. */
function resolveDate(monthDay, today) {
  const getDistance = (time) => Math.abs(time - Date.parse(today));
  const [time] = [-1, 0, 1]
    .map((offset) => Date.parse(`${monthDay} ${Number(today.slice(0, 4)) + offset} UTC`))
    .sort((left, right) => getDistance(left) - getDistance(right));
  return new Date(time).toISOString().slice(0, 10);
}

/**
 * Reads an inbox row as the tenant would. Returns null unless it is about autopay. `debitCents` is 0 if it promises
 * no debit, and `runDate` is null if it names no date.
 */
export function parseAnnouncement({ title, body }, today) {
  if (!/autopay/i.test(title)) return null;
  const [, dollars = '0', cents = '00'] = DEBIT_PATTERN.exec(body) ?? [];
  const monthDay = DATE_PATTERN.exec(body)?.[1];
  return {
    source: title,
    runDate: monthDay ? resolveDate(monthDay, today) : null,
    debitCents: Number(`${dollars.replaceAll(',', '')}${cents}`),
  };
}
