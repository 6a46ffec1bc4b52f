import { waitFor } from '@testing-library/react-native';
import { TEST_BANK_ACCOUNT, TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { getRouteForLink } from '../../src/navigation/links';
import { expectText, findControl, pressControl, queryControl } from '../support/app/controls';
import { openHome } from '../support/app/flows';
import { waitForSync } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';

const FEE = { kind: 'fee', label: 'Late fee', amountCents: 7500 };
const CREDIT = { kind: 'credit', label: 'Repair credit', amountCents: -2000 };

const openLink = (chargeId) =>
  phone.emit('url', { url: `porchlight://charges/${encodeURIComponent(chargeId)}` });

/** Signs in as a tenant who has `charges` and a payment method, and opens the first charge. */
async function openCharge(charges, method = TEST_CREDIT_CARD) {
  const tenant = await manager.createTenant();
  await manager.addPaymentMethod(tenant, method);
  const chargeIds = [];
  for (const charge of charges) chargeIds.push(await manager.addCharge(tenant, charge));
  await openHome(tenant);
  openLink(chargeIds[0]);
  return { ...tenant, chargeIds, chargeId: chargeIds[0] };
}

test('a check that the landlord records appears at once and lowers what is left', async () => {
  const { chargeId } = await openCharge([FEE]);
  await expectText('Left to pay', 'Charged');
  await manager.recordPayment(chargeId, { amountCents: 2500, paidMethod: 'Check' });
  await expectText('Paid by check', '−$25.00', 'Pay $50.00');
});

test('a charge that was never opened shows its cached payments offline', async () => {
  const tenant = await openHome();
  const chargeId = await manager.addCharge(tenant, FEE);
  await manager.recordPayment(chargeId, { amountCents: 2500, paidMethod: 'Check' });
  await pressControl(/^Pay(,|$)/);
  await expectText(/Check · recorded by your landlord$/);
  await waitForSync();
  setConnected(false);
  openLink(chargeId);
  await expectText('Paid by check', 'You need a connection to pay.');
});

test('a credit shows the payment that used it', async () => {
  const { chargeIds } = await openCharge([FEE, CREDIT]);
  await expectText('$20.00 of credit comes off when you pay.');
  await pressControl('Pay $55.00');
  await pressControl(/^Confirm \$/);
  await pressControl('Done');
  openLink(chargeIds[1]);
  await expectText('Used for Late fee', 'Used');
});

test('a charge whose payment is processing has no Pay button', async () => {
  const { chargeId } = await openCharge([FEE], TEST_BANK_ACCOUNT);
  await expectText('Left to pay');
  await pressControl('Pay $75.00');
  await pressControl('Confirm $75.00');
  await pressControl('Done');
  openLink(chargeId);
  await expectText('On its way', 'Payment processing');
  expect(queryControl(/^Pay \$/)).toBeNull();
});

test.each([
  ['Overpaid', [{ ...FEE, status: 'paid', paidCents: 9000 }]],
  ['Covered by credit', [FEE, { ...CREDIT, amountCents: -7500 }]],
  ['Your landlord needs to fix this charge', [{ ...FEE, amountCents: '7500' }]],
])('a charge that reads "%s" has no Pay button', async (text, charges) => {
  await openCharge(charges);
  await expectText(text);
  expect(queryControl(/^Pay \$/)).toBeNull();
});

test('with online payments off a charge shows the notice and no Pay button', async () => {
  const tenant = await manager.createTenant({ property: { paymentSettings: { onlineEnabled: false } } });
  const chargeId = await manager.addCharge(tenant, FEE);
  await openHome(tenant);
  openLink(chargeId);
  await expectText('Left to pay', "Your landlord doesn't accept online payments");
  expect(queryControl(/^Pay \$/)).toBeNull();
});

test('a charge that is deleted while it is open says so', async () => {
  const { chargeId } = await openCharge([FEE]);
  await expectText('Left to pay');
  await manager.deleteRecord(`charges/${chargeId}`);
  await expectText('This charge isn’t here');
});

test('a link opens a charge whose id needs escaping, and marks its notification read', async () => {
  const { uid, tenancyId } = await openHome();
  const chargeId = `INV 1001:${tenancyId}`;
  await manager.updateRecord(`charges/${chargeId}`, {
    ...FEE,
    tenancyId,
    dueDate: '2020-01-01',
    status: 'open',
  });
  const [{ id }] = await waitForRecords('notifications', {
    tenantId: uid,
    path: `charges/${encodeURIComponent(chargeId)}`,
  });
  openLink(chargeId);
  await expectText('Left to pay');
  await findControl('Pay $75.00');
  await waitFor(async () => expect((await manager.readRecord(`notifications/${id}`)).readAt).not.toBeNull());
});

test.each(['rent:2027-03', '-NxAb3', 'INV 1001', '50%2F50', 'a?b#c', 'a+b', '家賃'])(
  'a link names the charge %j',
  (chargeId) => {
    expect(getRouteForLink({ path: `charges/${encodeURIComponent(chargeId)}` })).toEqual({
      name: 'ChargeDetail',
      params: { chargeId },
    });
  },
);

test.each([
  'charges/a%2Fb',
  'charges/a/b',
  'charges/..',
  'charges/%2E%2E',
  'charges/%E0%A4',
  'charges/a?chargeId=b/c',
  'payments/a%2fb',
])('the link %j opens nothing', (path) => {
  expect(getRouteForLink({ path })).toBeNull();
});
