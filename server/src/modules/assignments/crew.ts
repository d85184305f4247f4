import { z } from '@hono/zod-openapi';
import { and, eq, gte } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { absences, shifts } from '../../database/schema/assignments.js';
import { hashJson } from '../../hash.js';
import { dateSchema } from '../../http/schemas.js';
import { getSiteDate } from '../../siteDates.js';
import type { UserContext } from '../auth/sessionUser.js';
import { groupByParent, type RecordType } from '../records/recordType.js';
import { loadPeople } from '../reference/people.js';

const ISO_WEEKDAYS = range(1, 8);
/** For a person without any shift: eight hours from Monday to Friday. */
const DEFAULT_SHIFTS = range(1, 6).map((weekday) => ({ weekday, hours: 8 }));

const absenceSchema = z.object({
  date: dateSchema,
  hours: z.number().nullable().describe('null for the whole shift'),
  reason: z.string().nullable(),
});

export const crewMemberSchema = z
  .object({
    id: z.string().describe('The username'),
    recordVersion: z.string(),
    displayName: z.string(),
    craft: z.string().nullable(),
    shiftHours: z.array(z.number()).describe('Seven values, from Monday to Sunday'),
    absences: z.array(absenceSchema).describe('From today on'),
  })
  .openapi('CrewMember');
type CrewMember = z.infer<typeof crewMemberSchema>;

/** Returns the active users of the site who have a craft or a shift. */
export async function loadCrew(context: UserContext): Promise<CrewMember[]> {
  const { database, user } = context;
  const shiftsByUsername = groupByParent(
    await database
      .select({ parentId: shifts.username, weekday: shifts.weekday, hours: shifts.hours })
      .from(shifts)
      .where(eq(shifts.siteId, user.siteId)),
  );
  const absencesByUsername = groupByParent(
    await database
      .select({
        parentId: absences.username,
        date: absences.date,
        hours: absences.hours,
        reason: absences.reason,
      })
      .from(absences)
      .where(and(eq(absences.siteId, user.siteId), gte(absences.date, getSiteDate(user.site))))
      .orderBy(absences.date),
  );

  return (await loadPeople(context))
    .filter(({ username, craft }) => craft !== null || shiftsByUsername.has(username))
    .map(({ username: id, ...person }) => {
      const week = shiftsByUsername.get(id) ?? DEFAULT_SHIFTS;
      const member = {
        id,
        ...person,
        shiftHours: ISO_WEEKDAYS.map(
          (weekday) => week.find((shift) => shift.weekday === weekday)?.hours ?? 0,
        ),
        absences: absencesByUsername.get(id) ?? [],
      };
      return { ...member, recordVersion: hashJson(member) };
    });
}

export const crewMemberRecordType: RecordType<CrewMember> = {
  name: 'crewMember',
  schema: crewMemberSchema,
  grant: 'assignments.read',
  loadRecords: async (context, ids) =>
    (await loadCrew(context)).filter(({ id }) => ids.includes(id)),
};
