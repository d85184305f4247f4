import { subMinutes } from 'date-fns';
import { invariant } from 'es-toolkit';

import { ASSET_JOBS, type AssetJob, type ScheduledJob } from './assetJobs.js';
import type { JobPlan } from './maintenancePlan.js';

type FixedJob = ScheduledJob & { wonum: string };

const GENERATOR_LOAD_TEST: JobPlan = {
  description: 'Quarterly generator load test',
  workType: 'PM',
  estimatedHours: 2,
  longDescription: 'Run on plant load for one hour. Tell the control room before each transfer.',
  tasks: [
    'Check fuel, oil and coolant',
    'Transfer the plant load',
    'Record readings every 15 minutes',
    'Transfer back and leave in Auto',
  ],
};

function getAssetJob(
  assetnum: string,
  description: string,
  overrides: Partial<JobPlan> = {},
): AssetJob {
  const match = ASSET_JOBS.find(
    ({ asset, job }) => asset.assetnum === assetnum && job.description === description,
  );
  invariant(match, `Asset ${assetnum} has no job "${description}"`);
  return { ...match, job: { ...match.job, ...overrides } };
}

function scheduleJob(
  wonum: string,
  assetJob: AssetJob,
  overrides: Partial<ScheduledJob> = {},
): FixedJob {
  return {
    ...assetJob,
    wonum,
    status: 'APPR',
    priority: 3,
    assignedTo: 'dana',
    reportedDay: -6,
    dueDay: 0,
    ...overrides,
  };
}

/**
 * Returns the work orders that tests and docs refer to by number. They include all of the
 * technician's work that is due today (7), overdue (2) or waiting on parts (3).
 */
export function scheduleFixedJobs(): FixedJob[] {
  const dosingPumpRebuild = getAssetJob('DP-303', 'Replace diaphragm and valves', {
    description: 'Rebuild chlorine dosing pump',
  });
  const loadTest = getAssetJob('G-701', 'Check coolant and batteries', GENERATOR_LOAD_TEST);
  const alignment = getAssetJob('P-601', 'Check coupling alignment', {
    description: 'Align sludge pump',
    estimatedHours: 3,
  });
  const unassigned = { assignedTo: null };

  return [
    scheduleJob('WO-1042', getAssetJob('P-102', 'Replace mechanical seal'), {
      status: 'INPRG',
      priority: 1,
      reportedDay: -1,
      dueTime: '14:00',
      startedAt: subMinutes(new Date(), 84).toISOString(),
      completedTaskCount: 3,
    }),
    scheduleJob('WO-1038', getAssetJob('B-201', 'Blower bearing running hot'), {
      priority: 2,
      dueDay: -2,
    }),
    scheduleJob('WO-1040', getAssetJob('AH-301', 'Replace air filters'), {
      priority: 4,
      dueDay: -1,
    }),
    scheduleJob('WO-1043', getAssetJob('DP-311', 'Verify dosing rate'), { dueTime: '16:00' }),
    scheduleJob('WO-1044', getAssetJob('P-501', 'Take vibration readings')),
    scheduleJob('WO-1045', getAssetJob('P-401', 'Grease pump bearings'), { priority: 4 }),
    scheduleJob('WO-1046', getAssetJob('SC-101', 'Lubricate screen chain'), { priority: 4 }),
    scheduleJob('WO-1047', getAssetJob('B-402', 'Check belt tension'), { priority: 5 }),
    scheduleJob('WO-1048', getAssetJob('V-403', 'Exercise valve and actuator'), { priority: 5 }),
    scheduleJob('WO-1051', dosingPumpRebuild, { status: 'WMATL', dueDay: 1 }),
    scheduleJob('WO-1053', getAssetJob('MX-213', 'Repair gearbox oil leak'), {
      status: 'WMATL',
      dueDay: 6,
    }),
    scheduleJob('WO-1055', getAssetJob('CL-202', 'Replace skimmer blade'), {
      status: 'WMATL',
      dueDay: 9,
    }),
    scheduleJob('WO-1057', loadTest, { priority: 4, dueDay: 3 }),
    scheduleJob('WO-1061', alignment, { ...unassigned, priority: 2 }),
    scheduleJob('WO-1064', getAssetJob('AT-402', 'Calibrate turbidity analyzer'), unassigned),
    scheduleJob('WO-1066', getAssetJob('SC-102', 'Replace screen wash nozzle'), unassigned),
    scheduleJob('WO-1070', getAssetJob('CL-201', 'Grease clarifier drive'), {
      ...unassigned,
      priority: 4,
    }),
    scheduleJob('WO-1071', getAssetJob('H-101', 'Inspect hoist chain'), {
      ...unassigned,
      priority: 4,
    }),
  ];
}
