import { countDaysBetween, formatDayCount, formatWeekdayDate } from '../../functions/domain/calendarDate';
import { formatMoney } from '../../functions/domain/money';
import { formatChargeLabels } from '../../functions/domain/payments';
import { t } from '../../functions/domain/translation';
import { preventLineBreaks } from './lineBreaks';
import { describeSurcharge } from './paymentPresentation';

const BLOCKERS = {
  paused: { badge: { label: 'Paused', tone: 'warning' }, reason: 'online payments are off' },
  skipped: { badge: { label: 'Skipped', tone: 'info' }, reason: 'you skipped it' },
  'over-limit': { badge: { label: 'Over limit', tone: 'warning' }, reason: 'the total is above your limit' },
};

export const formatRunDate = (date) => preventLineBreaks(formatWeekdayDate(date));

export const formatLineLabels = (lines) =>
  formatChargeLabels(lines.map(({ charge, amountCents }) => ({ label: charge.label, amountCents })));

export const formatDaysLate = (dueDate, payDate) =>
  preventLineBreaks(`${formatDayCount(countDaysBetween(dueDate, payDate))} late`);

export const describeAutopayDay = (dayOfMonth) =>
  dayOfMonth === null ? t('On the due date') : `Day ${dayOfMonth} of each month`;

function describeNextDebit({ runDate, debitCents, estimate }, currency) {
  const date = formatRunDate(runDate);
  if (estimate?.debitCents > 0) {
    return `About ${formatMoney(estimate.debitCents, currency)} on ${date}, once rent is billed`;
  }
  return debitCents > 0 ? `${formatMoney(debitCents, currency)} on ${date}` : `Next on ${date}`;
}

/** Returns the subtitle and badge of the Autopay row. @param {import('../hooks/useAutopayState').AutopayState} state */
export function describeAutopayRow({ autopay, forecast, isPaused, currency }) {
  if (!autopay?.enabled) {
    return { subtitle: t('Never miss a due date'), badge: { label: t('Off'), tone: 'neutral' } };
  }
  if (isPaused) return { subtitle: t('Online payments are off'), badge: BLOCKERS.paused.badge };
  if (forecast?.blocker) {
    return {
      subtitle: `Nothing on ${formatRunDate(forecast.runDate)}`,
      badge: BLOCKERS[forecast.blocker].badge,
    };
  }
  return {
    subtitle: forecast ? describeNextDebit(forecast, currency) : describeAutopayDay(autopay.dayOfMonth),
    badge: { label: t('On'), tone: 'success' },
  };
}

function listDebitParts({ runDate, quote, lateLines }, currency) {
  const parts = quote.items.map(({ chargeId, label, amountCents }) => {
    const lateLine = lateLines.find(({ charge }) => charge.id === chargeId);
    return {
      label: lateLine ? `${label} · ${formatDaysLate(lateLine.charge.dueDate, runDate)}` : label,
      amount: formatMoney(amountCents, currency),
    };
  });
  return [...parts, { label: t('Surcharge'), amount: formatMoney(quote.surchargeCents, currency) }];
}

function describeEstimate({ quote, rentLabel }, currency) {
  return {
    label: `Estimate with ${rentLabel}`,
    amount: formatMoney(quote.totalCents, currency),
    detail: `Includes ${describeSurcharge(quote.surchargeCents, currency)}`,
  };
}

/** Returns the BalanceCard props, except `caption`, for a forecast. Only its footnote is an estimate. */
export function describeDebitCard(forecast, currency) {
  const { blocker, debitCents, quote, unpaidLines, estimate } = forecast;
  const amount = formatMoney(debitCents, currency);
  if (blocker) {
    const note =
      quote.totalCents > 0
        ? `Not taken: ${formatChargeLabels(quote.items)}, ${formatMoney(quote.totalCents, currency)}`
        : t('Nothing will be taken');
    return { amount, badge: { label: BLOCKERS[blocker].badge.label }, notes: [note] };
  }
  const notes = [
    debitCents === 0 && !estimate && t('Nothing to take by then'),
    unpaidLines.length > 0 && `Left out: ${formatLineLabels(unpaidLines)}`,
  ];
  const unbilledHeading =
    debitCents > 0 ? { amount, badge: { label: t('Billed so far') } } : { amount: t('Not billed yet') };
  return {
    ...(estimate ? unbilledHeading : { amount }),
    parts: debitCents > 0 ? listDebitParts(forecast, currency) : [],
    notes: notes.filter(Boolean),
    footnote: estimate && describeEstimate(estimate, currency),
  };
}

/** Says what the next run takes, and whether that includes the charge `chargeId`. */
export function describeDebitForCharge(
  { runDate, blocker, debitCents, quote, estimate },
  chargeId,
  currency,
) {
  const date = formatRunDate(runDate);
  if (blocker) return `Autopay will take nothing on ${date}, because ${BLOCKERS[blocker].reason}.`;
  const relation = quote.items.some((item) => item.chargeId === chargeId) ? 'including' : 'without';
  const sentences = [
    debitCents > 0
      ? `Autopay will take ${formatMoney(debitCents, currency)} on ${date}, ${relation} this charge.`
      : `Autopay has nothing to take on ${date} so far.`,
    estimate?.debitCents > 0 &&
      `Once rent is billed, expect about ${formatMoney(estimate.debitCents, currency)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
