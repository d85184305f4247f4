import { range } from 'es-toolkit';

import { getDemoInstant, MAIN_SITE, OTHER_SITE } from '../demoContext.js';
import { CREW } from '../people/seedPeople.js';
import type { Random } from '../random.js';
import { ASSET_JOBS, type AssetJob, type ScheduledJob } from './assetJobs.js';

const TECHNICIAN = 'dana';
const TECHNICIAN_JOB_COUNT = 300;
const HISTORY_DAY_COUNT = 180;
const SCHEDULE_DAY_COUNT = 120;
const DAYS_UNTIL_CLOSING = 10;

function isPlanned({ job }: AssetJob): boolean {
  return job.workType !== 'CM' && job.workType !== 'EM';
}

/** Returns `count` of `assetJobs`, repeating none until all have been used. */
function sampleJobs(random: Random, assetJobs: AssetJob[], count: number): AssetJob[] {
  const shuffled = random.shuffleItems(assetJobs);
  return range(Math.ceil(count / shuffled.length))
    .flatMap(() => shuffled)
    .slice(0, count);
}

function pickPriority(random: Random, assetJob: AssetJob): number {
  if (assetJob.job.workType === 'EM') return 1;
  return random.pickItem(isPlanned(assetJob) ? [3, 4, 4, 5, 5, 5] : [2, 3, 3]);
}

function scheduleOpenJob(random: Random, assetJob: AssetJob, dueDay: number): ScheduledJob {
  const colleagues = CREW.filter(
    ({ username, craft }) => username !== TECHNICIAN && craft === assetJob.plan.craft,
  );
  return {
    ...assetJob,
    status: 'APPR',
    priority: pickPriority(random, assetJob),
    assignedTo: random.pickItem(colleagues).username,
    reportedDay: Math.min(dueDay, 0) - random.getInteger(3, isPlanned(assetJob) ? 21 : 5),
    dueDay,
  };
}

function scheduleOpenJobs(
  random: Random,
  assetJobs: AssetJob[],
  count: number,
  dayCount: number,
): ScheduledJob[] {
  return sampleJobs(random, assetJobs, count).map((assetJob, index) =>
    scheduleOpenJob(random, assetJob, 1 + Math.floor((index * dayCount) / count)),
  );
}

function scheduleFinishedJobs(
  random: Random,
  assetJobs: AssetJob[],
  count: number,
): ScheduledJob[] {
  return sampleJobs(random, assetJobs, count).map((assetJob, index) => {
    const dueDay = -1 - Math.floor((index * HISTORY_DAY_COUNT) / count);
    // Late work becomes rarer toward today, which gives the KPI a rising trend.
    const isLate = random.getFraction() < Math.min(0.25, 0.02 - dueDay * 0.004);
    const startDay = Math.min(
      -1,
      dueDay + (isLate ? random.getInteger(1, 4) : -random.getInteger(0, 2)),
    );
    return {
      ...scheduleOpenJob(random, assetJob, dueDay),
      status: startDay < -DAYS_UNTIL_CLOSING ? 'CLOSE' : 'COMP',
      startedAt: getDemoInstant(startDay, 8 + random.getInteger(0, 20) / 4),
      completedTaskCount: assetJob.job.tasks.length,
    };
  });
}

function overrideJobs(jobs: ScheduledJob[], overrides: Partial<ScheduledJob>): ScheduledJob[] {
  return jobs.map((job) => ({ ...job, ...overrides }));
}

/** Returns the history and the backlog that surround `fixedJobs`. */
export function scheduleGeneratedJobs(random: Random, fixedJobs: ScheduledJob[]): ScheduledJob[] {
  const mainJobs = ASSET_JOBS.filter(({ asset }) => asset.siteId === MAIN_SITE.siteId);
  const otherSiteJobs = ASSET_JOBS.filter(({ asset }) => asset.siteId === OTHER_SITE.siteId);
  const plannedJobs = mainJobs.filter(isPlanned);
  const mechanicalJobs = plannedJobs.filter(({ plan }) => plan.craft === 'Mechanic');
  const electricalJobs = plannedJobs.filter(({ plan }) => plan.craft !== 'Mechanic');
  const repairJobs = mainJobs.filter(
    ({ asset, job }) =>
      job.workType === 'CM' && !fixedJobs.some((fixedJob) => fixedJob.asset === asset),
  );
  const technicianJobCount =
    TECHNICIAN_JOB_COUNT - fixedJobs.filter(({ assignedTo }) => assignedTo === TECHNICIAN).length;
  const repairs = scheduleOpenJobs(random, repairJobs, 60, 21);

  return [
    ...scheduleFinishedJobs(random, mainJobs, 1480),
    ...overrideJobs(
      scheduleOpenJobs(random, mechanicalJobs, technicianJobCount, SCHEDULE_DAY_COUNT),
      { assignedTo: TECHNICIAN },
    ),
    ...scheduleOpenJobs(random, electricalJobs, 155, SCHEDULE_DAY_COUNT),
    ...overrideJobs(repairs.slice(0, 9), { dueDay: 0 }),
    ...repairs.slice(9, 30),
    ...overrideJobs(repairs.slice(30, 48), { assignedTo: null, priority: 4 }),
    ...overrideJobs(repairs.slice(48), { assignedTo: null, status: 'WAPPR' }),
    ...overrideJobs(
      [
        ...scheduleFinishedJobs(random, otherSiteJobs, 28),
        ...scheduleOpenJobs(random, otherSiteJobs.filter(isPlanned), 12, 30),
      ],
      { assignedTo: 'morgan' },
    ),
  ];
}
