import { planAutopay } from '../../functions/domain/autopayPlan';
import { parseRecord } from '../../functions/domain/records';
import { createCharge } from '../support/charges';

const parseAutopay = (fields) =>
  parseRecord('autopays', { id: 'home', nextRunDate: '2027-03-01', ...fields });

describe('planAutopay', () => {
  const CHARGES = [
    createCharge('fee', '2027-02-15', { amountCents: 5000 }),
    createCharge('rent', '2027-03-01'),
    createCharge('water', '2027-03-15', { amountCents: 4000 }),
  ];

  function summarizePlan({ charges = CHARGES, onlineEnabled = true, ...fields } = {}) {
    const plan = planAutopay({
      autopay: parseAutopay(fields),
      charges,
      paymentMethod: { kind: 'bank' },
      paymentSettings: { onlineEnabled },
    });
    const [onTime, late, unpaid, later] = [
      plan.onTimeLines,
      plan.lateLines,
      plan.unpaidLines,
      plan.laterLines,
    ].map((lines) => lines.map(({ charge }) => charge.id));
    return { debitCents: plan.debitCents, blocker: plan.blocker, onTime, late, unpaid, later };
  }

  test('sorts charges by whether the run pays them on time', () => {
    expect(summarizePlan()).toEqual({
      debitCents: 125_000,
      blocker: null,
      onTime: ['rent'],
      late: ['fee'],
      unpaid: [],
      later: ['water'],
    });
  });

  test('leaves an excluded charge unpaid', () => {
    expect(summarizePlan({ excludedChargeIds: ['fee'] })).toMatchObject({
      debitCents: 120_000,
      unpaid: ['fee'],
    });
  });

  test.each([
    ['paused', { onlineEnabled: false }],
    ['skipped', { skippedMonth: '2027-03' }],
    ['over-limit', { maxAmountCents: 124_999 }],
  ])('takes nothing when %s', (blocker, fields) => {
    expect(summarizePlan(fields)).toMatchObject({ blocker, debitCents: 0, unpaid: ['fee', 'rent'] });
  });

  test.each([{ skippedMonth: '2027-02' }, { maxAmountCents: 125_000 }])('is not blocked by %j', (fields) => {
    expect(summarizePlan(fields).debitCents).toBe(125_000);
  });

  test('lists no charge that credit covers', () => {
    const charges = [CHARGES[1], createCharge('credit', '2027-02-01', { amountCents: -120_000 })];
    expect(summarizePlan({ charges })).toMatchObject({ debitCents: 0, onTime: [], unpaid: [] });
  });
});

describe('an autopay of format version 1', () => {
  test.each([
    ['is restored as the next run', {}, '2027-02-01'],
    ['is restored on a changed day', { nextRunDate: '2027-03-03' }, '2027-02-03'],
    ['is not restored after a pause of several months', { nextRunDate: '2027-05-01' }, '2027-05-01'],
    ['is not restored after a run on that date', { lastRun: { runDate: '2027-02-01' } }, '2027-03-01'],
  ])('has a skipped run that %s', (_, fields, nextRunDate) => {
    expect(parseAutopay({ skippedRunDate: '2027-02-01', ...fields })).toMatchObject({
      skippedMonth: '2027-02',
      nextRunDate,
    });
  });

  test.each([
    [
      { totalCents: 100, isOverLimit: false },
      { outcome: 'debited', paymentId: 'autopay-home-2027-02-01' },
    ],
    [
      { totalCents: 100, isOverLimit: true },
      { outcome: 'over-limit', paymentId: null },
    ],
    [
      { totalCents: 0, isOverLimit: false },
      { outcome: 'nothing-due', paymentId: null },
    ],
  ])('with the last run %j has %j', (fields, expected) => {
    expect(parseAutopay({ lastRun: { runDate: '2027-02-01', ...fields } }).lastRun).toMatchObject(expected);
  });

  test('parses again unchanged', () => {
    const autopay = parseAutopay({
      skippedRunDate: '2027-02-01',
      nextRunAt: Date.parse('2027-03-01T11:00Z'),
      lastRun: { runDate: '2027-01-01', totalCents: 100, isOverLimit: true },
    });
    expect(parseRecord('autopays', autopay)).toEqual(autopay);
  });
});
