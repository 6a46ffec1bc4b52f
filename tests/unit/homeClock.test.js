import { createClock, PHONE_CLOCK } from '../../src/utils/homeClock';

// The test command runs in America/Chicago, which is the phone's zone here.
const SPRING_CHANGE = Date.parse('2027-03-14T07:00Z');
const newYorkClock = createClock([
  { startsAt: 0, offsetMinutes: -300, name: 'EST' },
  { startsAt: SPRING_CHANGE, offsetMinutes: -240, name: 'EDT' },
]);

test.each([
  [SPRING_CHANGE - 60_000, '1:59 AM EST'],
  [SPRING_CHANGE, '3:00 AM EDT'],
])('the instant %d reads %s in another zone', (instant, expected) => {
  expect(newYorkClock.formatTime(instant)).toBe(expected);
});

test('the date is the property’s while the phone is still on the day before', () => {
  const instant = Date.parse('2027-01-11T05:30Z');
  expect([newYorkClock, PHONE_CLOCK].map((clock) => clock.getDate(instant))).toEqual([
    '2027-01-11',
    '2027-01-10',
  ]);
});

test('a zone that agrees with the phone is not named', () => {
  const clock = createClock([{ startsAt: 0, offsetMinutes: -360, name: 'CST' }]);
  expect(clock.formatVisitTime(Date.parse('2027-01-13T16:00Z'))).toBe('Wed, Jan 13 at 10:00 AM');
});
