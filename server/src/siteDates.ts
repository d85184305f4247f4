import { tz } from '@date-fns/tz';
import { addDays, format } from 'date-fns';

/** Returns the date `dayOffset` days from today in the site's time zone, as `yyyy-MM-dd`. */
export function getSiteDate(site: { timeZone: string }, dayOffset = 0): string {
  return format(addDays(Date.now(), dayOffset, { in: tz(site.timeZone) }), 'yyyy-MM-dd');
}
