import { sumLines } from '../../functions/domain/balance';
import { countDaysBetween, formatDayCount, formatWeekdayDate } from '../../functions/domain/calendarDate';
import { formatMoney } from '../../functions/domain/money';
import { LIMITS } from '../../functions/domain/schemas';
import { t } from '../../functions/domain/translation';
import { describeDueDate, formatShortDate } from './dates';
import { preventLineBreaks } from './lineBreaks';

const MAX_PART_COUNT = 4;

/**
 * Returns the charges that Home and Pay preselect: the oldest due ones that fit in one payment and, with nothing
 * due, the billed next rent. Due charges that credit covers stay selected, so that they keep their credit.
 */
export function listPreselectedChargeIds(balance) {
  const dueIds = balance.due.slice(0, LIMITS.chargeCount).map(({ charge }) => charge.id);
  const rentId = balance.balanceDueCents === 0 && balance.nextRent?.charge?.id;
  return rentId ? [...new Set([...dueIds, rentId])].slice(0, LIMITS.chargeCount) : dueIds;
}

function listNotes(balance, currency) {
  const { processingCents, invalidCharges, due } = balance;
  const spareCreditCents = balance.creditCents - balance.dueCents;
  return [
    processingCents > 0 && t('{{amount}} is processing', { amount: formatMoney(processingCents, currency) }),
    spareCreditCents > 0 &&
      t('{{amount}} of credit goes to your next charges', {
        amount: formatMoney(spareCreditCents, currency),
      }),
    invalidCharges.length > 0 &&
      t('Not counting {{count}} charges with an error', { count: invalidCharges.length }),
    due.length > LIMITS.chargeCount &&
      t('One payment covers up to {{limit}} charges, so the oldest {{limit}} are selected.', {
        limit: LIMITS.chargeCount,
      }),
  ].filter(Boolean);
}

const isNothingDue = (balance) => balance.balanceDueCents === 0 && balance.invalidCharges.length === 0;

function describeBadge(balance, currency) {
  if (balance.overdueCents > 0) {
    return {
      label: t('{{amount}} overdue', { amount: formatMoney(balance.overdueCents, currency) }),
      isOverdue: true,
    };
  }
  return isNothingDue(balance) ? { label: t('Nothing due') } : undefined;
}

/** Returns the BalanceCard props that Home and Pay share. */
export function describeBalance(balance, currency) {
  return {
    caption: t('Balance due'),
    amount: formatMoney(balance.balanceDueCents, currency),
    badge: describeBadge(balance, currency),
    notes: listNotes(balance, currency),
  };
}

const formatRentLabel = (name, dueDate) => `${name} · ${preventLineBreaks(formatWeekdayDate(dueDate))}`;

function describeDuePart({ charge, uncoveredCents }, nextRent, today) {
  const lateDayCount = countDaysBetween(charge.dueDate, today);
  const overdueText = preventLineBreaks(t('{{delay}} overdue', { delay: formatDayCount(lateDayCount) }));
  if (charge.id === nextRent?.charge?.id) {
    if (lateDayCount > 0) return `${formatRentLabel(t('Rent'), charge.dueDate)} · ${overdueText}`;
    const label = formatRentLabel(t('Next rent'), charge.dueDate);
    return lateDayCount === 0 ? `${label} · ${preventLineBreaks(t('due today'))}` : label;
  }
  if (uncoveredCents === 0) return `${charge.label} · ${t('covered by credit')}`;
  if (lateDayCount > 0) return `${charge.label} · ${overdueText}`;
  const dueText =
    lateDayCount === 0 ? t('due today') : t('due {{date}}', { date: formatShortDate(charge.dueDate, today) });
  return `${charge.label} · ${preventLineBreaks(dueText)}`;
}

/** Lists the amounts that add up to the balance due. The next rent is first, so it is never collapsed. */
function listParts({ due, nextRent, creditCents }, today) {
  const isNextRent = ({ charge }) => charge.id === nextRent?.charge?.id;
  const lines = [...due.filter(isNextRent), ...due.filter((line) => !isNextRent(line))];
  const visibleCount = lines.length > MAX_PART_COUNT ? MAX_PART_COUNT - 1 : MAX_PART_COUNT;
  const hiddenLines = lines.slice(visibleCount);
  return [
    ...lines
      .slice(0, visibleCount)
      .map((line) => ({ label: describeDuePart(line, nextRent, today), amountCents: line.amountCents })),
    hiddenLines.length > 0 && {
      label: t('{{count}} more', { count: hiddenLines.length }),
      amountCents: sumLines(hiddenLines),
    },
    creditCents > 0 && { label: t('Credit'), amountCents: -creditCents },
  ].filter(Boolean);
}

function describeNextRentHeadline(balance, currency, today) {
  const { charge, dueDate, amountCents } = balance.nextRent;
  const isCovered = [...balance.due, ...balance.upcoming].some(
    (line) => line.charge.id === charge?.id && line.uncoveredCents === 0,
  );
  const billedLabel = isCovered ? t('Covered by credit') : describeDueDate(dueDate, today).label;
  return {
    caption: formatRentLabel(t('Next rent'), dueDate),
    amount: formatMoney(amountCents, currency),
    badge: { label: charge ? billedLabel : t('Estimate') },
    notes: [...(isNothingDue(balance) ? [t('Nothing is due yet')] : []), ...listNotes(balance, currency)],
  };
}

/** Returns the BalanceCard props for Home: the balance due and its parts, or the next rent if nothing is due. */
export function describeHomeBalance(balance, currency, today) {
  const { nextRent } = balance;
  if (balance.balanceDueCents === 0) {
    return nextRent ? describeNextRentHeadline(balance, currency, today) : describeBalance(balance, currency);
  }
  const formatLine = ({ label, amountCents }) => ({ label, amount: formatMoney(amountCents, currency) });
  const isRentSeparate = nextRent && !balance.due.some(({ charge }) => charge.id === nextRent.charge?.id);
  return {
    ...describeBalance(balance, currency),
    parts: listParts(balance, today).map(formatLine),
    footnote: isRentSeparate && {
      ...formatLine({ ...nextRent, label: formatRentLabel(t('Next rent'), nextRent.dueDate) }),
      detail: nextRent.charge ? t('Not due yet, so not in your balance') : t('Estimate, not in your balance'),
    },
  };
}
