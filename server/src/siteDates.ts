import { tz, tzOffset } from '@date-fns/tz';
import { parseISO } from 'date-fns';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

/** Returns the date `dayOffset` days after `instant` in the site's time zone, as `yyyy-MM-dd`. */
export function getSiteDate(
  site: { timeZone: string },
  dayOffset = 0,
  instant: string | number = Date.now(),
): string {
  const time = new Date(instant);
  const shiftMinutes = tzOffset(site.timeZone, time) + dayOffset * minutesInDay;
  const wallClockTime = new Date(time.getTime() + shiftMinutes * millisecondsInMinute);
  return wallClockTime.toISOString().slice(0, 'yyyy-MM-dd'.length);
}

/** Returns the instant, in UTC, at which the site's clocks show `dateTime` (`2027-01-15T08:00`). */
export function getSiteInstant(site: { timeZone: string }, dateTime: string): string {
  return new Date(parseISO(dateTime, { in: tz(site.timeZone) }).getTime()).toISOString();
}
