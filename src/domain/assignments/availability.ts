import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Schemas, WorkOrderSummary } from '../../api/types';

export type CrewMember = Schemas['CrewMember'];

/** One person's day. */
export interface Availability {
  member: CrewMember;
  date: string;
  workOrders: WorkOrderSummary[];
  shiftHours: number;
  /** At most `shiftHours`. */
  absentHours: number;
  absenceReason: string | null;
  assignedHours: number;
  /** Negative when the person is over-assigned. */
  freeHours: number;
}

/** `scheduledWork` is the work of the whole crew on `date`. */
export function calculateAvailability(
  member: CrewMember,
  date: string,
  scheduledWork: WorkOrderSummary[],
): Availability {
  const workOrders = scheduledWork.filter(({ assignedTo }) => assignedTo === member.id);
  const shiftHours = member.shiftHours[getISODay(parseISO(date)) - 1] ?? 0;
  const absence = member.absences.find((candidate) => candidate.date === date);
  const absentHours = absence ? Math.min(shiftHours, absence.hours ?? shiftHours) : 0;
  const assignedHours = round(
    sumBy(workOrders, ({ estimatedHours }) => estimatedHours ?? 0),
    2,
  );
  return {
    member,
    date,
    workOrders,
    shiftHours,
    absentHours,
    absenceReason: absence?.reason ?? null,
    assignedHours,
    freeHours: round(shiftHours - absentHours - assignedHours, 2),
  };
}

/** Returns the day as it would be with `workOrder`, which counts once if it is there already. */
export function projectAvailability(
  { member, date, workOrders }: Availability,
  workOrder: WorkOrderSummary,
): Availability {
  const otherWork = workOrders.filter(({ id }) => id !== workOrder.id);
  return calculateAvailability(member, date, [
    ...otherWork,
    { ...workOrder, assignedTo: member.id },
  ]);
}
