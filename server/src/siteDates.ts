import { tz } from '@date-fns/tz';
import { addDays, format } from 'date-fns';

/** Returns the date `dayOffset` days after `instant` in the site's time zone, as `yyyy-MM-dd`. */
export function getSiteDate(
  site: { timeZone: string },
  dayOffset = 0,
  instant: string | number = Date.now(),
): string {
  return format(addDays(instant, dayOffset, { in: tz(site.timeZone) }), 'yyyy-MM-dd');
}
