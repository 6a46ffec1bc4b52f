import { TEST_BANK_ACCOUNT, TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { expectText, fillFields, findControl, pressControl } from '../support/app/controls';
import { openHome, openHomeWithCharges, PAY_TAB } from '../support/app/flows';
import { manager, waitForRecords } from '../support/app/manager';

const openHomeAsPayer = (methods) => openHomeWithCharges([{ label: 'March rent' }], { methods });

test('check 11: deleting the card that autopay uses shows autopay as off', async () => {
  const payer = await openHomeAsPayer([TEST_CREDIT_CARD]);
  await manager.enableAutopay(payer, { methodId: payer.methodIds[0] });
  await pressControl(PAY_TAB);
  await findControl(/^Autopay, .*, On$/);
  await pressControl('Payment methods');
  await pressControl('Options for Visa ••4242');
  await pressControl('Remove');
  await pressControl('Yes, remove it');
  await expectText('No payment method yet');
  await pressControl('Back');
  expect(await findControl(/^Autopay, .*, Off$/)).toBeOnTheScreen();
});

test('a typed limit and the debit that was shown are stored', async () => {
  const tenant = await manager.createTenant();
  await manager.addPaymentMethod(tenant, TEST_CREDIT_CARD);
  await openHome(tenant);
  await pressControl(PAY_TAB);
  await pressControl('Autopay');
  await pressControl('Never take more than');
  await fillFields({ Limit: '1,400' });
  await pressControl('Use this limit');
  await pressControl('Review and turn on');
  await pressControl('Agree and turn on');
  expect(await waitForRecords('autopays', { tenancyId: tenant.tenancyId })).toMatchObject([
    { maxAmountCents: 140_000, consent: { maxAmountCents: 140_000 } },
  ]);
});

test('a day after the due day warns that rent would be late', async () => {
  await openHomeAsPayer([TEST_BANK_ACCOUNT]);
  await pressControl(PAY_TAB);
  await pressControl('Autopay');
  await pressControl('Day of the month');
  await pressControl('5');
  await expectText(/4 days late\.$/);
});
