import { subMinutes } from 'date-fns';
import { invariant } from 'es-toolkit';

import { ASSET_JOB_PLANS, type AssetJobPlan, type ScheduledWorkOrder } from './assetJobPlans.js';
import type { JobPlan } from './maintenancePlan.js';

type FixedWorkOrder = ScheduledWorkOrder & { wonum: string };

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

function getAssetJobPlan(
  assetnum: string,
  description: string,
  overrides: Partial<JobPlan> = {},
): AssetJobPlan {
  const match = ASSET_JOB_PLANS.find(
    ({ asset, jobPlan }) => asset.assetnum === assetnum && jobPlan.description === description,
  );
  invariant(match, `Asset ${assetnum} has no job plan "${description}"`);
  return { ...match, jobPlan: { ...match.jobPlan, ...overrides } };
}

function scheduleWorkOrder(
  wonum: string,
  assetJobPlan: AssetJobPlan,
  overrides: Partial<ScheduledWorkOrder> = {},
): FixedWorkOrder {
  return {
    ...assetJobPlan,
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
export function scheduleFixedWorkOrders(): FixedWorkOrder[] {
  const dosingPumpRebuild = getAssetJobPlan('DP-303', 'Replace diaphragm and valves', {
    description: 'Rebuild chlorine dosing pump',
  });
  const loadTest = getAssetJobPlan('G-701', 'Check coolant and batteries', GENERATOR_LOAD_TEST);
  const alignment = getAssetJobPlan('P-601', 'Check coupling alignment', {
    description: 'Align sludge pump',
    estimatedHours: 3,
  });
  const unassigned = { assignedTo: null };

  return [
    scheduleWorkOrder('WO-1042', getAssetJobPlan('P-102', 'Replace mechanical seal'), {
      status: 'INPRG',
      priority: 1,
      reportedDay: -1,
      dueTime: '14:00',
      startedAt: subMinutes(new Date(), 84).toISOString(),
      completedTaskCount: 3,
    }),
    scheduleWorkOrder('WO-1038', getAssetJobPlan('B-201', 'Blower bearing running hot'), {
      priority: 2,
      dueDay: -2,
    }),
    scheduleWorkOrder('WO-1040', getAssetJobPlan('AH-301', 'Replace air filters'), {
      priority: 4,
      dueDay: -1,
    }),
    scheduleWorkOrder('WO-1043', getAssetJobPlan('DP-311', 'Verify dosing rate'), {
      dueTime: '16:00',
    }),
    scheduleWorkOrder('WO-1044', getAssetJobPlan('P-501', 'Take vibration readings')),
    scheduleWorkOrder('WO-1045', getAssetJobPlan('P-401', 'Grease pump bearings'), { priority: 4 }),
    scheduleWorkOrder('WO-1046', getAssetJobPlan('SC-101', 'Lubricate screen chain'), {
      priority: 4,
    }),
    scheduleWorkOrder('WO-1047', getAssetJobPlan('B-402', 'Check belt tension'), { priority: 5 }),
    scheduleWorkOrder('WO-1048', getAssetJobPlan('V-403', 'Exercise valve and actuator'), {
      priority: 5,
    }),
    scheduleWorkOrder('WO-1051', dosingPumpRebuild, { status: 'WMATL', dueDay: 1 }),
    scheduleWorkOrder('WO-1053', getAssetJobPlan('MX-213', 'Repair gearbox oil leak'), {
      status: 'WMATL',
      dueDay: 6,
    }),
    scheduleWorkOrder('WO-1055', getAssetJobPlan('CL-202', 'Replace skimmer blade'), {
      status: 'WMATL',
      dueDay: 9,
    }),
    scheduleWorkOrder('WO-1057', loadTest, { priority: 4, dueDay: 3 }),
    scheduleWorkOrder('WO-1061', alignment, { ...unassigned, priority: 2 }),
    scheduleWorkOrder(
      'WO-1064',
      getAssetJobPlan('AT-402', 'Calibrate turbidity analyzer'),
      unassigned,
    ),
    scheduleWorkOrder(
      'WO-1066',
      getAssetJobPlan('SC-102', 'Replace screen wash nozzle'),
      unassigned,
    ),
    scheduleWorkOrder('WO-1070', getAssetJobPlan('CL-201', 'Grease clarifier drive'), {
      ...unassigned,
      priority: 4,
    }),
    scheduleWorkOrder('WO-1071', getAssetJobPlan('H-101', 'Inspect hoist chain'), {
      ...unassigned,
      priority: 4,
    }),
  ];
}
