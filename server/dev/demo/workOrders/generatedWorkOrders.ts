import { range } from 'es-toolkit';

import { getDemoInstant, MAIN_SITE, OTHER_SITE } from '../demoContext.js';
import { CREW } from '../people/seedPeople.js';
import type { Random } from '../random.js';
import { ASSET_JOB_PLANS, type AssetJobPlan, type ScheduledWorkOrder } from './assetJobPlans.js';

const TECHNICIAN = 'dana';
const TECHNICIAN_WORK_ORDER_COUNT = 300;
const HISTORY_DAY_COUNT = 180;
const SCHEDULE_DAY_COUNT = 120;
const DAYS_UNTIL_CLOSING = 10;

function isPlanned({ jobPlan }: AssetJobPlan): boolean {
  return jobPlan.workType !== 'CM' && jobPlan.workType !== 'EM';
}

/** Returns `count` of `assetJobPlans`, repeating none until all have been used. */
function sampleJobPlans(
  random: Random,
  assetJobPlans: AssetJobPlan[],
  count: number,
): AssetJobPlan[] {
  const shuffled = random.shuffleItems(assetJobPlans);
  return range(Math.ceil(count / shuffled.length))
    .flatMap(() => shuffled)
    .slice(0, count);
}

function pickPriority(random: Random, assetJobPlan: AssetJobPlan): number {
  if (assetJobPlan.jobPlan.workType === 'EM') return 1;
  return random.pickItem(isPlanned(assetJobPlan) ? [3, 4, 4, 5, 5, 5] : [2, 3, 3]);
}

function scheduleOpenWorkOrder(
  random: Random,
  assetJobPlan: AssetJobPlan,
  dueDay: number,
): ScheduledWorkOrder {
  const colleagues = CREW.filter(
    ({ username, craft }) => username !== TECHNICIAN && craft === assetJobPlan.plan.craft,
  );
  return {
    ...assetJobPlan,
    status: 'APPR',
    priority: pickPriority(random, assetJobPlan),
    assignedTo: random.pickItem(colleagues).username,
    reportedDay: Math.min(dueDay, 0) - random.getInteger(3, isPlanned(assetJobPlan) ? 21 : 5),
    dueDay,
  };
}

function scheduleOpenWorkOrders(
  random: Random,
  assetJobPlans: AssetJobPlan[],
  count: number,
  dayCount: number,
): ScheduledWorkOrder[] {
  return sampleJobPlans(random, assetJobPlans, count).map((assetJobPlan, index) =>
    scheduleOpenWorkOrder(random, assetJobPlan, 1 + Math.floor((index * dayCount) / count)),
  );
}

function scheduleFinishedWorkOrders(
  random: Random,
  assetJobPlans: AssetJobPlan[],
  count: number,
): ScheduledWorkOrder[] {
  return sampleJobPlans(random, assetJobPlans, count).map((assetJobPlan, index) => {
    const dueDay = -1 - Math.floor((index * HISTORY_DAY_COUNT) / count);
    // Late work becomes rarer toward today, which gives the KPI a rising trend.
    const isLate = random.getFraction() < Math.min(0.25, 0.02 - dueDay * 0.004);
    const startDay = Math.min(
      -1,
      dueDay + (isLate ? random.getInteger(1, 4) : -random.getInteger(0, 2)),
    );
    return {
      ...scheduleOpenWorkOrder(random, assetJobPlan, dueDay),
      status: startDay < -DAYS_UNTIL_CLOSING ? 'CLOSE' : 'COMP',
      startedAt: getDemoInstant(startDay, 8 + random.getInteger(0, 20) / 4),
      completedTaskCount: assetJobPlan.jobPlan.tasks.length,
    };
  });
}

function overrideWorkOrders(
  workOrders: ScheduledWorkOrder[],
  overrides: Partial<ScheduledWorkOrder>,
): ScheduledWorkOrder[] {
  return workOrders.map((workOrder) => ({ ...workOrder, ...overrides }));
}

/** Returns the history and the backlog that surround `fixedWorkOrders`. */
export function scheduleGeneratedWorkOrders(
  random: Random,
  fixedWorkOrders: ScheduledWorkOrder[],
): ScheduledWorkOrder[] {
  const mainJobPlans = ASSET_JOB_PLANS.filter(({ asset }) => asset.siteId === MAIN_SITE.siteId);
  const otherSiteJobPlans = ASSET_JOB_PLANS.filter(
    ({ asset }) => asset.siteId === OTHER_SITE.siteId,
  );
  const plannedJobPlans = mainJobPlans.filter(isPlanned);
  const mechanicalJobPlans = plannedJobPlans.filter(({ plan }) => plan.craft === 'Mechanic');
  const electricalJobPlans = plannedJobPlans.filter(({ plan }) => plan.craft !== 'Mechanic');
  const repairJobPlans = mainJobPlans.filter(
    ({ asset, jobPlan }) =>
      jobPlan.workType === 'CM' &&
      !fixedWorkOrders.some((fixedWorkOrder) => fixedWorkOrder.asset === asset),
  );
  const technicianWorkOrderCount =
    TECHNICIAN_WORK_ORDER_COUNT -
    fixedWorkOrders.filter(({ assignedTo }) => assignedTo === TECHNICIAN).length;
  const repairs = scheduleOpenWorkOrders(random, repairJobPlans, 60, 21);

  return [
    ...scheduleFinishedWorkOrders(random, mainJobPlans, 1480),
    ...overrideWorkOrders(
      scheduleOpenWorkOrders(
        random,
        mechanicalJobPlans,
        technicianWorkOrderCount,
        SCHEDULE_DAY_COUNT,
      ),
      { assignedTo: TECHNICIAN },
    ),
    ...scheduleOpenWorkOrders(random, electricalJobPlans, 155, SCHEDULE_DAY_COUNT),
    ...overrideWorkOrders(repairs.slice(0, 9), { dueDay: 0 }),
    ...repairs.slice(9, 30),
    ...overrideWorkOrders(repairs.slice(30, 48), { assignedTo: null, priority: 4 }),
    ...overrideWorkOrders(repairs.slice(48), { assignedTo: null, status: 'WAPPR' }),
    ...overrideWorkOrders(
      [
        ...scheduleFinishedWorkOrders(random, otherSiteJobPlans, 28),
        ...scheduleOpenWorkOrders(random, otherSiteJobPlans.filter(isPlanned), 12, 30),
      ],
      { assignedTo: 'morgan' },
    ),
  ];
}
