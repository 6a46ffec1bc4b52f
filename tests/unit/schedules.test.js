import fc from 'fast-check';
import { getNextAutopayRunAt } from '../../functions/services/autopay/autopaySchedule';
import { getDueReminderDays } from '../../functions/services/documents/insuranceReminderDays';

describe('getNextAutopayRunAt', () => {
  const getRunAt = (after) =>
    getNextAutopayRunAt({ after: new Date(after), dayOfMonth: 1, timeZone: 'America/New_York' });

  test.each([
    ['2027-02-20T00:00Z', '2027-03-01T11:00Z'],
    ['2027-03-01T10:59Z', '2027-03-01T11:00Z'],
    ['2027-03-01T11:00Z', '2027-04-01T10:00Z'],
  ])('after %s it is %s', (after, expected) => expect(getRunAt(after)).toEqual(new Date(expected)));

  test('it is always 06:00 on the day, within the next 32 days', () => {
    const instants = fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2036-01-01'),
      noInvalidDate: true,
    });
    const timeZones = fc.constantFrom(
      'America/Los_Angeles',
      'Europe/London',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
    );
    const property = fc.property(
      instants,
      fc.integer({ min: 1, max: 28 }),
      timeZones,
      (after, dayOfMonth, timeZone) => {
        const runAt = getNextAutopayRunAt({ after, dayOfMonth, timeZone });
        expect(runAt.toLocaleString('sv-SE', { timeZone }).slice(8)).toBe(
          `${String(dayOfMonth).padStart(2, '0')} 06:00:00`,
        );
        expect(runAt - after).toBeGreaterThan(0);
        expect(runAt - after).toBeLessThan(32 * 86_400_000);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test.each([
  ['2027-02-28', [], null],
  ['2027-03-01', [], 30],
  ['2027-03-02', [30], null],
  ['2027-03-24', [30], 7],
  ['2027-03-26', [], 7],
  ['2027-03-27', [7], null],
  ['2027-04-01', [], null],
])(
  'for a policy that ends March 31, on %s with %j sent, the due reminder is %s',
  (today, remindersSent, expected) => {
    expect(getDueReminderDays({ expiryDate: '2027-03-31', today, remindersSent })).toBe(expected);
  },
);
