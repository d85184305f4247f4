import { buildCrewMember } from '../../../../dev/fakeServer/fixtures/assignments';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { calculateAvailability, projectAvailability } from '../availability';

const MONDAY = '2027-01-11';
const SUNDAY = '2027-01-17';

function buildJob(estimatedHours: number | null, assignedTo: string | null = 'tom') {
  return buildWorkOrder({ estimatedHours, assignedTo });
}

it.each([
  [MONDAY, 1],
  [SUNDAY, 7],
])('takes the shift of the weekday of %s', (date, expectedHours) => {
  const member = buildCrewMember({ shiftHours: [1, 2, 3, 4, 5, 6, 7] });

  expect(calculateAvailability(member, date, []).freeHours).toBe(expectedHours);
});

it("subtracts the estimates of the person's own work", () => {
  const work = [buildJob(0.1), buildJob(0.2), buildJob(null), buildJob(5, 'lee')];

  expect(calculateAvailability(buildCrewMember(), MONDAY, work).freeHours).toBe(7.7);
});

it.each([
  [MONDAY, 3, 5],
  [MONDAY, null, 0],
  [MONDAY, 12, 0],
  [SUNDAY, null, 8],
])('an absence on %s of %s hours leaves %d on Monday', (date, hours, expectedHours) => {
  const member = buildCrewMember({ absences: [{ date, hours, reason: null }] });

  expect(calculateAvailability(member, MONDAY, []).freeHours).toBe(expectedHours);
});

it('projects a job that does not fit as negative hours', () => {
  const day = calculateAvailability(buildCrewMember(), MONDAY, [buildJob(7)]);

  expect(projectAvailability(day, buildJob(2.5, null)).freeHours).toBe(-1.5);
});

it('does not count twice a job that the person already has', () => {
  const job = buildJob(3);
  const day = calculateAvailability(buildCrewMember(), MONDAY, [job]);

  expect(projectAvailability(day, job).freeHours).toBe(5);
});
