import { formatFullDate } from '../../domain/calendarDate.js';
import { formatMoney } from '../../domain/money.js';
import { formatPaymentMethod, getReversal } from '../../domain/payments.js';
import { renderMarkup } from '../../domain/printing/html.js';
import { listPartyFacts, renderPage } from '../../domain/printing/layout.js';

const REVERSAL_WARNINGS = {
  returned: (date) => `Returned by the bank on ${date}. This receipt is no longer proof of payment.`,
  refunded: (date) => `Refunded on ${date}. This receipt is no longer proof of payment.`,
};

export function renderReceipt({ payment, parties }) {
  const renderRow = (label, cents, className) =>
    renderMarkup`<tr class="${className}"><td><bdi>${label}</bdi></td><td class="amount">${formatMoney(cents, payment.currency)}</td></tr>`;
  const reversal = getReversal(payment);
  return renderPage({
    title: 'Payment receipt',
    subtitle: `Paid ${formatFullDate(payment.paidDate)}`,
    warning: reversal && REVERSAL_WARNINGS[reversal](formatFullDate(payment.reversedDate)),
    facts: [
      ...listPartyFacts(parties),
      [
        'Paid with',
        `${formatPaymentMethod(payment.method)}${payment.source === 'autopay' ? ' (autopay)' : ''}`,
      ],
    ],
    content: renderMarkup`<table><thead><tr><th>Item</th><th class="amount">Amount</th></tr></thead><tbody>
${payment.items.map((item) => renderRow(item.label, item.amountCents))}
${payment.surchargeCents > 0 && renderRow('Card surcharge', payment.surchargeCents)}
${renderRow('Total', payment.totalCents, 'total')}
${payment.remainingCents > 0 && renderRow('Left to pay after this payment', payment.remainingCents, 'secondary')}</tbody></table>`,
    note: `Issued by Porchlight. Amounts are in ${payment.currency}. Payment reference: ${payment.providerIntentId}`,
  });
}
