import { calculateBalance } from './balance.js';
import { quotePayment } from './paymentQuote.js';

/** A change to the next debit is announced at once from this many days before the run. */
export const CHANGE_NOTICE_DAYS = 10;
export const REGULAR_NOTICE_DAYS = 3;

/**
 * @typedef {object} AutopayPlan
 * @property {string} runDate
 * @property {ReturnType<typeof quotePayment>} quote The charges due by `runDate` and not excluded, less credit.
 * @property {?('paused' | 'skipped' | 'over-limit')} blocker Why the run takes nothing, whatever the quote.
 * @property {number} debitCents What the run takes.
 * @property {boolean} isCardExpired The run still tries a card that has expired by `runDate`, and it will probably fail.
 * @property {BalanceLine[]} onTimeLines Paid by the run on their due date.
 * @property {BalanceLine[]} lateLines Paid by the run after their due date.
 * @property {BalanceLine[]} unpaidLines Due by `runDate`, and excluded or blocked.
 * @property {BalanceLine[]} laterLines Due after `runDate`.
 *
 * @typedef {import('./balance.js').BalanceLine} BalanceLine
 */

export const getMonth = (date) => date.slice(0, 7);

/** A card works through the last day of its `expiryMonth`. */
export const isExpiredOn = ({ expiryMonth }, date) => Boolean(expiryMonth) && getMonth(date) > expiryMonth;

function getBlocker({ nextRunDate, skippedMonth, maxAmountCents }, quote, paymentSettings) {
  if (!paymentSettings.onlineEnabled) return 'paused';
  if (skippedMonth === getMonth(nextRunDate)) return 'skipped';
  // The limit includes the surcharge.
  return maxAmountCents !== null && quote.totalCents > maxAmountCents ? 'over-limit' : null;
}

/**
 * Plans the next run from the charges that exist. The screen, consent, notices, reminders and the run all use it.
 * Its lists leave out a charge that credit covers.
 *
 * @param {object} input
 * @param {{nextRunDate: string, skippedMonth: ?string, maxAmountCents: ?number, excludedChargeIds: string[]}} input.autopay
 * @param {object[]} input.charges The tenancy's unpaid and unreconciled charges.
 * @returns {AutopayPlan}
 */
export function planAutopay({ autopay, charges, paymentMethod, paymentSettings }) {
  const runDate = autopay.nextRunDate;
  const balance = calculateBalance(charges, runDate);
  const lines = [...balance.due, ...balance.upcoming];
  const isIncluded = ({ charge }) =>
    charge.dueDate <= runDate && !autopay.excludedChargeIds.includes(charge.id);
  const chargeIds = lines.filter(isIncluded).map(({ charge }) => charge.id);
  const quote = quotePayment({ balance, chargeIds, paymentMethod, paymentSettings });
  const blocker = getBlocker(autopay, quote, paymentSettings);
  const debitCents = blocker ? 0 : quote.totalCents;

  const isPaid = (line) => debitCents > 0 && isIncluded(line);
  // A debit spends the credit on its own charges, which leaves none for the others.
  const owedLines = lines.filter((line) => line.uncoveredCents > 0 || (debitCents > 0 && !isIncluded(line)));
  const selectLines = (predicate) => owedLines.filter((line) => predicate(line, line.charge.dueDate));
  return {
    runDate,
    quote,
    blocker,
    debitCents,
    isCardExpired: isExpiredOn(paymentMethod, runDate),
    onTimeLines: selectLines((line, dueDate) => isPaid(line) && dueDate === runDate),
    lateLines: selectLines((line, dueDate) => isPaid(line) && dueDate < runDate),
    unpaidLines: selectLines((line, dueDate) => !isPaid(line) && dueDate <= runDate),
    laterLines: selectLines((line, dueDate) => dueDate > runDate),
  };
}
