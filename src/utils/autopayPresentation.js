import { countDaysBetween, formatDayCount, formatWeekdayDate } from '../../functions/domain/calendarDate';
import { formatChargeLabel } from '../../functions/domain/chargeLabels';
import { formatMoney } from '../../functions/domain/money';
import { formatChargeLabels } from '../../functions/domain/payments';
import { t } from '../../functions/domain/translation';
import { preventLineBreaks } from './lineBreaks';

const BLOCKERS = {
  paused: {
    getBadge: () => ({ label: t('Paused'), tone: 'warning' }),
    formatReason: (date) =>
      t('Autopay will take nothing on {{date}}, because online payments are off.', { date }),
  },
  skipped: {
    getBadge: () => ({ label: t('Skipped'), tone: 'info' }),
    formatReason: (date) => t('Autopay will take nothing on {{date}}, because you skipped it.', { date }),
  },
  'over-limit': {
    getBadge: () => ({ label: t('Over limit'), tone: 'warning' }),
    formatReason: (date) =>
      t('Autopay will take nothing on {{date}}, because the total is above your limit.', { date }),
  },
};

export const formatRunDate = (date) => preventLineBreaks(formatWeekdayDate(date));

export const formatLineLabels = (lines) =>
  formatChargeLabels(lines.map(({ charge, amountCents }) => ({ label: charge.label, amountCents })));

export const formatDelay = (dueDate, payDate) =>
  preventLineBreaks(formatDayCount(countDaysBetween(dueDate, payDate)));

const formatDaysLate = (dueDate, payDate) =>
  preventLineBreaks(t('{{delay}} late', { delay: formatDelay(dueDate, payDate) }));

export const describeAutopayDay = (dayOfMonth) =>
  dayOfMonth === null ? t('On the due date') : t('Day {{day}} of each month', { day: dayOfMonth });

function describeNextDebit({ runDate, debitCents, estimate }, currency) {
  const date = formatRunDate(runDate);
  if (estimate?.debitCents > 0) {
    return t('About {{amount}} on {{date}}, once rent is billed', {
      amount: formatMoney(estimate.debitCents, currency),
      date,
    });
  }
  return debitCents > 0
    ? t('{{amount}} on {{date}}', { amount: formatMoney(debitCents, currency), date })
    : t('Next on {{date}}', { date });
}

/** Returns the subtitle and badge of the Autopay row. @param {import('../hooks/useAutopayState').AutopayState} state */
export function describeAutopayRow({ autopay, forecast, isPaused, currency }) {
  if (!autopay?.enabled) {
    return {
      subtitle: t('Never miss a due date'),
      badge: { label: t('Off', { context: 'autopay' }), tone: 'neutral' },
    };
  }
  if (isPaused) return { subtitle: t('Online payments are off'), badge: BLOCKERS.paused.getBadge() };
  if (forecast?.blocker) {
    return {
      subtitle: t('Nothing on {{date}}', { date: formatRunDate(forecast.runDate) }),
      badge: BLOCKERS[forecast.blocker].getBadge(),
    };
  }
  return {
    subtitle: forecast ? describeNextDebit(forecast, currency) : describeAutopayDay(autopay.dayOfMonth),
    badge: { label: t('On', { context: 'autopay' }), tone: 'success' },
  };
}

function listDebitParts({ runDate, quote, lateLines }, currency) {
  const parts = quote.items.map(({ chargeId, amountCents, ...labelFields }) => {
    const label = formatChargeLabel(labelFields);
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
    label: t('Estimate with {{charges}}', { charges: rentLabel }),
    amount: formatMoney(quote.totalCents, currency),
    detail:
      quote.surchargeCents > 0
        ? t('Includes {{amount}} surcharge', { amount: formatMoney(quote.surchargeCents, currency) })
        : t('Includes no surcharge'),
  };
}

/** Returns the BalanceCard props, except `caption`, for a forecast. Only its footnote is an estimate. */
export function describeDebitCard(forecast, currency) {
  const { blocker, debitCents, quote, unpaidLines, estimate } = forecast;
  const amount = formatMoney(debitCents, currency);
  if (blocker) {
    const note =
      quote.totalCents > 0
        ? t('Not taken: {{charges}}, {{amount}}', {
            charges: formatChargeLabels(quote.items),
            amount: formatMoney(quote.totalCents, currency),
          })
        : t('Nothing will be taken');
    return { amount, badge: { label: BLOCKERS[blocker].getBadge().label }, notes: [note] };
  }
  const notes = [
    debitCents === 0 && !estimate && t('Nothing to take by then'),
    unpaidLines.length > 0 && t('Left out: {{charges}}', { charges: formatLineLabels(unpaidLines) }),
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
  if (blocker) return BLOCKERS[blocker].formatReason(date);
  const amount = formatMoney(debitCents, currency);
  const debitSentence = quote.items.some((item) => item.chargeId === chargeId)
    ? t('Autopay will take {{amount}} on {{date}}, including this charge.', { amount, date })
    : t('Autopay will take {{amount}} on {{date}}, without this charge.', { amount, date });
  const sentences = [
    debitCents > 0 ? debitSentence : t('Autopay has nothing to take on {{date}} so far.', { date }),
    estimate?.debitCents > 0 &&
      t('Once rent is billed, expect about {{amount}}.', {
        amount: formatMoney(estimate.debitCents, currency),
      }),
  ];
  return sentences.filter(Boolean).join(' ');
}
