import { tz } from '@date-fns/tz';
import { addDays, format, parseISO } from 'date-fns';

/** Returns the date `dayOffset` days after `instant` in the site's time zone, as `yyyy-MM-dd`. */
export function getSiteDate(
  site: { timeZone: string },
  dayOffset = 0,
  instant: string | number = Date.now(),
): string {
  return format(addDays(instant, dayOffset, { in: tz(site.timeZone) }), 'yyyy-MM-dd');
}

/** Returns the instant, in UTC, at which the site's clocks show `dateTime` (`2027-01-15T08:00`). */
export function getSiteInstant(site: { timeZone: string }, dateTime: string): string {
  return new Date(parseISO(dateTime, { in: tz(site.timeZone) }).getTime()).toISOString();
}
