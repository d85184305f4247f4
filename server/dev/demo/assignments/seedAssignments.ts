import { getISODay, parseISO } from 'date-fns';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { difference, range } from 'es-toolkit';

import { absences, shifts } from '../../../src/database/schema/assignments.js';
import { workOrders } from '../../../src/database/schema/workOrders.js';
import { getDemoDate, MAIN_SITE, OTHER_SITE, type DemoContext } from '../demoContext.js';
import { CREW } from '../people/seedPeople.js';

const SHIFT_HOURS = 8;

const ABSENCES = [
  { username: 'mei', day: 0, hours: 4, reason: 'Training' },
  { username: 'lukasz', day: 1, hours: null, reason: 'Vacation' },
  { username: 'lukasz', day: 2, hours: null, reason: 'Vacation' },
  { username: 'lee', day: 7, hours: 2, reason: 'Safety meeting' },
];

/** The plant runs every day, so the days off are staggered. Everyone works on the day of seeding. */
export async function seedAssignments({ database }: DemoContext): Promise<void> {
  const people = [...CREW, { username: 'morgan', siteId: OTHER_SITE.siteId }];
  for (const [index, { username, siteId = MAIN_SITE.siteId }] of people.entries()) {
    const firstDayOff = 3 + (index % 3);
    const weekdaysOff = [firstDayOff, firstDayOff + 1].map((day) =>
      getISODay(parseISO(getDemoDate(day))),
    );
    const weekdays = difference(range(1, 8), weekdaysOff);
    await database
      .insert(shifts)
      .values(weekdays.map((weekday) => ({ siteId, username, weekday, hours: SHIFT_HOURS })));

    // Work that is due on a day off moves two days earlier. Setting recordVersion keeps the rowstamp.
    await database
      .update(workOrders)
      .set({
        scheduledDate: sql`${workOrders.scheduledDate} - 2`,
        recordVersion: sql`gen_random_uuid()`,
      })
      .where(
        and(
          eq(workOrders.assignedTo, username),
          gt(workOrders.scheduledDate, getDemoDate(0)),
          inArray(sql`extract(isodow from ${workOrders.scheduledDate})`, weekdaysOff),
        ),
      );
  }
  await database.insert(absences).values(
    ABSENCES.map(({ day, ...absence }) => ({
      ...absence,
      siteId: MAIN_SITE.siteId,
      date: getDemoDate(day),
    })),
  );
}
