import { addCalendarDays, toCalendarDate } from '../../../functions/domain/calendarDate.js';
import { TEST_BANK_ACCOUNT } from '../../fakes/testCards.js';
import { printSharedRecord } from '../printing.js';

const getRelativeDate = (dayCount) => addCalendarDays(toCalendarDate(new Date()), dayCount);

async function openStatement(app) {
  await app.openTab('Documents');
  await app.pressControl('Rent statement');
}

export async function captureStatement(scene) {
  const { app, captureState, maya } = scene;
  await app.signIn(maya);
  await openStatement(app);
  await app.waitForText('Closing balance');
  await captureState('statement');
  await app.pressControl('Whole tenancy');
  await captureState('statement-whole');
  await printSharedRecord(scene, 'Share as PDF', 'rent-statement');
  await app.pressControl(/^Repair credit/);
  await app.waitForText('Credit left');
  await captureState('charge-credit');
  await app.pressControl('Back');
  await app.pressControl(/^Parking/);
  await app.waitForText('Charged');
  await captureState('charge-processing');
}

export async function captureStatementStates({ app, captureState, manager }) {
  await app.signIn(await manager.createTenant());
  await app.page.route('**/*:runQuery*', () => {});
  await openStatement(app);
  await captureState('statement-loading');
  await app.pressControl('Back');
  await app.page.route('**/*:runQuery*', (route) => route.abort());
  await app.pressControl('Rent statement');
  await app.waitForText('This didn’t load');
  await captureState('statement-error');
  await app.page.unrouteAll();
  await app.pressControl('Retry');
  await app.waitForText('Nothing in this period');
  await captureState('statement-empty');
}

export async function captureChargeStates({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  const addFee = (label, fields) =>
    manager.addCharge(tenant, { kind: 'fee', label, amountCents: 7500, ...fields });
  await manager.addPaymentMethod(tenant, TEST_BANK_ACCOUNT);
  await manager.addCharge(tenant, { label: 'Imported rent', dueDate: getRelativeDate(-70), status: 'paid' });
  await addFee('Key replacement', { amountCents: 1000, dueDate: getRelativeDate(-9) });
  await addFee('Storage', { dueDate: '12/01/2027' });
  const feeId = await addFee('Late fee', { dueDate: getRelativeDate(5), createdAt: new Date() });
  const waterId = await addFee('Water', { dueDate: getRelativeDate(-20) });
  await manager.recordPayment(feeId, {
    amountCents: 2500,
    paidDate: getRelativeDate(-2),
    paidMethod: 'Check',
  });
  await manager.recordPayment(waterId, { amountCents: 9000 });
  await app.signIn(tenant);
  await openStatement(app);
  await app.waitForText('Paid by check');
  await captureState('statement-problems');
  for (const [name, control, text] of [
    ['part-paid', /^Late fee/, /recorded by your landlord$/],
    ['covered', /^Key replacement/, 'Covered by credit'],
    ['overpaid', /^Water/, /recorded by your landlord$/],
  ]) {
    await app.pressControl(control);
    await app.waitForText(text);
    await captureState(`charge-${name}`);
    await app.pressControl('Back');
  }
  await app.pressControl(/^Late fee/);
  await manager.updateRecord(`charges/${feeId}`, { amountCents: '7500' });
  await app.waitForText('Your landlord needs to fix this charge');
  await captureState('charge-invalid');
  await manager.deleteRecord(`charges/${feeId}`);
  await app.waitForText('This charge isn’t here');
  await captureState('charge-deleted');
}
