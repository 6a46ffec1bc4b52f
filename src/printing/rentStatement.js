import { formatFullDate } from '../../functions/domain/calendarDate';
import { formatMoney } from '../../functions/domain/money';
import { renderMarkup } from '../../functions/domain/printing/html';
import { listPartyFacts, renderPage } from '../../functions/domain/printing/layout';
import { buildLedger } from '../utils/ledger';

/** `year` is null for the whole tenancy. `charges` and `payments` are the tenancy's full history. */
export function renderRentStatement({ tenancy, charges, payments, year, parties, today, clock }) {
  const dueCharges = charges.filter((charge) => charge.dueDate <= today);
  const { openingCents, entries, closingCents } = buildLedger({ charges: dueCharges, payments, year, clock });
  const formatAmount = (cents) => formatMoney(cents, tenancy.currency);
  const renderEntry = ({ date, label, detail, deltaCents, uncountedCents, balanceCents }) =>
    renderMarkup`<tr><td class="nowrap">${formatFullDate(date)}</td>
<td><bdi>${label}</bdi>${uncountedCents && ` (${formatAmount(uncountedCents)}, not counted)`}
${detail && renderMarkup`<div class="secondary"><bdi>${detail}</bdi></div>`}</td>
<td class="amount">${deltaCents > 0 && formatAmount(deltaCents)}</td>
<td class="amount">${deltaCents < 0 && formatAmount(-deltaCents)}</td>
<td class="amount">${formatAmount(balanceCents)}</td></tr>`;
  const renderBalance = (label, cents, className) =>
    renderMarkup`<tr class="${className}"><td colspan="4">${label}</td><td class="amount">${formatAmount(cents)}</td></tr>`;

  return renderPage({
    title: 'Rent statement',
    subtitle: `Prepared ${formatFullDate(today)}`,
    facts: [
      ...listPartyFacts(parties),
      ['Period', year === null ? 'Whole tenancy' : `January 1 to December 31, ${year}`],
      ['Tenancy began', tenancy.startDate && formatFullDate(tenancy.startDate)],
      ['Closing balance', formatAmount(closingCents)],
    ],
    content: renderMarkup`<table><thead><tr><th>Date</th><th>Entry</th><th class="amount">Charged</th><th class="amount">Paid</th><th class="amount">Balance</th></tr></thead><tbody>
${renderBalance('Opening balance', openingCents)}${entries.map(renderEntry)}${renderBalance('Closing balance', closingCents, 'total')}</tbody></table>`,
    note: `Prepared from the tenant’s Porchlight account. Amounts are in ${tenancy.currency}. Charges appear once they are due, and payments on the day they cleared. A negative balance is rent paid ahead of its due date.`,
  });
}
