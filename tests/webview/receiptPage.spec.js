import { expect } from '@playwright/test';
import { renderReceipt } from '../../functions/services/payments/receiptPage.js';
import { test } from '../support/webview/fixtures.js';

const RECEIPT_HTML = renderReceipt({
  parties: {
    tenantName: 'Maya Chen',
    landlordName: 'Alder',
    unitLabel: '4B',
    addressLine: '218 Alder Street',
  },
  payment: {
    items: [{ label: 'Rent', amountCents: 125_000 }],
    method: { kind: 'card', brand: 'Visa', last4: '4242' },
    currency: 'USD',
    surchargeCents: 3625,
    totalCents: 128_625,
    status: 'succeeded',
    paidDate: '2027-01-02',
    providerIntentId: 'intent-1',
  },
});

/** Runs in the page. */
function inspectTotal() {
  const cell = document.querySelector('.total .amount');
  cell.scrollIntoView({ block: 'center' });
  const { x, y, width, height } = cell.getBoundingClientRect();
  return {
    text: cell.innerText,
    isVisible: cell.contains(document.elementFromPoint(x + width / 2, y + height / 2)),
  };
}

test('the receipt shows its total', async ({ webView }) => {
  await webView.loadHtml(RECEIPT_HTML);
  expect(await webView.runScript(inspectTotal)).toEqual({ text: '$1,286.25', isVisible: true });
});
