import { TEST_CREDIT_CARD, TEST_DECLINED_CARD } from '../../dev/fakes/testCards';
import { createBackend, getRefusalCode } from '../support/backend';

const MARCH_RUN = '2027-03-01T11:00Z';
const APRIL_RUN = '2027-04-01T10:00Z';

let backend;

beforeEach(() => {
  backend = createBackend({ now: '2027-02-10T15:00Z' });
});

async function createAutopayTenant({ method, ...settings } = {}) {
  const payer = await backend.createPayer(method);
  await backend.enableAutopay(payer, { methodId: payer.methodId, ...settings });
  await backend.deliverTriggers();
  return payer;
}

const readAutopay = ({ tenancyId }) => backend.readRecord(`autopays/${tenancyId}`);
const runAutopay = (time) => backend.runJobAt('runAutopay', time);
const readTitles = async (payer, pattern = /\bautopay\b/i) =>
  (await backend.readInbox(payer, pattern)).map(({ title }) => title);

async function setOnlineEnabled({ propertyId }, onlineEnabled) {
  await backend.updateRecord(`paymentSettings/${propertyId}`, { onlineEnabled });
  await backend.deliverTriggers();
}

describe('runs', () => {
  test('it debits once at 06:00 local time on each side of daylight saving', async () => {
    const payer = await createAutopayTenant();
    await backend.addCharge(payer, { dueDate: '2027-04-01', amountCents: 130_000 });
    const debitCounts = [];
    for (const time of [
      '2027-03-01T10:45Z',
      MARCH_RUN,
      '2027-03-01T11:15Z',
      '2027-04-01T09:45Z',
      APRIL_RUN,
      '2027-04-01T11:00Z',
    ]) {
      await runAutopay(time);
      debitCounts.push(backend.listDebits().length);
    }
    expect(debitCounts).toEqual([0, 1, 1, 1, 2, 2]);
  });

  test('it takes every charge due by that day with the surcharge, and no later one', async () => {
    const payer = await createAutopayTenant({ method: TEST_CREDIT_CARD });
    await backend.addCharge(payer, { dueDate: '2027-02-15', amountCents: 10_000 });
    await backend.addCharge(payer, { dueDate: '2027-03-02', amountCents: 555 });
    await backend.deliverTriggers();
    await runAutopay(MARCH_RUN);
    expect(backend.listDebits()).toEqual([133_800]);
  });

  test('overlapping runs debit once', async () => {
    await createAutopayTenant();
    await Promise.all([runAutopay(MARCH_RUN), runAutopay(MARCH_RUN)]);
    expect(backend.listDebits()).toEqual([120_000]);
  });

  test('a missed run is made up', async () => {
    await createAutopayTenant();
    await runAutopay('2027-03-03T20:00Z');
    expect(backend.listDebits()).toEqual([120_000]);
  });

  test('a bank payment that is still processing is not debited again', async () => {
    const payer = await createAutopayTenant();
    backend.setTime('2027-02-27T15:00Z');
    await backend.payCharge(payer);
    await runAutopay(MARCH_RUN);
    expect(backend.listDebits()).toEqual([120_000]);
  });

  test('one broken tenancy does not stop the others', async () => {
    const brokenPayer = await createAutopayTenant();
    await createAutopayTenant();
    await backend.firestore.doc(`units/${brokenPayer.unitId}`).delete();
    await runAutopay(MARCH_RUN);
    expect(backend.listDebits()).toEqual([120_000]);
  });

  test('a failed run notifies the tenant', async () => {
    const payer = await createAutopayTenant({ method: TEST_DECLINED_CARD });
    await runAutopay(MARCH_RUN);
    expect(await readTitles(payer)).toEqual(['Autopay didn’t go through']);
  });

  test('a failed run leaves autopay on for next month', async () => {
    const payer = await createAutopayTenant({ method: TEST_DECLINED_CARD });
    await runAutopay(MARCH_RUN);
    expect(await readAutopay(payer)).toMatchObject({ enabled: true, nextRunDate: '2027-04-01' });
  });

  test('above the limit, surcharge included, nothing is taken and the tenant is told', async () => {
    const payer = await createAutopayTenant({ method: TEST_CREDIT_CARD, maxAmountCents: 120_000 });
    await runAutopay(MARCH_RUN);
    expect(backend.listDebits()).toEqual([]);
    expect(await readTitles(payer)).toEqual(['Autopay took nothing this time']);
  });
});

