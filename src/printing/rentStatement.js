import { formatFullDate } from '../../functions/domain/calendarDate';
import { formatMoney } from '../../functions/domain/money';
import { renderMarkup } from '../../functions/domain/printing/html';
import { listPartyFacts, renderPage } from '../../functions/domain/printing/layout';
import { t } from '../../functions/domain/translation';
import {
  describeEntry,
  describeInvalidCharges,
  describeRentMonths,
  isEntryUndated,
} from '../utils/ledgerPresentation';
import { formatMonthYear } from '../utils/statementPeriods';

function renderEntry(entry, tenancy, formatAmount) {
  const { title, subject, detail, dueNote, clearedNote } = describeEntry(entry, tenancy);
  const details = [subject, detail, dueNote, clearedNote].filter(Boolean).join(' · ');
  return renderMarkup`<tr><td class="nowrap">${isEntryUndated(entry) ? t('Not dated') : formatFullDate(entry.date)}</td>
<td><bdi>${title}</bdi>${details && renderMarkup`<div class="secondary"><bdi>${details}</bdi></div>`}</td>
<td class="amount">${entry.chargedCents !== 0 && formatAmount(entry.chargedCents)}</td>
<td class="amount">${entry.paidCents !== 0 && formatAmount(entry.paidCents)}</td>
<td class="amount">${formatAmount(entry.balanceCents)}</td></tr>`;
}

function formatPeriod(period, today) {
  if (!period) return t('Whole tenancy');
  return t('{{startDate}} to {{endDate}}', {
    startDate: formatFullDate(period.startDate),
    endDate: formatFullDate(period.endDate < today ? period.endDate : today),
  });
}

/** Prints the `ledger` that the statement screen shows. `contact` is the landlord's, and may be missing. */
export function renderRentStatement({ ledger, periodOption, tenancy, parties, contact, today }) {
  const formatAmount = (cents) => formatMoney(cents, tenancy.currency);
  const { figure, unknownNote } = describeRentMonths(ledger.rentMonths);
  const lateMonths = ledger.rentMonths.filter(({ status }) => status === 'late');
  const notes = [
    t(
      'Prepared from the tenant’s Porchlight account. Amounts are in {{currency}}. A charge appears once it is due within 7 days or has a payment, and a payment on the day the tenant paid. A negative balance is credit. Rent is on time if the tenant paid it by its due date, however long the payment took to clear.',
      { currency: tenancy.currency },
    ),
    unknownNote,
  ];

  return renderPage({
    title: t('Rent statement'),
    subtitle: t('Prepared {{date}}', { date: formatFullDate(today) }),
    warning: describeInvalidCharges(ledger.invalidCharges),
    facts: [
      ...listPartyFacts(parties),
      [t('Landlord’s contact'), [contact?.phone, contact?.email].filter(Boolean).join(' · ')],
      [t('Period'), formatPeriod(periodOption.period, today)],
      [t('Tenancy began'), tenancy.startDate && formatFullDate(tenancy.startDate)],
      [t('Charged'), formatAmount(ledger.chargedCents)],
      [t('Paid'), formatAmount(ledger.paidCents)],
      [t('Closing balance'), formatAmount(ledger.closingCents)],
      [t('Months of rent on time'), figure],
      [t('Late', { context: 'rent' }), lateMonths.map(({ month }) => formatMonthYear(month)).join(', ')],
    ],
    content: renderMarkup`<table><thead><tr><th>${t('Date')}</th><th>${t('Entry', { context: 'ledger' })}</th><th class="amount">${t('Charged')}</th><th class="amount">${t('Paid')}</th><th class="amount">${t('Balance')}</th></tr></thead><tbody>
<tr><td colspan="4">${t('Opening balance')}</td><td class="amount">${formatAmount(ledger.openingCents)}</td></tr>
${ledger.entries.map((entry) => renderEntry(entry, tenancy, formatAmount))}
<tr class="total"><td colspan="2">${t('Totals and closing balance')}</td>${[ledger.chargedCents, ledger.paidCents, ledger.closingCents].map((cents) => renderMarkup`<td class="amount">${formatAmount(cents)}</td>`)}</tr></tbody></table>`,
    note: notes.filter(Boolean).join(' '),
  });
}
