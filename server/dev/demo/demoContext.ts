import { TZDate } from '@date-fns/tz';
import { addDays, addMinutes, startOfDay } from 'date-fns';

import type { Database } from '../../src/database/client.js';
import { getSiteDate } from '../../src/siteDates.js';
import type { Random } from './random.js';

export const MAIN_SITE = {
  siteId: 'RIVERSIDE',
  name: 'Riverside plant',
  timeZone: 'America/Chicago',
  currency: 'USD',
};

export const OTHER_SITE = { ...MAIN_SITE, siteId: 'HILLCREST', name: 'Hillcrest booster station' };

export interface DemoContext {
  database: Database;
  mediaDirectory: string;
  /** Each seeder has its own sequence, so changing one leaves the data of the others. */
  random: Random;
}

/** Returns the site-local date `dayOffset` days from today. */
export function getDemoDate(dayOffset: number): string {
  return getSiteDate(MAIN_SITE, dayOffset);
}

/** Returns the instant of the site-local `hour` (9.5 is 09:30), `dayOffset` days from today. */
export function getDemoInstant(dayOffset: number, hour: number): string {
  const day = addDays(startOfDay(TZDate.tz(MAIN_SITE.timeZone)), dayOffset);
  return addMinutes(day.getTime(), Math.round(hour * 60)).toISOString();
}