describe('settings', () => {
  const setSkipped = (payer, isSkipped) =>
    backend.callFunction(payer, 'setAutopaySkipped', {
      tenancyId: payer.tenancyId,
      runDate: '2027-03-01',
      isSkipped,
    });

  test('the consent is stored', async () => {
    expect((await readAutopay(await createAutopayTenant())).consent).toMatchObject({
      runDate: '2027-03-01',
      baseCents: 120_000,
      surchargeCents: 0,
    });
  });

  test('consent to a different date is refused', async () => {
    const { tenancyId, methodId, ...payer } = await backend.createPayer();
    const input = {
      tenancyId,
      methodId,
      dayOfMonth: 15,
      maxAmountCents: null,
      consent: { runDate: '2027-03-15', baseCents: 0, surchargeCents: 0 },
    };
    expect(await getRefusalCode(backend.callFunction(payer, 'saveAutopay', input))).toBe('schedule-changed');
  });

  test('a repeated skip skips one payment', async () => {
    const payer = await createAutopayTenant();
    await setSkipped(payer, true);
    await setSkipped(payer, true);
    await runAutopay(MARCH_RUN);
    expect(backend.listDebits()).toEqual([]);
    await runAutopay(APRIL_RUN);
    expect(backend.listDebits()).toEqual([120_000]);
  });

  test('a skip survives a change of limit', async () => {
    const payer = await createAutopayTenant();
    await setSkipped(payer, true);
    await backend.enableAutopay(payer, { methodId: payer.methodId, maxAmountCents: 200_000 });
    await runAutopay(MARCH_RUN);
    expect(backend.listDebits()).toEqual([]);
  });

  test('a change of limit keeps a run that is due', async () => {
    const payer = await createAutopayTenant();
    backend.setTime('2027-03-01T11:05Z');
    await backend.enableAutopay(payer, { methodId: payer.methodId, maxAmountCents: 200_000 });
    await runAutopay('2027-03-01T11:15Z');
    expect(backend.listDebits()).toEqual([120_000]);
  });

  test('a skip can be undone', async () => {
    const payer = await createAutopayTenant();
    await setSkipped(payer, true);
    await setSkipped(payer, false);
    await runAutopay(MARCH_RUN);
    expect(backend.listDebits()).toEqual([120_000]);
  });

  test('nothing is taken once online payments are off, even before the trigger runs', async () => {
    const payer = await createAutopayTenant();
    await backend.updateRecord(`paymentSettings/${payer.propertyId}`, { onlineEnabled: false });
    await runAutopay(MARCH_RUN);
    expect(backend.listDebits()).toEqual([]);
  });

  test('a pause and its end are both announced', async () => {
    const payer = await createAutopayTenant();
    await setOnlineEnabled(payer, false);
    await setOnlineEnabled(payer, true);
    expect(await readTitles(payer)).toEqual(['Autopay is paused', 'Autopay is back on']);
  });

  test('it resumes at the next regular date, not with a catch-up debit', async () => {
    const payer = await createAutopayTenant();
    await setOnlineEnabled(payer, false);
    await runAutopay(MARCH_RUN);
    backend.setTime('2027-03-02T15:00Z');
    await setOnlineEnabled(payer, true);
    await runAutopay('2027-03-02T15:15Z');
    expect(backend.listDebits()).toEqual([]);
    expect((await readAutopay(payer)).nextRunDate).toBe('2027-04-01');
  });

  test.each([
    [{ status: 'ended' }, { enabled: false, nextRunAt: null }],
    [{ dueDay: 20 }, { enabled: true, nextRunDate: '2027-02-20' }],
  ])('after the tenancy changes to %j it is %j', async (changes, expected) => {
    const payer = await createAutopayTenant();
    await backend.updateRecord(`tenancies/${payer.tenancyId}`, changes);
    await backend.deliverTriggers();
    expect(await readAutopay(payer)).toMatchObject(expected);
  });
});

describe('notices', () => {
  async function runDaily(jobName, firstDay, lastDay) {
    for (let day = firstDay; day <= lastDay; day += 1) {
      await backend.runJobAt(jobName, Date.UTC(2027, 1, day, 15));
    }
  }
  const readNoticeDays = async (payer, pattern) =>
    (await backend.readInbox(payer, pattern)).map(({ createdAt }) =>
      createdAt.toDate().toISOString().slice(5, 10),
    );

  test('the usual amount is announced once, 3 days ahead', async () => {
    const payer = await createAutopayTenant();
    await runDaily('sendAutopayNotices', 18, 28);
    expect(await readNoticeDays(payer, /\bautopay\b/i)).toEqual(['02-26']);
  });

  test('a different amount is also announced 10 days ahead', async () => {
    const payer = await createAutopayTenant();
    await backend.addCharge(payer, { dueDate: '2027-02-25', amountCents: 4850 });
    await backend.deliverTriggers();
    await runDaily('sendAutopayNotices', 18, 28);
    expect(await readNoticeDays(payer, /\bautopay\b/i)).toEqual(['02-19', '02-26']);
  });

  test('an amount that changes inside the 10 days is announced at once', async () => {
    const payer = await createAutopayTenant();
    backend.setTime('2027-02-23T15:00Z');
    await backend.addCharge(payer, { dueDate: '2027-02-25', amountCents: 4850 });
    expect(await backend.readInbox(payer, /\bautopay\b/i)).toMatchObject([
      { body: 'We’ll take $1,248.50 from Checking ••6789 on Mon, Mar 1.' },
    ]);
  });

  test('without autopay there is one reminder 3 days ahead and one when overdue', async () => {
    const payer = await backend.createPayer();
    await backend.deliverTriggers();
    await runDaily('sendRentReminders', 24, 33);
    expect(await readNoticeDays(payer, /due soon|overdue/)).toEqual(['02-26', '03-02']);
  });

  test('with autopay there is no rent reminder', async () => {
    const payer = await createAutopayTenant();
    await runDaily('sendRentReminders', 24, 28);
    expect(await readTitles(payer, /due soon/)).toEqual([]);
  });
});
