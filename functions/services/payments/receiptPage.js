import { formatFullDate } from '../../domain/calendarDate.js';
import { formatChargeLabel } from '../../domain/chargeLabels.js';
import { formatMoney } from '../../domain/money.js';
import { formatPaymentMethod, getReversal } from '../../domain/payments.js';
import { renderMarkup } from '../../domain/printing/html.js';
import { listPartyFacts, renderPage } from '../../domain/printing/layout.js';
import { t } from '../../domain/translation.js';

const REVERSAL_WARNINGS = {
  returned: (date) =>
    t('Returned by the bank on {{date}}. This receipt is no longer proof of payment.', { date }),
  refunded: (date) => t('Refunded on {{date}}. This receipt is no longer proof of payment.', { date }),
};

export function renderReceipt({ payment, parties }) {
  const renderRow = (label, cents, className) =>
    renderMarkup`<tr class="${className}"><td><bdi>${label}</bdi></td><td class="amount">${formatMoney(cents, payment.currency)}</td></tr>`;
  const method = formatPaymentMethod(payment.method);
  const reversal = getReversal(payment);
  return renderPage({
    title: t('Payment receipt'),
    subtitle: t('Paid {{date}}', { date: formatFullDate(payment.paidDate) }),
    warning: reversal && REVERSAL_WARNINGS[reversal](formatFullDate(payment.reversedDate)),
    facts: [
      ...listPartyFacts(parties),
      [t('Paid with'), payment.source === 'autopay' ? t('{{method}} (autopay)', { method }) : method],
    ],
    content: renderMarkup`<table><thead><tr><th>${t('Item', { context: 'receipt' })}</th><th class="amount">${t('Amount')}</th></tr></thead><tbody>
${payment.items.map((item) => renderRow(formatChargeLabel(item), item.amountCents))}
${payment.surchargeCents > 0 && renderRow(t('Card surcharge'), payment.surchargeCents)}
${renderRow(t('Total'), payment.totalCents, 'total')}
${payment.remainingCents > 0 && renderRow(t('Left to pay after this payment'), payment.remainingCents, 'secondary')}</tbody></table>`,
    note: t('Issued by Porchlight. Amounts are in {{currency}}. Payment reference: {{reference}}', {
      currency: payment.currency,
      reference: payment.providerIntentId,
    }),
  });
}
