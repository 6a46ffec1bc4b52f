import { FieldValue } from 'firebase-admin/firestore';
import { TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { createAutopayTenant, MARCH_RUN } from '../support/autopay';
import { createBackend } from '../support/backend';

const NOTICE = /^(Autopay is coming up|Your autopay amount)/;
const NOTICE_TIME = '2027-02-26T16:00Z';

let backend;

beforeEach(() => {
  backend = createBackend({ now: '2027-02-10T15:00Z' });
});

describe('while the provider is down', () => {
  const runFailingJob = (name, time) => expect(backend.runJobAt(name, time)).rejects.toThrow();

  async function startDebit() {
    const payer = await createAutopayTenant(backend);
    await backend.paymentGateway.setFault('createIntent', 'fail', 100);
    await runFailingJob('runAutopay', MARCH_RUN);
    return payer;
  }

  test('the tenant is told once that the payment is delayed', async () => {
    const payer = await startDebit();
    await runFailingJob('reconcilePayments', '2027-03-01T17:00Z');
    await runFailingJob('reconcilePayments', '2027-03-02T17:00Z');
    expect(await payer.readBodies(/is delayed/)).toEqual([expect.stringContaining('$1,200.00')]);
  });

  test('a debit that never started releases its charge after 3 days', async () => {
    const payer = await startDebit();
    await runFailingJob('reconcilePayments', '2027-03-05T17:00Z');
    await backend.deliverTriggers();
    await backend.runJobAt('sendRentReminders', '2027-03-05T17:15Z');
    expect(await payer.readBodies(/overdue/)).toEqual([expect.stringContaining('$1,200.00 was due')]);
  });
});

describe('a delayed run', () => {
  test('announces a charge that is billed while it waits', async () => {
    const payer = await createAutopayTenant(backend);
    await backend.runJobAt('sendAutopayNotices', NOTICE_TIME);
    backend.setTime('2027-03-02T14:00Z');
    await payer.addCharge({ amountCents: 90_000, dueDate: '2027-03-01' });
    expect((await payer.readBodies(NOTICE)).at(-1)).toContain('$2,100.00');
  });

  test('takes nothing if it exceeds the last notice', async () => {
    const payer = await createAutopayTenant(backend);
    await backend.runJobAt('sendAutopayNotices', NOTICE_TIME);
    backend.setTime('2027-03-25T16:00Z');
    await payer.addCharge({ dueDate: '2027-04-01' });
    await backend.runJobAt('runAutopay', '2027-04-02T16:00Z');
    expect(backend.listDebits()).toEqual([]);
    expect(await payer.readBodies(/took nothing/)).toEqual([
      expect.stringContaining('$2,400.00 is still due'),
    ]);
  });
});

test('the migration announces a run of format version 1 that is near', async () => {
  const payer = await createAutopayTenant(backend);
  await backend.updateRecord(`autopays/${payer.tenancyId}`, {
    plan: FieldValue.delete(),
    lastNotice: FieldValue.delete(),
    nextNoticeAt: null,
  });
  await backend.runJobAt('migrateAutopays', '2027-02-27T16:00Z');
  expect(await payer.readBodies(NOTICE)).toEqual([expect.stringContaining('$1,200.00')]);
});

test('a method is not debited once the tenancy names another tenant', async () => {
  const payer = await createAutopayTenant(backend);
  await payer.updateTenancy({ tenantId: (await backend.createTenant()).uid });
  await backend.runJobAt('runAutopay', MARCH_RUN);
  expect(backend.listDebits()).toEqual([]);
});

test('a change of currency sends a new notice', async () => {
  const payer = await createAutopayTenant(backend);
  await backend.runJobAt('sendAutopayNotices', NOTICE_TIME);
  await payer.updateTenancy({ currency: 'GBP' });
  expect(await payer.readBodies(/amount changed/)).toEqual([expect.stringContaining('£1,200.00')]);
});

test('a month that was skipped gets no second run when the due day moves', async () => {
  const payer = await createAutopayTenant(backend);
  await payer.setSkipped(true);
  await backend.runJobAt('runAutopay', MARCH_RUN);
  await payer.setSkipped(true, '2027-04-01');
  await payer.setSkipped(false, '2027-04-01');
  await payer.updateTenancy({ dueDay: 3 });
  expect((await payer.readAutopay()).nextRunDate).toBe('2027-04-03');
});

test('what is still due after a skip has no surcharge', async () => {
  const payer = await createAutopayTenant(backend, { method: TEST_CREDIT_CARD });
  await payer.setSkipped(true);
  await backend.runJobAt('runAutopay', MARCH_RUN);
  expect(await payer.readBodies(/took nothing/)).toEqual([expect.stringContaining('$1,200.00 is still due')]);
});

describe('a card that expires before the run', () => {
  async function runJobWithExpiredCard(name) {
    const payer = await createAutopayTenant(backend, { method: TEST_CREDIT_CARD });
    await backend.updateRecord(`paymentMethods/${payer.methodId}`, { expiryMonth: '2027-02' });
    await backend.runJobAt(name, NOTICE_TIME);
    return payer;
  }

  test('is named in the notice', async () => {
    const payer = await runJobWithExpiredCard('sendAutopayNotices');
    expect(await payer.readBodies(NOTICE)).toEqual([expect.stringContaining('won’t be valid')]);
  });

  test('holds back no reminder', async () => {
    const payer = await runJobWithExpiredCard('sendRentReminders');
    expect(await payer.readBodies(/due soon/)).toEqual([expect.stringContaining('won’t be valid')]);
  });
});

test('consent to a total above the limit counts as its notice', async () => {
  backend.setTime('2027-02-24T16:00Z');
  const payer = await createAutopayTenant(backend, { maxAmountCents: 100_000 });
  expect(await payer.readBodies(NOTICE)).toEqual([]);
});
