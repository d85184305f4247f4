import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { millisecondsInMinute } from 'date-fns/constants';

import { useCurrentTime } from './useCurrentTime';
import { useProfile } from './useProfile';

/** Returns a function for the site's date `dayOffset` days from today, as `yyyy-MM-dd`. */
export function useSiteDate(): (dayOffset?: number) => string {
  const { timeZone } = useProfile().site;
  const currentTime = useCurrentTime(millisecondsInMinute);
  return (dayOffset = 0) =>
    format(addDays(currentTime, dayOffset, { in: tz(timeZone) }), 'yyyy-MM-dd');
}
