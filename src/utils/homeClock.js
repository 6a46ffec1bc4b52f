import { formatDate, formatWeekdayDate } from '../../functions/domain/calendarDate';
import { t } from '../../functions/domain/translation';

const MINUTE_MS = 60_000;

/**
 * @typedef {{startsAt: number, offsetMinutes: number, name: string}} OffsetPeriod
 * @typedef {ReturnType<typeof createClock>} Clock
 */

const getPhoneOffsetMinutes = (instant) => -new Date(instant).getTimezoneOffset();

/**
 * Reads instants on the wall clock of the zone that `periods` describe. The server computes the periods, because
 * Hermes has rejected valid IANA zones. With none, the zone is the phone's.
 *
 * @param {OffsetPeriod[]} periods In ascending order.
 */
export function createClock(periods = []) {
  const getPeriod = (instant) => periods.findLast(({ startsAt }) => startsAt <= instant);
  const getOffsetMinutes = (instant) => getPeriod(instant)?.offsetMinutes ?? getPhoneOffsetMinutes(instant);
  // The UTC fields of this date are the zone's wall clock.
  const toWallTime = (instant) => new Date(instant + getOffsetMinutes(instant) * MINUTE_MS);

  const getDate = (instant) => toWallTime(instant).toISOString().slice(0, 10);

  function formatBareTime(instant) {
    const wallTime = toWallTime(instant);
    return formatDate(new Date(2000, 0, 1, wallTime.getUTCHours(), wallTime.getUTCMinutes()), t('h:mm a'));
  }

  /** Adds the zone's name when the phone's clock reads differently. */
  function formatTime(instant) {
    const isPhoneZone = getOffsetMinutes(instant) === getPhoneOffsetMinutes(instant);
    return isPhoneZone ? formatBareTime(instant) : formatTimeWithZone(instant);
  }

  /** For a record that is read away from this phone. */
  const formatTimeWithZone = (instant) =>
    `${formatBareTime(instant)} ${getPeriod(instant)?.name ?? formatDate(instant, 'O')}`;

  return {
    getDate,
    formatTime,
    formatTimeWithZone,

    /** Without periods the zone may not be the property's, so it is named. */
    formatVisitTime: (instant) =>
      t('{{date}} at {{time}}', {
        date: formatWeekdayDate(getDate(instant)),
        time: (periods.length > 0 ? formatTime : formatTimeWithZone)(instant),
      }),
  };
}

export const PHONE_CLOCK = createClock();
